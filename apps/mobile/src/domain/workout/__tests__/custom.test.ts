import { createExercise, SYNTHETIC_EXERCISES } from '../../../../testing/syntheticExercises';
import {
  assertProperty,
  commandsArbitrary,
  customPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { recordWorkout } from '../../../../testing/workoutRecording';
import { canSwapNextExercise, skipPhase } from '../engine';
import { getCustomDurationSec } from '../timing';

const STEPS = [
  { exercise: createExercise('squat'), workSec: 20, restSec: 0 },
  { exercise: createExercise('side_plank', { sided: true }), workSec: 10, restSec: 8 },
];
const PLAN = { type: 'custom', seed: 1, steps: STEPS, rounds: 2 };

describe('a custom workout', () => {
  it('uses the timing of each step in every round, without a final rest', () => {
    const round = ['work 20', 'work 10', 'switchSides 5', 'work 10'];
    expect(
      recordWorkout(PLAN).phases.map(phase => `${phase.type} ${phase.durationMs / 1000}`),
    ).toEqual(['getReady 10', ...round, 'rest 8', ...round]);
  });

  it('plays 50 steps and 10 rounds in order', () => {
    const exercises = SYNTHETIC_EXERCISES.slice(0, 50);
    const steps = exercises.map(exercise => ({ exercise, workSec: 10, restSec: 5 }));
    expect(recordWorkout({ ...PLAN, steps, rounds: 10 }).exercises).toEqual(
      Array(10).fill(exercises).flat(),
    );
  });

  it('lasts as long as getCustomDurationSec says', async () => {
    await assertProperty(customPlanArbitrary, plan => {
      expect(recordWorkout(plan).state.activeMs).toBe(
        getCustomDurationSec(plan.steps, plan.rounds) * 1000,
      );
    });
  });

  it('has a duration of 0 without steps', () => {
    expect(getCustomDurationSec([], 3)).toBe(0);
  });

  it('cannot be played without steps', () => {
    expect(() => recordWorkout({ ...PLAN, steps: [] })).toThrow('at least 1 step');
  });

  it('shortens totalMs by the skipped time', async () => {
    await assertProperty(customPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const { state } = recordWorkout(plan, { commands });
      expect(state.totalMs).toBe(state.activeMs);
    });
  });

  it('finishes when its last phase is skipped', () => {
    const { state } = recordWorkout(PLAN, { stopMs: 107_000 });
    expect(skipPhase(state).state).toMatchObject({ isFinished: true, activeMs: 107_000 });
  });

  it.each([
    [0, 1],
    [54_999, 1],
    [55_000, 2],
    [108_000, 2],
  ])('is at %d ms in round %d', (stopMs, round) => {
    expect(recordWorkout(PLAN, { stopMs }).state.round).toBe(round);
  });

  it('offers no swap', () => {
    expect(canSwapNextExercise(recordWorkout(PLAN, { stopMs: 0 }).state)).toBe(false);
  });
});
