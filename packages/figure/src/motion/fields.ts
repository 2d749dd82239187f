/** Treats a trunk pose or a limb as a record of independently animated numbers. */
import { lerp } from '../math/scalar';
import { applyEasing, type Easing } from './easing';

export type Fields = Record<string, unknown>;
export type FieldEasings = { byField: Partial<Record<string, Easing>>; fallback: Easing };

/** 0 unless both records are of the same `kind` and `field` is a number in each. */
export function getFieldChange(from: Fields, to: Fields, field: string): number {
  if (from.kind !== to.kind) return 0;
  const fromValue = from[field];
  const toValue = to[field];
  return typeof fromValue === 'number' && typeof toValue === 'number' ? toValue - fromValue : 0;
}

/** A number that only `from` has becomes undefined. Fields of other types are taken from `from`. */
export function interpolateFields<Value extends Fields>(
  from: Value,
  to: Value,
  easings: FieldEasings,
  progress: number,
): Value {
  const result: Fields = { ...from };
  for (const field in from) {
    const fromValue = from[field];
    const toValue = to[field];
    if (typeof fromValue !== 'number' || fromValue === toValue) continue;
    const fraction = applyEasing(easings.byField[field] ?? easings.fallback, progress);
    result[field] = typeof toValue === 'number' ? lerp(fromValue, toValue, fraction) : undefined;
  }
  return result as Value;
}
