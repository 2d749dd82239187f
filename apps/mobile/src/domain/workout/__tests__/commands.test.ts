import * as fc from 'fast-check';
import { SYNTHETIC_EXERCISES } from '../../../../testing/syntheticExercises';
import {
  assertProperty,
  createPlan,
  generatedPlanArbitrary,
  longPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { recordWorkout } from '../../../../testing/workoutRecording';
import {
  advanceWorkout,
  canSkipPhase,
  canSwapNextExercise,
  skipPhase,
  swapNextExercise,
} from '../engine';

const UNSIDED_POOL = SYNTHETIC_EXERCISES.filter(({ sided }) => !sided);

const getStateAt = (stopMs, overrides) =>
  recordWorkout(createPlan({ pool: UNSIDED_POOL, ...overrides }), { stopMs }).state;
const listKeys = (update, elapsedMs) =>
  [...update.cues, ...advanceWorkout(update.state, elapsedMs).cues].map(({ key }) => key);

describe('skipPhase', () => {
  it('moves to the next phase and credits no time', () => {
    expect(skipPhase(getStateAt(12_000)).state).toMatchObject({
      activeMs: 12_000,
      phase: { type: 'rest', startMs: 12_000, durationMs: 15_000 },
    });
  });

  it('keeps the exercise that was shown as next', async () => {
    await assertProperty(longPlanArbitrary, fc.nat(280_000), (plan, stopMs) => {
      const { state } = recordWorkout(plan, { stopMs });
      fc.pre(state.nextExercise !== null);
      const commands = [{ type: 'skip', delayMs: stopMs }];
      expect(recordWorkout(plan, { commands }).exercises[state.exerciseCount]).toBe(
        state.nextExercise,
      );
    });
  });

  it('is allowed with 15 s left', () => {
    expect(canSkipPhase(getStateAt(585_000))).toBe(true);
  });

  it('does nothing with under 15 s left', () => {
    const state = getStateAt(585_001);
    expect(canSkipPhase(state)).toBe(false);
    expect(skipPhase(state)).toEqual({ state, cues: [] });
  });

  it('fills the time of a skipped closing exercise with another one', () => {
    const state = getStateAt(40_000, { durationSec: 60 });
    expect(skipPhase(state).state).toMatchObject({
      exerciseCount: 3,
      phase: { type: 'work', startMs: 40_000, durationMs: 20_000 },
    });
  });

  it('names an exercise whose name it interrupted', () => {
    const state = getStateAt(2000);
    expect(listKeys(skipPhase(state), 1000)).toEqual(['go', `name_${state.nextExercise.id}`]);
  });

  it('does not repeat a name that was complete', () => {
    expect(listKeys(skipPhase(getStateAt(6000)), 5000)).toEqual(['go']);
  });
});

describe('swapNextExercise', () => {
  it('changes only the next exercise', async () => {
    await assertProperty(generatedPlanArbitrary, fc.nat(30_000), (plan, stopMs) => {
      const { state } = recordWorkout(plan, { stopMs });
      const swapped = swapNextExercise(state).state;
      const { type, startMs, durationMs } = state.phase;
      expect(swapped.nextExercise).not.toBe(state.nextExercise);
      expect(swapped).toMatchObject({ activeMs: stopMs, phase: { type, startMs, durationMs } });
    });
  });

  it('prepares the new exercise during a rest', () => {
    const { state } = swapNextExercise(getStateAt(45_000));
    expect(state.phase.exercise).toBe(state.nextExercise);
  });

  it('keeps the phase object during work', () => {
    const state = getStateAt(15_000);
    expect(swapNextExercise(state).state.phase).toBe(state.phase);
  });

  it.each([
    ['get-ready', 4000],
    ['work', 15_000],
    ['rest', 45_000],
  ])('announces the new exercise at once during %s', (_, atMs) => {
    const update = swapNextExercise(getStateAt(atMs));
    expect(listKeys(update, 1000)).toEqual(['next_up', `name_${update.state.nextExercise.id}`]);
  });

  it('names the new exercise after "Go" when the rest ends too soon', () => {
    const update = swapNextExercise(getStateAt(54_500));
    expect(listKeys(update, 1500)).toEqual(['go', `name_${update.state.nextExercise.id}`]);
  });

  it('does not return to a rejected exercise while others are eligible', () => {
    let state = getStateAt(15_000);
    const ids = Array.from({ length: 20 }, () => {
      state = swapNextExercise(state).state;
      return state.nextExercise.id;
    });
    expect(new Set(ids).size).toBe(20);
  });

  it('is unavailable during the closing exercise', () => {
    expect(canSwapNextExercise(getStateAt(599_000))).toBe(false);
  });

  it('does nothing when every replacement would repeat the pattern', () => {
    const pool = UNSIDED_POOL.filter(({ id, pattern }) => pattern === 'squat' || id === 'push_1');
    const state = getStateAt(15_000, { pool });
    expect(canSwapNextExercise(state)).toBe(false);
    expect(swapNextExercise(state)).toEqual({ state, cues: [] });
  });
});
