import { z } from 'zod';
import { REST_SEC_LIMITS, WORK_SEC_LIMITS } from './workout/timing';

type Limits = { min: number; max: number };

export const TIMING_FIELDS = ['workSec', 'restSec'] as const;
export type TimingField = (typeof TIMING_FIELDS)[number];

export const TIMING_LIMITS: Record<TimingField, Limits> = {
  workSec: WORK_SEC_LIMITS,
  restSec: REST_SEC_LIMITS,
};

function createSecondsSchema({ min, max }: Limits) {
  return z.int().min(min).max(max);
}

export const timingSchema = z.object({
  workSec: createSecondsSchema(WORK_SEC_LIMITS),
  restSec: createSecondsSchema(REST_SEC_LIMITS),
});

/** NFKC turns full-width digits, which Japanese keyboards type, into ASCII. */
const typedIntegerSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d+$/)
  .transform(digits => Number(digits));

/** Parses the text of a work field and a rest field. */
export const timingInputSchema = z.object({
  workSec: typedIntegerSchema.pipe(timingSchema.shape.workSec),
  restSec: typedIntegerSchema.pipe(timingSchema.shape.restSec),
});

export type TimingInput = z.input<typeof timingInputSchema>;
