import * as fc from 'fast-check';
import { SYNTHETIC_EXERCISES } from '../../../../testing/syntheticExercises';
import {
  assertProperty,
  commandsArbitrary,
  createCommandsArbitrary,
  createPlan,
  generatedPlanArbitrary,
  infinitePlanArbitrary,
  longPlanArbitrary,
  quickPlanArbitrary,
  timedPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { recordWorkout } from '../../../../testing/workoutRecording';
import {
  findConsecutivePatterns,
  findEarlyPatternRepeats,
  findRecentRepeats,
  findWristLoadStreaks,
} from '../../../../testing/workoutViolations';
import { isPoolSufficient } from '../../preferences';

const swapsArbitrary = createCommandsArbitrary('swap');

const recordSeeds = (seedCount, overrides) =>
  Array.from({ length: seedCount }, (_, seed) => recordWorkout(createPlan({ ...overrides, seed })));

describe('with a full pool', () => {
  it.each([
    ['repeats no exercise within 8 picks', findRecentRepeats],
    ['changes the pattern with every pick', findConsecutivePatterns],
    ['never loads the wrists three times in a row', findWristLoadStreaks],
  ])('%s, with skips and swaps', async (_, findViolations) => {
    await assertProperty(generatedPlanArbitrary, commandsArbitrary, (plan, commands) => {
      expect(findViolations(recordWorkout(plan, { commands }))).toEqual([]);
    });
  });

  it('uses all eight patterns before it repeats one, with swaps', async () => {
    await assertProperty(generatedPlanArbitrary, swapsArbitrary, (plan, commands) => {
      expect(findEarlyPatternRepeats(recordWorkout(plan, { commands }))).toEqual([]);
    });
  });

  it('keeps the pattern cycle through skips in an infinite workout', async () => {
    await assertProperty(infinitePlanArbitrary, commandsArbitrary, (plan, commands) => {
      expect(findEarlyPatternRepeats(recordWorkout(plan, { commands }))).toEqual([]);
    });
  });

  it('opens a long or infinite workout with a warm-up', async () => {
    const plans = fc.oneof(longPlanArbitrary, infinitePlanArbitrary);
    await assertProperty(plans, commandsArbitrary, (plan, commands) => {
      expect(recordWorkout(plan, { commands }).exercises[0].tags).toContain('warmup');
    });
  });

  it('closes a long workout with a cool-down', async () => {
    await assertProperty(longPlanArbitrary, swapsArbitrary, (plan, commands) => {
      expect(recordWorkout(plan, { commands }).exercises.at(-1).tags).toContain('cooldown');
    });
  });

  it('picks no exercise whose minSec exceeds its work time', async () => {
    await assertProperty(generatedPlanArbitrary, plan => {
      const { firstWorkPhases } = recordWorkout(plan);
      expect(
        firstWorkPhases.filter(phase => phase.exercise.minSec * 1000 > phase.durationMs),
      ).toEqual([]);
    });
  });

  it('picks no sided or jumping exercise for the quick start', async () => {
    await assertProperty(quickPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const { exercises } = recordWorkout(plan, { commands });
      expect(exercises.filter(({ sided, tags }) => sided || tags.includes('jumping'))).toEqual([]);
    });
  });

  it('changes posture in at most 25% of transitions', () => {
    const isChangeList = recordSeeds(100).flatMap(({ exercises }) =>
      exercises.slice(1).map((exercise, index) => exercise.posture !== exercises[index].posture),
    );
    expect(isChangeList.filter(Boolean).length / isChangeList.length).toBeLessThanOrEqual(0.25);
  });

  it('picks a favourite three times as often as an equivalent exercise', () => {
    const pool = SYNTHETIC_EXERCISES.filter(({ tags }) => tags.includes('cooldown'));
    const favouriteIds = new Set(
      pool.filter(({ posture }) => posture === 'floor').map(({ id }) => id),
    );
    const firstIds = recordSeeds(2000, { pool, favouriteIds, durationSec: 60 }).map(
      ({ exercises }) => exercises[0].id,
    );
    expect(firstIds.filter(id => favouriteIds.has(id)).length / firstIds.length).toBeCloseTo(
      0.75,
      1,
    );
  });

  it('opens consecutive seeds with different exercises', () => {
    const openingIds = recordSeeds(40).map(({ exercises }) => exercises[0].id);
    expect(new Set(openingIds).size).toBeGreaterThanOrEqual(12);
  });
});

describe('with a reduced pool', () => {
  const smallPoolArbitrary = fc.shuffledSubarray(SYNTHETIC_EXERCISES, {
    minLength: 1,
    maxLength: 14,
  });

  it('cycles through the patterns that remain', async () => {
    const pool = SYNTHETIC_EXERCISES.filter(({ pattern }) => !['push', 'crawl'].includes(pattern));
    await assertProperty(generatedPlanArbitrary, plan => {
      expect(findEarlyPatternRepeats(recordWorkout({ ...plan, pool }), 6)).toEqual([]);
    });
  });

  it('keeps the no-repeat and pattern rules while the pool is sufficient', async () => {
    const pools = smallPoolArbitrary.filter(isPoolSufficient);
    await assertProperty(
      generatedPlanArbitrary,
      pools,
      commandsArbitrary,
      (plan, pool, commands) => {
        const recording = recordWorkout({ ...plan, pool }, { commands });
        expect([...findRecentRepeats(recording), ...findConsecutivePatterns(recording)]).toEqual(
          [],
        );
      },
    );
  });

  it('picks only from the pool when nearly every exercise is excluded', async () => {
    await assertProperty(
      generatedPlanArbitrary,
      smallPoolArbitrary,
      commandsArbitrary,
      (plan, pool, commands) => {
        const { phases } = recordWorkout({ ...plan, pool }, { commands });
        expect(phases.filter(({ exercise }) => !pool.includes(exercise))).toEqual([]);
      },
    );
  });

  it('finishes on time when nearly every exercise is excluded', async () => {
    await assertProperty(
      timedPlanArbitrary,
      smallPoolArbitrary,
      commandsArbitrary,
      (plan, pool, commands) => {
        const { state } = recordWorkout({ ...plan, pool }, { commands });
        expect(state).toMatchObject({ isFinished: true, activeMs: plan.durationSec * 1000 });
      },
    );
  });

  it('splits a work phase equally when only sided exercises remain', () => {
    const pool = SYNTHETIC_EXERCISES.filter(({ sided }) => sided);
    const { phases } = recordWorkout(createPlan({ pool, durationSec: 60 }));
    expect(phases.slice(1).map(({ side, durationMs }) => [side, durationMs])).toEqual([
      ['left', 12_500],
      ['right', 12_500],
      ['left', 12_500],
      ['right', 12_500],
    ]);
  });

  it('rejects an empty pool', () => {
    expect(() => recordWorkout(createPlan({ pool: [] }))).toThrow('pool must contain at least 1');
  });
});
