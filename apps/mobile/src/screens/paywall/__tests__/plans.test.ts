import type { Plan } from '@/services/billing/types';
import { getSavingPercent, sortPlans } from '../plans';

const MONTHLY: Plan = { id: 'monthly', period: 'month', displayPrice: '€3.99', price: 3.99 };
const YEARLY: Plan = { id: 'yearly', period: 'year', displayPrice: '€23.99', price: 23.99 };

describe('plans', () => {
  it('lists the yearly plan first', () => {
    expect(sortPlans([MONTHLY, YEARLY])).toEqual([YEARLY, MONTHLY]);
  });

  it('rounds the saving down', () => {
    expect(getSavingPercent(YEARLY, [MONTHLY, YEARLY])).toBe(49);
  });

  it('reports no saving without a monthly plan', () => {
    expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
  });

  it('reports no saving when the yearly plan costs more', () => {
    expect(getSavingPercent({ ...YEARLY, price: 60 }, [MONTHLY])).toBe(0);
  });
});
