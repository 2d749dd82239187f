import * as fc from 'fast-check';
import { DURATION_MINUTES, REST_SEC_LIMITS, WORK_SEC_LIMITS } from '@/domain/workout/timing';
import { SYNTHETIC_EXERCISES } from './syntheticExercises';

/** Returns a 10-minute plan at 30 s work and 15 s rest, changed by `overrides`. */
export function createPlan(overrides = {}) {
  return {
    type: 'generated',
    seed: 1,
    durationSec: 600,
    timing: { workSec: 30, restSec: 15 },
    pool: SYNTHETIC_EXERCISES,
    favouriteIds: new Set(),
    ...overrides,
  };
}

export const seedArbitrary = fc.nat();

/** Covers the allowed range, with extra weight on the short phases that are hard to schedule. */
const timingArbitrary = fc.record({
  workSec: fc.oneof(fc.integer(WORK_SEC_LIMITS), fc.constantFrom(10, 11, 15, 30, 45)),
  restSec: fc.oneof(fc.integer(REST_SEC_LIMITS), fc.integer({ min: 0, max: 10 })),
});

const createPlanArbitrary = durationsSec =>
  fc
    .record({
      seed: seedArbitrary,
      timing: timingArbitrary,
      durationSec: fc.constantFrom(...durationsSec),
    })
    .map(createPlan);

const DURATIONS_SEC = DURATION_MINUTES.map(minutes => minutes * 60);

export const quickPlanArbitrary = createPlanArbitrary([60]);
export const longPlanArbitrary = createPlanArbitrary(DURATIONS_SEC.filter(sec => sec >= 300));
export const timedPlanArbitrary = createPlanArbitrary(DURATIONS_SEC);
export const infinitePlanArbitrary = createPlanArbitrary([null]);
export const generatedPlanArbitrary = createPlanArbitrary([...DURATIONS_SEC, null]);

const stepArbitrary = fc
  .tuple(fc.constantFrom(...SYNTHETIC_EXERCISES), timingArbitrary)
  .map(([exercise, timing]) => ({ exercise, ...timing }));

export const customPlanArbitrary = fc.record({
  type: fc.constant('custom'),
  seed: seedArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
  rounds: fc.integer({ min: 1, max: 3 }),
});

export const planArbitrary = fc.oneof(generatedPlanArbitrary, customPlanArbitrary);

/** Commands for `recordWorkout`, at fractional times and often in quick succession. */
export const createCommandsArbitrary = (...types) =>
  fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      delayMs: fc.oneof(fc.nat(20_000), fc.nat(600_000)).map(tenthsOfMs => tenthsOfMs / 10),
    }),
    { maxLength: 30, size: 'max' },
  );

export const commandsArbitrary = createCommandsArbitrary('skip', 'swap');

/** Checks a property with a fixed seed. The last argument is the predicate. Await the result. */
export function assertProperty(...args) {
  return fc.assert(fc.property(...args), { seed: 1, numRuns: 100 });
}
