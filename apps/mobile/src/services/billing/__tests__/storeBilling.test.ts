import { requireOptionalNativeModule } from 'expo';
import { createStoreBilling } from '../storeBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const MONTHLY = { id: 'pro_monthly', displayPrice: '3,99 €', price: 3.99 };
const YEARLY = { id: 'pro_yearly', displayPrice: '23,99 €', price: 23.99 };

function createBilling(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createStoreBilling({ monthly: MONTHLY.id, yearly: YEARLY.id });
}

it('lists the monthly plan first, with the prices of the store', async () => {
  const getProducts = jest.fn().mockResolvedValue([YEARLY, MONTHLY]);
  expect(await createBilling({ getProducts }).getPlans()).toEqual([
    { ...MONTHLY, period: 'month' },
    { ...YEARLY, period: 'year' },
  ]);
  expect(getProducts).toHaveBeenCalledWith([MONTHLY.id, YEARLY.id]);
});

it('rejects when the store offers no plan', async () => {
  const billing = createBilling({ getProducts: async () => [] });
  await expect(billing.getPlans()).rejects.toThrow('pro_monthly, pro_yearly');
});

it.each(['purchased', 'pending', 'cancelled'])('reports a %s purchase', async result => {
  const purchaseProduct = jest.fn().mockResolvedValue(result);
  expect(await createBilling({ purchaseProduct }).purchase(YEARLY.id)).toBe(result);
  expect(purchaseProduct).toHaveBeenCalledWith(YEARLY.id);
});

it.each([
  { entitledIds: [MONTHLY.id], isPro: true },
  { entitledIds: ['other_product', YEARLY.id], isPro: true },
  { entitledIds: ['other_product'], isPro: false },
  { entitledIds: [], isPro: false },
])('derives isPro $isPro from $entitledIds', async ({ entitledIds, isPro }) => {
  const statusBilling = createBilling({ getEntitledProductIds: async () => entitledIds });
  const restoreBilling = createBilling({ restorePurchases: async () => entitledIds });
  expect(await statusBilling.getStatus()).toEqual({ isPro });
  expect(await restoreBilling.restore()).toEqual({ isPro });
});

it('rejects instead of reporting a lapse when the query fails', async () => {
  const getEntitledProductIds = jest.fn().mockRejectedValue(new Error('Play Billing disconnected'));
  await expect(createBilling({ getEntitledProductIds }).getStatus()).rejects.toThrow(
    'disconnected',
  );
});

it('reports entitlement changes until unsubscribed', () => {
  const remove = jest.fn();
  const addListener = jest.fn().mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = createBilling({ addListener }).subscribeToChanges(listener);
  const [eventName, emitEvent] = addListener.mock.calls[0];
  emitEvent({});
  unsubscribe();
  expect(eventName).toBe('onEntitlementChange');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});

it('rejects every call in a build without the module', async () => {
  const billing = createBilling(null);
  const calls = [
    billing.getPlans(),
    billing.purchase(YEARLY.id),
    billing.restore(),
    billing.getStatus(),
  ];
  const results = await Promise.allSettled(calls);
  expect(results.map(result => result.status)).toEqual(Array(4).fill('rejected'));
  expect(billing.subscribeToChanges(jest.fn())).not.toThrow();
});
