import { getExercise, hasExercise } from '@/catalog';
import { replaceCustomSteps } from '@/data/local/customSteps';
import {
  deleteCustomWorkout,
  findCustomWorkout,
  upsertCustomWorkout,
} from '@/data/local/customWorkouts';
import { workoutDraftSchema, type CustomStep, type CustomWorkout } from '@/domain/customWorkout';
import { getCustomDurationSec } from '@/domain/workout/timing';
import type { CustomPlan, Timing } from '@/domain/workout/types';
import { writeLocalData, type AppContext } from '../context';
import { startWorkout } from '../workout/startWorkout';
import { assertProActive } from './entitlement';

function toPlanSteps(steps: readonly CustomStep[]): CustomPlan['steps'] {
  return steps.map(({ exerciseId, workSec, restSec }) => ({
    exercise: getExercise(exerciseId),
    workSec,
    restSec,
  }));
}

export function getWorkoutDurationSec(steps: readonly CustomStep[], rounds: number): number {
  return getCustomDurationSec(toPlanSteps(steps), rounds);
}

/** Returns a step with `timing`, its work time raised to the exercise's `minSec` if needed. */
export function createStep(exerciseId: string, { workSec, restSec }: Timing): CustomStep {
  return { exerciseId, workSec: Math.max(workSec, getExercise(exerciseId).minSec), restSec };
}

/** Creates or replaces the workout with `workout.id`, in one transaction. */
export function saveCustomWorkout(context: AppContext, workout: CustomWorkout): void {
  assertProActive(context);
  const { name, rounds, steps } = workoutDraftSchema.parse({
    ...workout,
    steps: workout.steps.map(step => ({ ...step, id: context.randomSource.createId() })),
  });
  const unknownStep = steps.find(step => !hasExercise(step.exerciseId));
  if (unknownStep) throw new Error(`A step has the unknown exerciseId "${unknownStep.exerciseId}"`);

  writeLocalData(context, database => {
    upsertCustomWorkout(database, { id: workout.id, name, rounds }, Date.now());
    replaceCustomSteps(database, workout.id, steps);
  });
}

/** Does not require Pro. The workout's sessions stay in the history. */
export function removeCustomWorkout(context: AppContext, workoutId: string): void {
  writeLocalData(context, database => deleteCustomWorkout(database, workoutId));
}

export async function startCustomWorkout(context: AppContext, workoutId: string): Promise<void> {
  assertProActive(context);
  const workout = findCustomWorkout(context.database, workoutId);
  if (!workout) throw new Error(`Unknown workoutId "${workoutId}"`);
  await startWorkout(context, {
    kind: 'custom',
    customWorkoutId: workoutId,
    title: workout.name,
    plan: {
      type: 'custom',
      seed: context.randomSource.createSeed(),
      steps: toPlanSteps(workout.steps),
      rounds: workout.rounds,
    },
  });
}
