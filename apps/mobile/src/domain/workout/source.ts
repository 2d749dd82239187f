/** Answers what comes next and for how long, for generated and custom workouts alike. */
import type { Exercise } from '../exercise';
import { commitExercise, createGenerator, pickExercise } from '../generator/generator';
import { fitExercise, fitRest, getSlot } from './slots';
import {
  getCustomDurationSec,
  getSwitchSec,
  MS_PER_SEC,
  QUICK_START_SEC,
  QUICK_START_TIMING,
} from './timing';
import type { CustomPlan, ExerciseSource, ExerciseTiming, WorkoutPlan } from './types';

export function createSource(plan: WorkoutPlan): ExerciseSource {
  if (plan.type === 'custom') {
    if (plan.steps.length === 0) throw new RangeError('plan.steps must contain at least 1 step');
    return plan;
  }
  return {
    type: 'generated',
    durationMs: plan.durationSec === null ? null : plan.durationSec * MS_PER_SEC,
    timing: plan.durationSec === QUICK_START_SEC ? QUICK_START_TIMING : plan.timing,
    generator: createGenerator(plan),
  };
}

export function getPlannedDurationMs(source: ExerciseSource): number | null {
  if (source.type === 'generated') return source.durationMs;
  return getCustomDurationSec(source.steps, source.rounds) * MS_PER_SEC;
}

/** Whether an exercise with `exerciseIndex` follows one that ends at `previousEndMs`. */
export function hasExerciseAfter(
  source: ExerciseSource,
  exerciseIndex: number,
  previousEndMs: number,
): boolean {
  if (source.type === 'custom') return exerciseIndex < source.steps.length * source.rounds;
  return source.durationMs === null || previousEndMs < source.durationMs;
}

/** Selects the exercise with `exerciseIndex`, whose work is expected to start at `startMs`. */
export function selectExercise(
  source: ExerciseSource,
  exerciseIndex: number,
  startMs: number,
): { source: ExerciseSource; exercise: Exercise } {
  if (source.type === 'custom')
    return { source, exercise: getStep(source, exerciseIndex).exercise };
  const slot = getSlot(source, exerciseIndex, startMs);
  const { exercise, generator } = pickExercise(source.generator, slot);
  return { source: { ...source, generator }, exercise };
}

/** Starts the work of `exercise` at `startMs`, which fixes its timing. */
export function startExercise(
  source: ExerciseSource,
  exercise: Exercise,
  exerciseIndex: number,
  startMs: number,
): { source: ExerciseSource; exerciseTiming: ExerciseTiming } {
  if (source.type === 'generated') {
    return {
      source: { ...source, generator: commitExercise(source.generator, exercise) },
      exerciseTiming: fitExercise(source, exercise, startMs),
    };
  }
  const step = getStep(source, exerciseIndex);
  const workMs = step.workSec * MS_PER_SEC;
  return { source, exerciseTiming: { workMs, switchMs: getSwitchSec(step) * MS_PER_SEC } };
}

/** Returns the length of the rest after the exercise with `exerciseIndex`, which ends at `endMs`. */
export function getRestMs(source: ExerciseSource, exerciseIndex: number, endMs: number): number {
  if (source.type === 'generated') return fitRest(source, endMs);
  return getStep(source, exerciseIndex).restSec * MS_PER_SEC;
}

export function getRound(source: ExerciseSource, exerciseIndex: number): number | null {
  return source.type === 'custom' ? Math.floor(exerciseIndex / source.steps.length) + 1 : null;
}

function getStep({ steps }: CustomPlan, exerciseIndex: number): CustomPlan['steps'][number] {
  return steps[exerciseIndex % steps.length];
}
