import { BALANCE_EXERCISES } from './balance';
import { BRACE_EXERCISES } from './brace';
import { CRAWL_EXERCISES } from './crawl';
import { HOLD_EXERCISES } from './hold';
import { PUSH_EXERCISES } from './push';
import { REACH_EXERCISES } from './reach';
import { SQUAT_EXERCISES } from './squat';
import { STRETCH_EXERCISES } from './stretch';
import type { CatalogExercise } from './types';

export const EXERCISES: readonly CatalogExercise[] = [
  ...SQUAT_EXERCISES,
  ...PUSH_EXERCISES,
  ...BALANCE_EXERCISES,
  ...STRETCH_EXERCISES,
  ...BRACE_EXERCISES,
  ...REACH_EXERCISES,
  ...CRAWL_EXERCISES,
  ...HOLD_EXERCISES,
];

const EXERCISES_BY_ID = new Map(EXERCISES.map(exercise => [exercise.id, exercise]));

export function hasExercise(exerciseId: string): boolean {
  return EXERCISES_BY_ID.has(exerciseId);
}

export function getExercise(exerciseId: string): CatalogExercise {
  const exercise = EXERCISES_BY_ID.get(exerciseId);
  if (!exercise) throw new Error(`Unknown exerciseId "${exerciseId}"`);
  return exercise;
}
