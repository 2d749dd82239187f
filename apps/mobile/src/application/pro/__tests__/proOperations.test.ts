import { advanceWorkoutSeconds, createTestContext, type TestContext } from '@testing/testContext';
import { EXERCISES } from '@/catalog';
import { getCustomSteps } from '@/data/local/customSteps';
import { countCustomWorkouts, findCustomWorkout } from '@/data/local/customWorkouts';
import { getFavouriteIds } from '@/data/local/favourites';
import { getProfile } from '@/data/local/profiles';
import { sessions } from '@/data/local/schema';
import { getTiming } from '@/domain/profile';
import { useWorkoutStore } from '@/stores/workoutStore';
import { startGeneratedWorkout } from '../../workout/startWorkout';
import {
  createStep,
  getWorkoutDurationSec,
  removeCustomWorkout,
  saveCustomWorkout,
  startCustomWorkout,
} from '../customWorkouts';
import { setDefaultTiming } from '../defaultTiming';
import { setFavourite } from '../favourites';
import { refreshProStatus } from '../subscription';

const TIMING = { workSec: 60, restSec: 5 };
const WORKOUT = {
  id: 'workout-1',
  name: 'Morning core',
  rounds: 2,
  steps: ['push_up', 'side_plank', 'push_up'].map(exerciseId => ({ exerciseId, ...TIMING })),
};

const createProContext = () => createTestContext({ profile: { isPro: true } });

async function setSubscribed(context: TestContext, isSubscribed: boolean) {
  context.billing.setSubscribed(isSubscribed);
  await refreshProStatus(context);
}

/** Plays the running workout for `seconds` and returns the distinct lengths of its work phases. */
function collectWorkSec(context: TestContext, seconds: number) {
  const workSecValues = new Set<number>();
  const unsubscribe = useWorkoutStore.subscribe(({ snapshot }) => {
    if (snapshot?.phase.type === 'work') workSecValues.add(snapshot.phase.durationMs / 1000);
  });
  advanceWorkoutSeconds(context, seconds, 1000);
  unsubscribe();
  return [...workSecValues];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a free user', () => {
  it.each<[string, (context: TestContext) => unknown]>([
    ['save a workout', context => saveCustomWorkout(context, WORKOUT)],
    ['play a workout', context => startCustomWorkout(context, WORKOUT.id)],
    ['mark a favourite', context => setFavourite(context, 'push_up', true)],
    ['change the timing', context => setDefaultTiming(context, TIMING)],
  ])('cannot %s', async (_description, operation) => {
    const context = await createTestContext();
    await expect(async () => operation(context)).rejects.toThrow('requires profile.isPro');
    expect(context.notifyDataChanged).not.toHaveBeenCalled();
  });
});

