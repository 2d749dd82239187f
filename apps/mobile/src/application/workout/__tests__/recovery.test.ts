import { listCheckpoints } from '@/data/local/checkpoints';
import { getSessionTotals, listRecentSessions } from '@/data/local/sessions';
import { useWorkoutStore } from '@/stores/workoutStore';
import { advanceWorkoutSeconds, createTestContext, type TestContext } from '@testing/testContext';
import { launchApp } from '../../launch';
import { startGeneratedWorkout } from '../startWorkout';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 9) });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function playForSeconds(seconds: number) {
  const context = await createTestContext();
  await startGeneratedWorkout(context, 'beginner');
  advanceWorkoutSeconds(context, seconds);
  return context;
}

/** Discards everything in memory, as a kill does, and launches on the same database. */
async function relaunchApp(context: TestContext) {
  useWorkoutStore.setState(useWorkoutStore.getInitialState());
  await launchApp(context, () => {});
}

describe('after a kill', () => {
  it('saves the time up to the last checkpoint, dated on the start day', async () => {
    const context = await playForSeconds(171);
    jest.setSystemTime(new Date(2027, 0, 15, 18));
    await relaunchApp(context);
    expect(listRecentSessions(context.database, 10)).toMatchObject([
      {
        session: {
          activeSec: 170,
          localDate: '2027-01-14',
          endedAt: new Date(2027, 0, 14, 9, 2, 50).getTime(),
        },
      },
    ]);
  });

  it('tells the user', async () => {
    await relaunchApp(await playForSeconds(171));
    expect(useWorkoutStore.getState().outcome).toMatchObject({ type: 'saved', wasRecovered: true });
  });

  it('recovers the session only once', async () => {
    const context = await playForSeconds(171);
    await relaunchApp(context);
    await relaunchApp(context);
    expect(getSessionTotals(context.database).sessionCount).toBe(1);
  });

  it('recovers nothing from the get-ready phase', async () => {
    await relaunchApp(await playForSeconds(8));
    expect(useWorkoutStore.getState().outcome).toBeNull();
  });
});

describe('when the last write of a save fails', () => {
  async function stopWithFailure() {
    const context = await playForSeconds(70);
    const restoreInserts = context.sqlite.failInserts('unlocked_achievements');
    useWorkoutStore.getState().controls?.stop();
    restoreInserts();
    return context;
  }

  it('stores no part of the session', async () => {
    const { database } = await stopWithFailure();
    expect(getSessionTotals(database).sessionCount).toBe(0);
  });

  it('keeps the checkpoint', async () => {
    const { database } = await stopWithFailure();
    expect(listCheckpoints(database)).toMatchObject([{ activeSec: 70 }]);
  });

  it('saves the session at the next launch', async () => {
    const context = await stopWithFailure();
    await relaunchApp(context);
    expect(getSessionTotals(context.database).activeSec).toBe(70);
  });
});

describe('when checkpoints cannot be written', () => {
  it('keeps the workout running', async () => {
    const context = await playForSeconds(5);
    context.sqlite.failInserts('checkpoints');
    advanceWorkoutSeconds(context, 20);
    expect(useWorkoutStore.getState().snapshot?.activeMs).toBe(25_000);
  });
});
