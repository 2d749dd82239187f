import { matchesLevel, PATTERNS, type Exercise, type Level } from './exercise';
import { NO_REPEAT_PICK_COUNT } from './generator/history';

export const PREFERENCES = [
  'excludeJumping',
  'excludeFloor',
  'excludeWristLoad',
  'excludeKneeLoad',
] as const;
export type Preference = (typeof PREFERENCES)[number];

export type PoolFilter = {
  level: Level;
  preferences: readonly Preference[];
  excludedIds: ReadonlySet<string>;
};

const IS_EXCLUDED_BY: Record<Preference, (exercise: Exercise) => boolean> = {
  excludeJumping: exercise => exercise.tags.includes('jumping'),
  excludeFloor: exercise => exercise.posture === 'floor',
  excludeWristLoad: exercise => exercise.tags.includes('wristLoad'),
  excludeKneeLoad: exercise => exercise.tags.includes('kneeLoad'),
};

/** Returns the exercises that the generator may pick. */
export function selectPool<T extends Exercise>(
  exercises: readonly T[],
  { level, preferences, excludedIds }: PoolFilter,
): T[] {
  return exercises.filter(
    exercise =>
      matchesLevel(exercise, level) &&
      !excludedIds.has(exercise.id) &&
      !preferences.some(preference => IS_EXCLUDED_BY[preference](exercise)),
  );
}

/** Whether every pick from `pool` can avoid both the previous pattern and the recent exercises. */
export function isPoolSufficient(pool: readonly Exercise[]): boolean {
  return PATTERNS.every(
    pattern => pool.filter(exercise => exercise.pattern !== pattern).length >= NO_REPEAT_PICK_COUNT,
  );
}
