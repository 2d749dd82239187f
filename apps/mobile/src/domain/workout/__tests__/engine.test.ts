import * as fc from 'fast-check';
import {
  assertProperty,
  commandsArbitrary,
  createPlan,
  planArbitrary,
  timedPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { createVoiceSettings, recordWorkout } from '../../../../testing/workoutRecording';
import { advanceWorkout, createWorkout, skipPhase, swapNextExercise } from '../engine';

const HOUR_MS = 3_600_000;

const startWorkout = overrides => createWorkout(createPlan(overrides), createVoiceSettings()).state;

describe('advanceWorkout', () => {
  it('gives the same workout whatever the tick sizes', async () => {
    const ticksArbitrary = fc.array(fc.nat(20_000), { maxLength: 100, size: 'max' });
    await assertProperty(timedPlanArbitrary, ticksArbitrary, (plan, ticksMs) => {
      let update = createWorkout(plan, createVoiceSettings());
      const cues = [...update.cues];
      for (const elapsedMs of [...ticksMs, HOUR_MS]) {
        update = advanceWorkout(update.state, elapsedMs);
        cues.push(...update.cues);
      }
      expect(cues).toEqual(recordWorkout(plan).cues);
    });
  });

  it('does not drift over 4 hours of ticks with up to 200 ms of jitter', async () => {
    const plan = createPlan({ durationSec: null });
    const jittersMs = await fc.sample(fc.double({ min: 0, max: 200, noNaN: true }), {
      seed: 1,
      numRuns: 997,
    });
    let state = startWorkout(plan);
    let clockMs = 0;
    for (let tickIndex = 0; clockMs < 4 * HOUR_MS; tickIndex++) {
      const elapsedMs = 100 + jittersMs[tickIndex % jittersMs.length];
      clockMs += elapsedMs;
      state = advanceWorkout(state, elapsedMs).state;
    }
    expect(state.phase).toEqual(recordWorkout(plan, { stopMs: clockMs }).state.phase);
  });

  it('returns a cue on the first tick at or after its time', () => {
    const early = advanceWorkout(startWorkout(), 9999);
    expect(early.cues.at(-1).key).toBe('count_1');
    expect(advanceWorkout(early.state, 1).cues).toMatchObject([{ startMs: 10_000 }]);
  });

  it('keeps the phase object until the phase ends', () => {
    const state = startWorkout();
    expect(advanceWorkout(state, 9999).state.phase).toBe(state.phase);
  });

  it('credits no time beyond the duration', () => {
    expect(advanceWorkout(startWorkout(), HOUR_MS).state).toMatchObject({
      isFinished: true,
      activeMs: 600_000,
    });
  });

  it('does nothing after the finish', () => {
    const { state } = recordWorkout(createPlan());
    expect(advanceWorkout(state, 1000)).toEqual({ state, cues: [] });
  });

  it('keeps the state at a constant size in an infinite workout', () => {
    const getSizeAfter = elapsedMs =>
      JSON.stringify(advanceWorkout(startWorkout({ durationSec: null }), elapsedMs).state).length;
    expect(getSizeAfter(24 * HOUR_MS)).toBeLessThan(getSizeAfter(HOUR_MS) * 1.1);
  });

  it.each([-1, NaN, Infinity])('rejects an elapsedMs of %d', elapsedMs => {
    expect(() => advanceWorkout(startWorkout(), elapsedMs)).toThrow(`got ${elapsedMs}`);
  });
});

describe('workout state', () => {
  it.each([
    ['advanceWorkout', state => advanceWorkout(state, 120_000)],
    ['skipPhase', skipPhase],
    ['swapNextExercise', swapNextExercise],
  ])('is not mutated by %s', (_, updateState) => {
    const state = startWorkout();
    const snapshot = JSON.stringify(state);
    updateState(state);
    expect(JSON.stringify(state)).toBe(snapshot);
  });

  it('counts each exercise once when its work begins', async () => {
    await assertProperty(planArbitrary, commandsArbitrary, (plan, commands) => {
      const { state, exercises } = recordWorkout(plan, { commands });
      expect(state.exerciseCount).toBe(exercises.length);
    });
  });

  it('lists the distinct patterns that were worked', async () => {
    await assertProperty(planArbitrary, commandsArbitrary, (plan, commands) => {
      const { state, exercises } = recordWorkout(plan, { commands });
      expect(state.patterns).toEqual([...new Set(exercises.map(({ pattern }) => pattern))]);
    });
  });

  it('knows the next exercise when a work phase starts', async () => {
    await assertProperty(timedPlanArbitrary, plan => {
      const { firstWorkPhases, exercises } = recordWorkout(plan);
      const initialState = startWorkout(plan);
      const index = plan.seed % exercises.length;
      const { state } = advanceWorkout(initialState, firstWorkPhases[index].startMs);
      expect(state.nextExercise).toBe(exercises[index + 1] ?? null);
    });
  });
});
