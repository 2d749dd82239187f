import type { Billing, Plan } from '@/services/billing/types';

const PLANS: Plan[] = [
  { id: 'fake_pro_yearly', period: 'year', displayPrice: '€23.99', price: 23.99 },
  { id: 'fake_pro_monthly', period: 'month', displayPrice: '€3.99', price: 3.99 },
];

const DELAY_MS = 3000;

export const FAKE_BILLING_MODES = ['succeed', 'fail', 'cancel', 'pend', 'delay'] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export type FakeBilling = Billing & {
  getMode: () => FakeBillingMode;
  setMode: (mode: FakeBillingMode) => void;
  /** Renews or lapses the subscription, as the store would. */
  setSubscribed: (isSubscribed: boolean) => void;
  getPurchaseCount: () => number;
};

type FakeBillingOptions = {
  isSubscribed?: boolean;
  onSubscriptionChange?: (isSubscribed: boolean) => void;
};

export function createFakeBilling({
  isSubscribed = false,
  onSubscriptionChange,
}: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: FakeBillingMode = 'succeed';
  let isPro = isSubscribed;
  let purchaseCount = 0;

  async function callStore<Result>(getResult: () => Result): Promise<Result> {
    if (mode === 'delay') await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    if (mode === 'fail') throw new Error('The fake store is in mode "fail"');
    return getResult();
  }

  function storeSubscription(value: boolean): void {
    isPro = value;
    onSubscriptionChange?.(value);
  }

  return {
    getPlans: () => callStore(() => PLANS),
    getStatus: () => callStore(() => ({ isPro })),
    restore: () => callStore(() => ({ isPro })),
    purchase: () =>
      callStore(() => {
        if (mode === 'cancel') return 'cancelled';
        if (mode === 'pend') return 'pending';
        purchaseCount += 1;
        storeSubscription(true);
        return 'purchased';
      }),
    subscribeToChanges: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getMode: () => mode,
    setMode: newMode => {
      mode = newMode;
    },
    setSubscribed: value => {
      storeSubscription(value);
      listeners.forEach(listener => listener());
    },
    getPurchaseCount: () => purchaseCount,
  };
}
