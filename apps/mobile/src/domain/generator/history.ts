import type { Exercise, Pattern } from '../exercise';

/** An exercise differs from this many preceding picks. */
export const NO_REPEAT_PICK_COUNT = 8;

/** What the generator remembers of the exercises performed so far. Its size is bounded. */
export type PickHistory = {
  /** Newest first. */
  recentExercises: readonly Exercise[];
  /** The patterns of the pool that the current whole-body cycle has not used. Never empty. */
  unusedPatterns: readonly Pattern[];
};

export function createHistory(pool: readonly Exercise[]): PickHistory {
  return { recentExercises: [], unusedPatterns: listPatterns(pool) };
}

export function recordExercise(
  history: PickHistory,
  exercise: Exercise,
  pool: readonly Exercise[],
): PickHistory {
  const unusedPatterns = history.unusedPatterns.filter(pattern => pattern !== exercise.pattern);
  return {
    recentExercises: [exercise, ...history.recentExercises].slice(0, NO_REPEAT_PICK_COUNT),
    unusedPatterns: unusedPatterns.length > 0 ? unusedPatterns : listPatterns(pool),
  };
}

function listPatterns(pool: readonly Exercise[]): Pattern[] {
  return [...new Set(pool.map(exercise => exercise.pattern))];
}
