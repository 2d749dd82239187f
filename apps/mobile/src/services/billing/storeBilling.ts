import { requireOptionalNativeModule } from 'expo';
import type { Billing, BillingStatus, Plan, PurchaseResult } from './types';

/** The JavaScript interface of StoreBillingModule.swift and StoreBillingModule.kt. */
type StoreBillingModule = {
  /** Omits the products that the store does not offer. */
  getProducts: (productIds: string[]) => Promise<Omit<Plan, 'period'>[]>;
  purchaseProduct: (productId: string) => Promise<PurchaseResult>;
  getEntitledProductIds: () => Promise<string[]>;
  /** Resolves to the entitled product ids. */
  restorePurchases: () => Promise<string[]>;
  addListener: (eventName: 'onEntitlementChange', listener: () => void) => { remove: () => void };
};

export function createStoreBilling(productIds: { monthly: string; yearly: string }): Billing {
  const nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  const proProductIds = [productIds.monthly, productIds.yearly];

  function getStore(): StoreBillingModule {
    if (!nativeModule) throw new Error('This build does not contain the StoreBilling module.');
    return nativeModule;
  }

  function toStatus(entitledProductIds: string[]): BillingStatus {
    return { isPro: entitledProductIds.some(id => proProductIds.includes(id)) };
  }

  return {
    async getPlans() {
      const products = await getStore().getProducts(proProductIds);
      if (products.length === 0) {
        throw new Error(`The store offers none of the products ${proProductIds.join(', ')}.`);
      }
      return products
        .sort((first, second) => proProductIds.indexOf(first.id) - proProductIds.indexOf(second.id))
        .map(product => ({
          ...product,
          period: product.id === productIds.monthly ? 'month' : 'year',
        }));
    },
    purchase: async planId => await getStore().purchaseProduct(planId),
    restore: async () => toStatus(await getStore().restorePurchases()),
    getStatus: async () => toStatus(await getStore().getEntitledProductIds()),
    subscribeToChanges(listener) {
      const subscription = nativeModule?.addListener('onEntitlementChange', () => listener());
      return () => subscription?.remove();
    },
  };
}
