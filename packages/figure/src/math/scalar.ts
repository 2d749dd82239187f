export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

type Ramp = { zeroAt: number; oneAt: number };

/** Maps `value` linearly from `ramp` to the range 0 to 1, and clamps it. */
export function applyRamp(value: number, { zeroAt, oneAt }: Ramp): number {
  return clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

/** In degrees. `cosine` is clamped, because rounding can push it past 1. */
export function getArcCosine(cosine: number): number {
  return Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE;
}
