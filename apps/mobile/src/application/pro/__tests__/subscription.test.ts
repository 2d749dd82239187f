import { createTestContext } from '@testing/testContext';
import { isProActive } from '../entitlement';
import { purchasePlan, refreshProStatus, restorePurchases } from '../subscription';

const PLAN_ID = 'fake_pro_yearly';

describe('purchase', () => {
  it('activates Pro', async () => {
    const context = await createTestContext();
    await purchasePlan(context, PLAN_ID);
    expect(isProActive(context)).toBe(true);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pend', 'pending'],
  ] as const)('leaves the user free in the mode %s', async (mode, expectedResult) => {
    const context = await createTestContext();
    context.billing.setMode(mode);
    expect(await purchasePlan(context, PLAN_ID)).toBe(expectedResult);
    expect(isProActive(context)).toBe(false);
  });

  it('buys once for two concurrent calls', async () => {
    const context = await createTestContext();
    await Promise.all([purchasePlan(context, PLAN_ID), purchasePlan(context, PLAN_ID)]);
    expect(context.billing.getPurchaseCount()).toBe(1);
  });

  it('can be retried after a failure', async () => {
    const context = await createTestContext();
    context.billing.setMode('fail');
    await expect(purchasePlan(context, PLAN_ID)).rejects.toThrow();
    context.billing.setMode('succeed');
    expect(await purchasePlan(context, PLAN_ID)).toBe('purchased');
  });

  it('is not undone by a status reply from before it', async () => {
    const context = await createTestContext();
    let resolveStatus = (_status: { isPro: boolean }) => {};
    context.billing.getStatus = () => new Promise(resolve => (resolveStatus = resolve));
    const refresh = refreshProStatus(context);
    await purchasePlan(context, PLAN_ID);
    resolveStatus({ isPro: false });
    await refresh;
    expect(isProActive(context)).toBe(true);
  });
});

describe('restore', () => {
  it('activates an existing subscription', async () => {
    const context = await createTestContext();
    context.billing.setSubscribed(true);
    expect(await restorePurchases(context)).toBe('restored');
    expect(isProActive(context)).toBe(true);
  });

  it('reports that there is nothing to restore', async () => {
    expect(await restorePurchases(await createTestContext())).toBe('nothingToRestore');
  });
});

describe('status refresh', () => {
  it('caches a lapse', async () => {
    const context = await createTestContext({ profile: { isPro: true } });
    context.billing.setSubscribed(false);
    await refreshProStatus(context);
    expect(isProActive(context)).toBe(false);
  });

  it('writes nothing when the status is unchanged', async () => {
    const context = await createTestContext({ profile: { isPro: true } });
    await refreshProStatus(context);
    expect(context.notifyDataChanged).not.toHaveBeenCalled();
  });
});

describe.each([true, false])('a failing store while isPro is %s', isPro => {
  it.each([refreshProStatus, restorePurchases, purchasePlan])(
    'leaves isPro unchanged in %p',
    async operation => {
      const context = await createTestContext({ profile: { isPro } });
      context.billing.setSubscribed(!isPro);
      context.billing.setMode('fail');
      await expect(operation(context, PLAN_ID)).rejects.toThrow('mode "fail"');
      expect(isProActive(context)).toBe(isPro);
    },
  );
});
