import { updateProfile } from '@/data/local/profiles';
import type { Billing, PurchaseResult } from '@/services/billing/types';
import { writeLocalData, type AppContext } from '../context';
import { isProActive } from './entitlement';

export type RestoreResult = 'restored' | 'nothingToRestore';

type RequestState = {
  /** Increases when a status request starts and when a status is stored. */
  statusRevision: number;
  activePurchase: Promise<PurchaseResult> | null;
};

const requestStates = new WeakMap<Billing, RequestState>();

function getRequestState({ billing }: AppContext): RequestState {
  const state = requestStates.get(billing) ?? { statusRevision: 0, activePurchase: null };
  requestStates.set(billing, state);
  return state;
}

function storeProStatus(context: AppContext, isPro: boolean): void {
  getRequestState(context).statusRevision += 1;
  if (isPro !== isProActive(context))
    writeLocalData(context, database => updateProfile(database, { isPro }));
}

/** Caches the store's status. Rejects, with the cache unchanged, when the store call fails. */
export async function refreshProStatus(context: AppContext): Promise<void> {
  const state = getRequestState(context);
  const requestRevision = ++state.statusRevision;
  const { isPro } = await context.billing.getStatus();
  // A reply that a purchase, a restore or a later request has superseded is stale.
  if (requestRevision === state.statusRevision) storeProStatus(context, isPro);
}

async function runPurchase(context: AppContext, planId: string): Promise<PurchaseResult> {
  const result = await context.billing.purchase(planId);
  if (result === 'purchased') {
    storeProStatus(context, true);
    context.haptics.playSuccess();
  }
  return result;
}

/** A call during another purchase shares that purchase's result, so a double tap buys once. */
export function purchasePlan(context: AppContext, planId: string): Promise<PurchaseResult> {
  const state = getRequestState(context);
  state.activePurchase ??= runPurchase(context, planId).finally(() => {
    state.activePurchase = null;
  });
  return state.activePurchase;
}

export async function restorePurchases(context: AppContext): Promise<RestoreResult> {
  const { isPro } = await context.billing.restore();
  storeProStatus(context, isPro);
  return isPro ? 'restored' : 'nothingToRestore';
}
