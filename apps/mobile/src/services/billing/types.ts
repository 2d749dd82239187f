export type Plan = {
  id: string;
  period: 'month' | 'year';
  /** The billed price as the store formats it, such as "€23.99". */
  displayPrice: string;
  /** The billed price in the store's currency unit, for comparing plans. */
  price: number;
};

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';
export type BillingStatus = { isPro: boolean };

/** Every asynchronous method rejects when the store is unavailable or the call fails. */
export type Billing = {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: string) => Promise<PurchaseResult>;
  restore: () => Promise<BillingStatus>;
  getStatus: () => Promise<BillingStatus>;
  /** Reports renewals, lapses and approved pending purchases. Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
};
