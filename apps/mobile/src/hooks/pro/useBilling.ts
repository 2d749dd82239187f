import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { purchasePlan, restorePurchases, type RestoreResult } from '@/application/pro/subscription';
import type { Plan, PurchaseResult } from '@/services/billing/types';
import { useAppContext } from '../app/useAppContext';

export type BillingOutcome = PurchaseResult | RestoreResult | 'purchaseFailed' | 'restoreFailed';

type BillingRequest = { type: 'purchase'; planId: string } | { type: 'restore' };

export type BillingActions = {
  purchase: (planId: string) => void;
  restore: () => void;
  activeRequest: BillingRequest['type'] | null;
  /** The outcome of the latest request, once it has ended. */
  outcome: BillingOutcome | null;
};

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useAppContext();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    networkMode: 'always',
    // A cached price could differ from the one that the store bills.
    gcTime: 0,
    retry: false,
  });
}

export function useBillingActions(): BillingActions {
  const context = useAppContext();
  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: (request: BillingRequest): Promise<BillingOutcome> =>
      request.type === 'purchase'
        ? purchasePlan(context, request.planId).catch(() => 'purchaseFailed')
        : restorePurchases(context).catch(() => 'restoreFailed'),
    networkMode: 'always',
  });
  return {
    purchase: planId => mutate({ type: 'purchase', planId }),
    restore: () => mutate({ type: 'restore' }),
    activeRequest: isPending ? variables.type : null,
    outcome: data ?? null,
  };
}
