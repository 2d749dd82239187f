import type { Exercise } from '../exercise';
import type { PickHistory } from './history';

/** What the workout's timing asks of one pick. */
export type Slot = {
  workSec: number;
  allowsSided: boolean;
  allowsJumping: boolean;
  /** The closing exercise is exempt from the whole-body cycle. */
  isClosing: boolean;
  requiredTag: 'warmup' | 'cooldown' | null;
};

export type Rule = (exercise: Exercise) => boolean;

const MAX_WRIST_LOAD_STREAK = 2;

/** The rules that a swap never breaks, in descending priority. */
export function listPrimaryRules({ recentExercises }: PickHistory, slot: Slot): Rule[] {
  const recentIds = new Set(recentExercises.map(exercise => exercise.id));
  const previousPattern = recentExercises.at(0)?.pattern;
  return [
    exercise => exercise.pattern !== previousPattern,
    exercise => !recentIds.has(exercise.id),
    exercise => slot.allowsSided || !exercise.sided,
    exercise => slot.allowsJumping || !exercise.tags.includes('jumping'),
  ];
}

/** The rules that shape a good workout, in descending priority. */
export function listSecondaryRules(history: PickHistory, slot: Slot): Rule[] {
  const allowsWristLoad = countWristLoadStreak(history) < MAX_WRIST_LOAD_STREAK;
  return [
    exercise => allowsWristLoad || !hasWristLoad(exercise),
    exercise => slot.requiredTag === null || exercise.tags.includes(slot.requiredTag),
    exercise => slot.isClosing || history.unusedPatterns.includes(exercise.pattern),
    exercise => exercise.minSec <= slot.workSec,
  ];
}

/** Narrows `pool` by each rule in turn, and ignores a rule that would leave no exercise. */
export function applyRules(pool: readonly Exercise[], rules: readonly Rule[]): readonly Exercise[] {
  return rules.reduce((candidates, rule) => {
    const matches = candidates.filter(rule);
    return matches.length > 0 ? matches : candidates;
  }, pool);
}

function hasWristLoad(exercise: Exercise): boolean {
  return exercise.tags.includes('wristLoad');
}

function countWristLoadStreak({ recentExercises }: PickHistory): number {
  const index = recentExercises.findIndex(exercise => !hasWristLoad(exercise));
  return index === -1 ? recentExercises.length : index;
}
