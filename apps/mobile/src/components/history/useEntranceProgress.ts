import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

const SPRING = { duration: 700, dampingRatio: 0.55 };

/** Springs from 0 to 1 after mount. It starts at 1 when not animated and under reduced motion. */
export function useEntranceProgress(isAnimated: boolean, delayMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isAnimated && !isMotionReduced ? 0 : 1);
  useEffect(() => progress.set(withDelay(delayMs, withSpring(1, SPRING))), [delayMs, progress]);
  return progress;
}
