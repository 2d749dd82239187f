import type { Plan } from '@/services/billing/types';

const MONTHS_PER_YEAR = 12;

/** Returns `plans` with the yearly plan first. */
export function sortPlans(plans: readonly Plan[]): Plan[] {
  return [
    ...plans.filter(plan => plan.period === 'year'),
    ...plans.filter(plan => plan.period === 'month'),
  ];
}

/** Compares a yearly `plan` with the monthly plan. Rounds down, and returns 0 without a saving. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPrice = plans.find(({ period }) => period === 'month')?.price;
  if (plan.period !== 'year' || !monthlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * plan.price) / (MONTHS_PER_YEAR * monthlyPrice)));
}
