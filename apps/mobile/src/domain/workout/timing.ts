import type { Level } from '../exercise';
import type { CustomPlan, Phase, Timing } from './types';

export const MS_PER_SEC = 1000;
export const SEC_PER_MINUTE = 60;

export const DURATION_MINUTES = [1, 5, 10, 15, 20, 30] as const;

export const DEFAULT_TIMING: Record<Level, Timing> = {
  beginner: { workSec: 30, restSec: 15 },
  advanced: { workSec: 45, restSec: 15 },
};

export const WORK_SEC_LIMITS = { min: 10, max: 180 } as const;
export const REST_SEC_LIMITS = { min: 0, max: 120 } as const;

export const GET_READY_SEC = 10;
export const QUICK_START_SEC = 60;
export const QUICK_START_TIMING: Timing = { workSec: 25, restSec: 0 };

/** From this length, a workout has a warm-up, a cool-down and a halfway shoutout. */
export const LONG_WORKOUT_MS = 5 * SEC_PER_MINUTE * MS_PER_SEC;

const MAX_SWITCH_SEC = 5;

export function getSwitchSec({ restSec }: Timing): number {
  return Math.min(restSec, MAX_SWITCH_SEC);
}

/** Returns the time for the left side, the switch and the right side. */
export function getBothSidesSec(timing: Timing): number {
  return 2 * timing.workSec + getSwitchSec(timing);
}

/** Returns the played length: get-ready and every round, without a rest after the last step. */
export function getCustomDurationSec(steps: CustomPlan['steps'], rounds: number): number {
  const lastStep = steps.at(-1);
  if (!lastStep) return 0;
  const roundSec = steps.reduce(
    (sum, step) =>
      sum + (step.exercise.sided ? getBothSidesSec(step) : step.workSec) + step.restSec,
    0,
  );
  return GET_READY_SEC + roundSec * rounds - lastStep.restSec;
}

export function getEndMs({ startMs, durationMs }: Pick<Phase, 'startMs' | 'durationMs'>): number {
  return startMs + durationMs;
}