describe('custom workouts', () => {
  it('replaces the workout with the same id', async () => {
    const context = await createProContext();
    const editedWorkout = { ...WORKOUT, name: 'Evening', steps: WORKOUT.steps.slice(1) };
    saveCustomWorkout(context, WORKOUT);
    saveCustomWorkout(context, editedWorkout);
    expect(countCustomWorkouts(context.database)).toBe(1);
    expect(findCustomWorkout(context.database, WORKOUT.id)).toEqual(editedWorkout);
  });

  it('keeps the previous version when a save fails', async () => {
    const context = await createProContext();
    saveCustomWorkout(context, WORKOUT);
    context.sqlite.failInserts('custom_steps');
    expect(() => saveCustomWorkout(context, { ...WORKOUT, name: 'Evening' })).toThrow();
    expect(findCustomWorkout(context.database, WORKOUT.id)).toEqual(WORKOUT);
  });

  it('plays an edited timing in every round', async () => {
    const context = await createProContext();
    saveCustomWorkout(context, WORKOUT);
    await startCustomWorkout(context, WORKOUT.id);
    useWorkoutStore.getState().controls?.stop();
    saveCustomWorkout(context, {
      ...WORKOUT,
      steps: WORKOUT.steps.map(step => ({ ...step, workSec: 20 })),
    });
    await startCustomWorkout(context, WORKOUT.id);
    expect(collectWorkSec(context, 300)).toEqual([20]);
  });

  it('rejects an unknown exercise', async () => {
    const context = await createProContext();
    const steps = [{ exerciseId: 'missing', ...TIMING }];
    expect(() => saveCustomWorkout(context, { ...WORKOUT, steps })).toThrow('"missing"');
  });

  it('deletes the steps with the workout', async () => {
    const context = await createProContext();
    saveCustomWorkout(context, WORKOUT);
    removeCustomWorkout(context, WORKOUT.id);
    expect(getCustomSteps(context.database, WORKOUT.id)).toEqual([]);
  });

  it("starts a new step at no less than the exercise's minSec", () => {
    const workTimes = EXERCISES.map(
      ({ id }) => createStep(id, { workSec: 10, restSec: 0 }).workSec,
    );
    expect(workTimes).toEqual(EXERCISES.map(({ minSec }) => Math.max(minSec, 10)));
  });

  it('plays 50 steps and 10 rounds in order, for the displayed duration', async () => {
    const context = await createProContext();
    const exerciseIds = EXERCISES.slice(0, 50)
      .map(({ id }) => id)
      .reverse();
    const steps = exerciseIds.map(exerciseId => ({ exerciseId, workSec: 10, restSec: 0 }));
    const durationSec = getWorkoutDurationSec(steps, 10);
    saveCustomWorkout(context, { ...WORKOUT, steps, rounds: 10 });

    const playedIds: string[] = [];
    const unsubscribe = useWorkoutStore.subscribe(({ snapshot }) => {
      const exerciseId = snapshot?.phase.type === 'work' && snapshot.phase.exercise.id;
      if (exerciseId && exerciseId !== playedIds.at(-1)) playedIds.push(exerciseId);
    });
    await startCustomWorkout(context, WORKOUT.id);
    advanceWorkoutSeconds(context, durationSec + 4, 4000);
    unsubscribe();

    expect(playedIds).toEqual(Array(10).fill(exerciseIds).flat());
    expect(context.database.select().from(sessions).all()).toMatchObject([
      { kind: 'custom', customWorkoutId: WORKOUT.id, activeSec: durationSec, exerciseCount: 500 },
    ]);
  });
});

describe('favourites', () => {
  it('removes a favourite that was marked twice', async () => {
    const context = await createProContext();
    setFavourite(context, 'push_up', true);
    setFavourite(context, 'push_up', true);
    setFavourite(context, 'push_up', false);
    expect(getFavouriteIds(context.database).size).toBe(0);
  });
});

describe('default timing', () => {
  it('applies to a generated workout', async () => {
    const context = await createProContext();
    setDefaultTiming(context, TIMING);
    await startGeneratedWorkout(context, 'infinite');
    expect(collectWorkSec(context, 300)).toEqual([TIMING.workSec]);
  });

  it("returns to each level's default on reset", async () => {
    const context = await createProContext();
    setDefaultTiming(context, TIMING);
    setDefaultTiming(context, null);
    expect(getTiming(getProfile(context.database), 'advanced')).toEqual({
      workSec: 45,
      restSec: 15,
    });
  });

  it('rejects a work time outside the range', async () => {
    const context = await createProContext();
    expect(() => setDefaultTiming(context, { workSec: 200, restSec: 0 })).toThrow('180');
  });
});

describe('a lapse', () => {
  it('reverts the timing to the default', async () => {
    const context = await createProContext();
    setDefaultTiming(context, TIMING);
    await setSubscribed(context, false);
    expect(getTiming(getProfile(context.database), 'beginner')).toEqual({
      workSec: 30,
      restSec: 15,
    });
  });

  it('loses nothing by the renewal', async () => {
    const context = await createProContext();
    saveCustomWorkout(context, WORKOUT);
    setFavourite(context, 'push_up', true);
    setDefaultTiming(context, TIMING);
    await setSubscribed(context, false);
    await setSubscribed(context, true);
    expect(findCustomWorkout(context.database, WORKOUT.id)).toEqual(WORKOUT);
    expect(getFavouriteIds(context.database)).toEqual(new Set(['push_up']));
    expect(getTiming(getProfile(context.database), 'beginner')).toEqual(TIMING);
  });
});
