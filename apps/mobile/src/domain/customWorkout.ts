import { z } from 'zod';
import { countCharacters, normalizeLine } from './text';
import { timingSchema } from './timingInput';
import type { Timing } from './workout/types';

export const WORKOUT_NAME_LENGTH_LIMITS = { min: 1, max: 40 } as const;
export const STEP_COUNT_LIMITS = { min: 1, max: 50 } as const;
export const ROUND_LIMITS = { min: 1, max: 10 } as const;

export type CustomStep = Timing & { exerciseId: string };

/** What the user edits. `steps` is in playing order. */
export type WorkoutFormValues = { name: string; rounds: number; steps: CustomStep[] };

export type CustomWorkout = WorkoutFormValues & { id: string };

const stepSchema = timingSchema.extend({ exerciseId: z.string() });

function createStepListSchema<Step extends z.ZodType>(schema: Step): z.ZodArray<Step> {
  return z.array(schema).min(STEP_COUNT_LIMITS.min).max(STEP_COUNT_LIMITS.max);
}

export const workoutFormSchema = z.object({
  name: z
    .string()
    .transform(normalizeLine)
    .refine(name => {
      const length = countCharacters(name);
      return length >= WORKOUT_NAME_LENGTH_LIMITS.min && length <= WORKOUT_NAME_LENGTH_LIMITS.max;
    }),
  rounds: z.int().min(ROUND_LIMITS.min).max(ROUND_LIMITS.max),
  steps: createStepListSchema(stepSchema),
});

/** A workout that is ready to be stored: each step has its row id. */
export const workoutDraftSchema = workoutFormSchema.extend({
  steps: createStepListSchema(stepSchema.extend({ id: z.string() })),
});
