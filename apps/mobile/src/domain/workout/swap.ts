import { hasReplacement, pickReplacement } from '../generator/generator';
import { getFirstSide, getNextWorkStartMs, isPreparing } from './phases';
import { getSlot } from './slots';
import type { WorkoutProgress } from './types';

export function canReplaceNextExercise(progress: WorkoutProgress): boolean {
  const { source, nextExercise, exerciseCount } = progress;
  if (source.type !== 'generated' || nextExercise === null) return false;
  const slot = getSlot(source, exerciseCount, getNextWorkStartMs(progress));
  return hasReplacement(source.generator, slot, nextExercise);
}

/** Returns `null` in a custom workout, during the last exercise, or without an eligible one. */
export function replaceNextExercise(progress: WorkoutProgress): WorkoutProgress | null {
  const { source, phase, nextExercise, exerciseCount } = progress;
  if (source.type !== 'generated' || nextExercise === null) return null;
  const slot = getSlot(source, exerciseCount, getNextWorkStartMs(progress));
  if (!hasReplacement(source.generator, slot, nextExercise)) return null;
  const { exercise, generator } = pickReplacement(source.generator, slot, nextExercise);
  return {
    ...progress,
    source: { ...source, generator },
    phase: isPreparing(phase) ? { ...phase, exercise, side: getFirstSide(exercise) } : phase,
    nextExercise: exercise,
  };
}
