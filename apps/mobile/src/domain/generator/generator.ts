import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { Exercise } from '../exercise';
import { createHistory, recordExercise, type PickHistory } from './history';
import { createRandomGenerator, drawWeightedItem } from './random';
import { applyRules, listPrimaryRules, listSecondaryRules, type Slot } from './rules';

const SAME_POSTURE_WEIGHT = 6;
const FAVOURITE_WEIGHT = 3;

export type GeneratorOptions = {
  seed: number;
  pool: readonly Exercise[];
  favouriteIds: ReadonlySet<string>;
};

export type GeneratorState = {
  pool: readonly Exercise[];
  favouriteIds: ReadonlySet<string>;
  random: RandomGenerator;
  history: PickHistory;
  /** The exercises that the user swapped out of the upcoming slot. */
  rejectedIds: ReadonlySet<string>;
};

export type PickResult = { exercise: Exercise; generator: GeneratorState };

export function createGenerator({ seed, pool, favouriteIds }: GeneratorOptions): GeneratorState {
  if (pool.length === 0) throw new RangeError('pool must contain at least 1 exercise');
  return {
    pool,
    favouriteIds,
    random: createRandomGenerator(seed),
    history: createHistory(pool),
    rejectedIds: new Set(),
  };
}

/** Picks the upcoming exercise. It enters the history only through `commitExercise`. */
export function pickExercise(generator: GeneratorState, slot: Slot): PickResult {
  return drawExercise(generator, generator.pool, slot);
}

/** Records that the work of `exercise` began. */
export function commitExercise(generator: GeneratorState, exercise: Exercise): GeneratorState {
  const history = recordExercise(generator.history, exercise, generator.pool);
  return { ...generator, history, rejectedIds: new Set() };
}

/** Whether an exercise other than `rejected` satisfies the primary rules. */
export function hasReplacement(generator: GeneratorState, slot: Slot, rejected: Exercise): boolean {
  const rules = listPrimaryRules(generator.history, slot);
  return generator.pool.some(
    exercise => exercise.id !== rejected.id && rules.every(rule => rule(exercise)),
  );
}

/** Picks an exercise other than `rejected`. Requires `hasReplacement`. */
export function pickReplacement(
  generator: GeneratorState,
  slot: Slot,
  rejected: Exercise,
): PickResult {
  const rejectedIds = new Set(generator.rejectedIds).add(rejected.id);
  const otherExercises = generator.pool.filter(exercise => exercise.id !== rejected.id);
  return drawExercise({ ...generator, rejectedIds }, otherExercises, slot);
}

function drawExercise(
  generator: GeneratorState,
  exercises: readonly Exercise[],
  slot: Slot,
): PickResult {
  const candidates = applyRules(exercises, [
    ...listPrimaryRules(generator.history, slot),
    ...listSecondaryRules(generator.history, slot),
    exercise => !generator.rejectedIds.has(exercise.id),
  ]);
  const { item, random } = drawWeightedItem(
    candidates,
    exercise => getWeight(generator, exercise),
    generator.random,
  );
  return { exercise: item, generator: { ...generator, random } };
}

function getWeight({ history, favouriteIds }: GeneratorState, exercise: Exercise): number {
  const keepsPosture = exercise.posture === history.recentExercises.at(0)?.posture;
  const postureWeight = keepsPosture ? SAME_POSTURE_WEIGHT : 1;
  return postureWeight * (favouriteIds.has(exercise.id) ? FAVOURITE_WEIGHT : 1);
}
