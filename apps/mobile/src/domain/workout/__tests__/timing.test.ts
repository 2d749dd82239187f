import {
  assertProperty,
  commandsArbitrary,
  longPlanArbitrary,
  planArbitrary,
  quickPlanArbitrary,
  timedPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { recordWorkout } from '../../../../testing/workoutRecording';
import { getEndMs } from '../timing';

describe('phase timing', () => {
  it('opens with a 10 s get-ready', async () => {
    await assertProperty(planArbitrary, plan => {
      expect(recordWorkout(plan).phases[0]).toMatchObject({
        type: 'getReady',
        startMs: 0,
        durationMs: 10_000,
      });
    });
  });

  it('starts each phase at the end of the previous one', async () => {
    await assertProperty(planArbitrary, commandsArbitrary, (plan, commands) => {
      const { phases } = recordWorkout(plan, { commands });
      expect(phases.slice(1).map(phase => phase.startMs)).toEqual(
        phases.slice(0, -1).map(getEndMs),
      );
    });
  });

  it('lasts exactly the duration, with skips and swaps', async () => {
    await assertProperty(timedPlanArbitrary, commandsArbitrary, (plan, commands) => {
      expect(getEndMs(recordWorkout(plan, { commands }).phases.at(-1))).toBe(
        plan.durationSec * 1000,
      );
    });
  });

  it('ends on an unsided work phase', async () => {
    await assertProperty(timedPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const lastPhase = recordWorkout(plan, { commands }).phases.at(-1);
      expect(lastPhase).toMatchObject({ type: 'work', exercise: { sided: false } });
    });
  });

  it('keeps the last work phase between min(work, 15 s) and work + 15 s', async () => {
    await assertProperty(longPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const { durationMs } = recordWorkout(plan, { commands }).phases.at(-1);
      expect(durationMs).toBeGreaterThanOrEqual(Math.min(plan.timing.workSec, 15) * 1000);
      expect(durationMs).toBeLessThanOrEqual((plan.timing.workSec + 15) * 1000);
    });
  });

  it('gives every other unskipped phase its planned length', async () => {
    await assertProperty(longPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const { workSec, restSec } = plan.timing;
      const expectedSec = {
        getReady: 10,
        work: workSec,
        switchSides: Math.min(restSec, 5),
        rest: restSec,
      };
      const { phases } = recordWorkout(plan, { commands });
      const deviations = phases
        .slice(0, -1)
        .filter(phase => !phase.isSkipped && phase.durationMs !== expectedSec[phase.type] * 1000);
      // A rest may shrink for the closing exercise, which a skip may then end early.
      const isBeforeClosing = phase =>
        phase.type === 'rest' &&
        phase.durationMs < restSec * 1000 &&
        plan.durationSec * 1000 - getEndMs(phase) < 16_000;
      expect(deviations.filter(phase => !isBeforeClosing(phase))).toEqual([]);
    });
  });

  it('rests between all exercises but the last two, unless the rest is 0', async () => {
    await assertProperty(longPlanArbitrary, plan => {
      const { phases, firstWorkPhases } = recordWorkout(plan);
      const hasRestList = firstWorkPhases
        .slice(1, -1)
        .map(phase => phases[phases.indexOf(phase) - 1].type === 'rest');
      expect(hasRestList).not.toContain(plan.timing.restSec === 0);
    });
  });

  it('runs a sided exercise left, then right, with a switch unless the rest is 0', async () => {
    await assertProperty(timedPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const { phases, firstWorkPhases } = recordWorkout(plan, { commands });
      const switchPhases = plan.timing.restSec > 0 ? [{ type: 'switchSides' }] : [];
      for (const phase of firstWorkPhases.filter(({ exercise }) => exercise.sided)) {
        const index = phases.indexOf(phase);
        expect(phases.slice(index, index + switchPhases.length + 2)).toMatchObject([
          { type: 'work', side: 'left' },
          ...switchPhases,
          { type: 'work', side: 'right', exercise: phase.exercise },
        ]);
      }
    });
  });

  it('plays the quick start as two 25 s exercises, whatever the timing', async () => {
    await assertProperty(quickPlanArbitrary, plan => {
      expect(recordWorkout(plan).phases.map(({ type, durationMs }) => [type, durationMs])).toEqual([
        ['getReady', 10_000],
        ['work', 25_000],
        ['work', 25_000],
      ]);
    });
  });
});
