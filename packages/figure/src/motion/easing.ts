import { getCyclic } from '../math/cyclic';
import { clamp } from '../math/scalar';

/** Speed at each end of a transition, as a multiple of its mean speed. */
export type Easing = { startSlope: number; endSlope: number };

/** One value during one transition. `isPassThrough` describes the keyframe that it leaves. */
type Span = { change: number; seconds: number; isPassThrough: boolean };

export const EASE_IN_OUT: Easing = { startSlope: 0, endSlope: 0 };
/** A cubic Hermite curve overshoots above this slope (Fritsch and Carlson). */
const MAX_SLOPE = 3;
const RELAXATION_PASS_COUNT = 4;

/** Cubic Hermite curve from 0 to 1. */
export function applyEasing({ startSlope, endSlope }: Easing, progress: number): number {
  const remainder = 1 - progress;
  const smoothStep = progress * progress * (3 - 2 * progress);
  return smoothStep + progress * remainder * (startSlope * remainder - endSlope * progress);
}

function getMeanSpeed({ change, seconds }: Span): number {
  return Math.abs(change) / seconds;
}

/** The speed at keyframe `index` that makes the acceleration continuous, given its neighbours'. */
function getKeyframeSpeed(spans: Span[], speeds: number[], index: number): number {
  const before = getCyclic(spans, index - 1);
  const after = spans[index];
  const keepsDirection = before.change * after.change > 0;
  if (!after.isPassThrough || !keepsDirection) return 0;
  const beforeTerm = after.seconds * (3 * getMeanSpeed(before) - getCyclic(speeds, index - 1));
  const afterTerm = before.seconds * (3 * getMeanSpeed(after) - getCyclic(speeds, index + 1));
  const speed = (beforeTerm + afterTerm) / (2 * (before.seconds + after.seconds));
  return clamp(speed, 0, MAX_SLOPE * Math.min(getMeanSpeed(before), getMeanSpeed(after)));
}

/**
 * Fits a periodic monotone cubic spline to one value. The value keeps moving through a pass-through
 * keyframe unless it reverses there, and never leaves the range of two consecutive keyframes.
 */
export function fitEasings(spans: Span[]): Easing[] {
  const speeds = spans.map(() => 0);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (let index = 0; index < spans.length; index++) {
      speeds[index] = getKeyframeSpeed(spans, speeds, index);
    }
  }
  return spans.map((span, index) => {
    if (span.change === 0) return EASE_IN_OUT;
    const meanSpeed = getMeanSpeed(span);
    return {
      startSlope: speeds[index] / meanSpeed,
      endSlope: getCyclic(speeds, index + 1) / meanSpeed,
    };
  });
}
