import { z } from 'zod';
import { countCharacters, normalizeLine } from './text';
import { timingSchema } from './timingInput';
import type { Timing } from './workout/types';

export const WORKOUT_NAME_LENGTH_LIMITS = { min: 1, max: 40 } as const;
export const STEP_COUNT_LIMITS = { min: 1, max: 50 } as const;
export const ROUND_LIMITS = { min: 1, max: 10 } as const;

export type CustomStep = Timing & { id: string; exerciseId: string };

/** What the user edits. `steps` is in playing order. */
export type WorkoutDraft = { name: string; rounds: number; steps: CustomStep[] };

export type CustomWorkout = WorkoutDraft & { id: string };

export const workoutDraftSchema = z.object({
  name: z
    .string()
    .transform(normalizeLine)
    .refine(name => {
      const length = countCharacters(name);
      return length >= WORKOUT_NAME_LENGTH_LIMITS.min && length <= WORKOUT_NAME_LENGTH_LIMITS.max;
    }),
  rounds: z.int().min(ROUND_LIMITS.min).max(ROUND_LIMITS.max),
  steps: z
    .array(timingSchema.extend({ id: z.string(), exerciseId: z.string() }))
    .min(STEP_COUNT_LIMITS.min)
    .max(STEP_COUNT_LIMITS.max),
});
