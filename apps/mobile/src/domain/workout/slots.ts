/** Fits the exercises of a generated workout into its duration. */
import type { Exercise } from '../exercise';
import type { Slot } from '../generator/rules';
import {
  getBothSidesSec,
  getSwitchSec,
  LONG_WORKOUT_MS,
  MS_PER_SEC,
  QUICK_START_SEC,
} from './timing';
import type { ExerciseTiming, GeneratedSource } from './types';

const MIN_CLOSING_WORK_SEC = 15;
const MAX_CLOSING_EXTENSION_SEC = 15;

type TimeBudget = Pick<GeneratedSource, 'durationMs' | 'timing'>;

/** Describes the slot of the exercise with `exerciseIndex`, whose work starts at `startMs`. */
export function getSlot(budget: TimeBudget, exerciseIndex: number, startMs: number): Slot {
  const isClosing = isClosingSlot(budget, startMs);
  return {
    workSec: Math.min(budget.timing.workSec, getRemainingMs(budget, startMs) / MS_PER_SEC),
    allowsSided: fitsBothSides(budget, startMs),
    allowsJumping: budget.durationMs !== QUICK_START_SEC * MS_PER_SEC,
    isClosing,
    requiredTag: getRequiredTag(budget, exerciseIndex, isClosing),
  };
}

/** Returns the phase lengths of `exercise` when its work starts at `startMs`. */
export function fitExercise(
  budget: TimeBudget,
  exercise: Exercise,
  startMs: number,
): ExerciseTiming {
  const workMs = isClosingSlot(budget, startMs)
    ? getRemainingMs(budget, startMs)
    : budget.timing.workSec * MS_PER_SEC;
  // A pool without an eligible unsided exercise: the two sides share one work phase equally.
  if (exercise.sided && !fitsBothSides(budget, startMs)) return { workMs: workMs / 2, switchMs: 0 };
  return { workMs, switchMs: getSwitchSec(budget.timing) * MS_PER_SEC };
}

/** Returns the length of a rest that starts at `startMs`, shortened to fit the closing exercise. */
export function fitRest(budget: TimeBudget, startMs: number): number {
  const spareMs = getRemainingMs(budget, startMs) - getMinClosingWorkMs(budget);
  const spareSec = Math.max(0, Math.floor(spareMs / MS_PER_SEC));
  return Math.min(budget.timing.restSec, spareSec) * MS_PER_SEC;
}

function getRemainingMs({ durationMs }: TimeBudget, atMs: number): number {
  return (durationMs ?? Infinity) - atMs;
}

function getMinClosingWorkMs({ timing }: TimeBudget): number {
  return Math.min(MIN_CLOSING_WORK_SEC, timing.workSec) * MS_PER_SEC;
}

function isClosingSlot(budget: TimeBudget, startMs: number): boolean {
  const maxClosingWorkMs = (budget.timing.workSec + MAX_CLOSING_EXTENSION_SEC) * MS_PER_SEC;
  return getRemainingMs(budget, startMs) <= maxClosingWorkMs;
}

function fitsBothSides(budget: TimeBudget, startMs: number): boolean {
  const requiredMs = getBothSidesSec(budget.timing) * MS_PER_SEC + getMinClosingWorkMs(budget);
  return getRemainingMs(budget, startMs) >= requiredMs;
}

function getRequiredTag(
  { durationMs }: TimeBudget,
  exerciseIndex: number,
  isClosing: boolean,
): Slot['requiredTag'] {
  if (durationMs !== null && durationMs < LONG_WORKOUT_MS) return null;
  if (exerciseIndex === 0) return 'warmup';
  return isClosing ? 'cooldown' : null;
}
