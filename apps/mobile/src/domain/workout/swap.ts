import type { Exercise } from '../exercise';
import { hasReplacement, pickReplacement } from '../generator/generator';
import type { Slot } from '../generator/rules';
import { getFirstSide, getNextWorkStartMs, isPreparing } from './phases';
import { getSlot } from './slots';
import type { GeneratedSource, WorkoutProgress } from './types';

type SwapTarget = { source: GeneratedSource; slot: Slot; rejected: Exercise };

/** Returns `null` in a custom workout, during the last exercise, or without a replacement. */
export function findSwapTarget(progress: WorkoutProgress): SwapTarget | null {
  const { source, nextExercise: rejected, exerciseCount } = progress;
  if (source.type !== 'generated' || rejected === null) return null;
  const slot = getSlot(source, exerciseCount, getNextWorkStartMs(progress));
  return hasReplacement(source.generator, slot, rejected) ? { source, slot, rejected } : null;
}

export function applySwap(
  progress: WorkoutProgress,
  { source, slot, rejected }: SwapTarget,
): WorkoutProgress {
  const { phase } = progress;
  const { exercise, generator } = pickReplacement(source.generator, slot, rejected);
  return {
    ...progress,
    source: { ...source, generator },
    phase: isPreparing(phase) ? { ...phase, exercise, side: getFirstSide(exercise) } : phase,
    nextExercise: exercise,
  };
}
