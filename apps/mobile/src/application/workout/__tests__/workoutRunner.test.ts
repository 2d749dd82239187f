import { getExercise } from '@/catalog';
import { listRecentSessions } from '@/data/local/sessions';
import type { GeneratedKind } from '@/domain/workout/plan';
import { dismissOutcome, useWorkoutStore } from '@/stores/workoutStore';
import {
  advanceWorkoutSeconds,
  createTestContext,
  type TestContext,
  type TestContextOptions,
} from '@testing/testContext';
import { updateSettings } from '../../profile/profile';
import { startGeneratedWorkout } from '../startWorkout';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 14, 9) }));
afterEach(() => jest.restoreAllMocks());

async function startTestWorkout(kind: GeneratedKind, options?: TestContextOptions) {
  const context = await createTestContext(options);
  await startGeneratedWorkout(context, kind);
  return context;
}

const getSnapshot = () => useWorkoutStore.getState().snapshot;
const getControls = () => useWorkoutStore.getState().controls;
const listSessions = ({ database }: TestContext) =>
  listRecentSessions(database, 10).map(({ session }) => session);

describe('starting a workout', () => {
  it('announces the first exercise', async () => {
    const context = await startTestWorkout('beginner');
    advanceWorkoutSeconds(context, 6);
    expect(context.clipPlayer.getPlayedKeys()).toContain(
      `name_${getSnapshot()?.phase.exercise.id}`,
    );
  });

  it('starts one workout on a double tap', async () => {
    const context = await createTestContext();
    await Promise.all([
      startGeneratedWorkout(context, 'quick'),
      startGeneratedWorkout(context, 'quick'),
    ]);
    expect(context.workoutRuntime.startRuntime).toHaveBeenCalledTimes(1);
  });

  it('does not wait for a speech engine that never answers', async () => {
    const context = await createTestContext();
    context.speechSynthesizer.findVoiceId.mockReturnValue(new Promise(() => {}));
    void startGeneratedWorkout(context, 'quick');
    await jest.advanceTimersByTimeAsync(1000);
    expect(getSnapshot()?.phase.type).toBe('getReady');
  });

  it('applies the preferences of the profile', async () => {
    const context = await startTestWorkout('infinite', {
      profile: { preferences: ['excludeFloor'] },
    });
    advanceWorkoutSeconds(context, 600);
    const namedIds = context.clipPlayer
      .getPlayedKeys()
      .flatMap(key => key.match(/^name_(.+)/)?.[1] ?? []);
    expect(new Set(namedIds.map(id => getExercise(id).posture))).toEqual(new Set(['standing']));
  });

  it("ends the previous workout's closing lines", async () => {
    const context = await startTestWorkout('quick');
    advanceWorkoutSeconds(context, 60);
    dismissOutcome();
    await startGeneratedWorkout(context, 'quick');
    advanceWorkoutSeconds(context, 5);
    expect(getSnapshot()?.activeMs).toBe(5000);
  });
});

describe('the workout clock', () => {
  it('follows runtime ticks while no timer fires', async () => {
    const context = await startTestWorkout('quick');
    jest.clearAllTimers();
    advanceWorkoutSeconds(context, 12);
    expect(getSnapshot()?.phase.type).toBe('work');
  });

  it('credits no time while paused', async () => {
    const context = await startTestWorkout('beginner');
    advanceWorkoutSeconds(context, 20);
    getControls()?.pause();
    advanceWorkoutSeconds(context, 120);
    getControls()?.resume();
    advanceWorkoutSeconds(context, 5);
    expect(getSnapshot()?.activeMs).toBe(25_000);
  });

  it('pauses at the last tick after two minutes without one', async () => {
    const context = await startTestWorkout('beginner');
    advanceWorkoutSeconds(context, 20);
    advanceWorkoutSeconds(context, 120, 120_000);
    expect(getSnapshot()).toMatchObject({ activeMs: 20_000, pauseReason: 'suspension' });
  });

  it('plays no stale cue after a suspension', async () => {
    const context = await startTestWorkout('beginner');
    advanceWorkoutSeconds(context, 15);
    context.clipPlayer.playClip.mockClear();
    advanceWorkoutSeconds(context, 120, 120_000);
    getControls()?.resume();
    advanceWorkoutSeconds(context, 2);
    expect(context.clipPlayer.playClip).not.toHaveBeenCalled();
  });

  it('stays paused after an interruption', async () => {
    const context = await startTestWorkout('beginner');
    context.workoutRuntime.emitInterruption();
    advanceWorkoutSeconds(context, 30);
    expect(getSnapshot()).toMatchObject({ activeMs: 0, pauseReason: 'interruption' });
  });

  it("obeys the notification's Skip action", async () => {
    const context = await startTestWorkout('beginner');
    context.workoutRuntime.emitCommand('skip');
    expect(getSnapshot()?.phase.type).toBe('work');
  });

  it('plays a haptic at a phase change', async () => {
    const context = await startTestWorkout('beginner');
    advanceWorkoutSeconds(context, 11);
    expect(context.haptics.playPhaseChange).toHaveBeenCalledTimes(1);
  });
});

describe('the coach in a workout', () => {
  it('applies a new volume to the next cue', async () => {
    const context = await startTestWorkout('beginner');
    updateSettings(context, { voiceVolume: 0.4 });
    advanceWorkoutSeconds(context, 1);
    expect(context.clipPlayer.requests[0].volume).toBe(0.4);
  });

  it('restores the music on pause', async () => {
    const context = await startTestWorkout('beginner');
    getControls()?.pause();
    expect(context.workoutRuntime.state.isDucking).toBe(false);
  });

  it('leaves the music alone when the user skips during a pause', async () => {
    const context = await startTestWorkout('beginner');
    getControls()?.pause();
    getControls()?.skip();
    expect(context.workoutRuntime.state.isDucking).toBe(false);
  });

  it('names the exercise on resume after a skip during the pause', async () => {
    const context = await startTestWorkout('beginner');
    getControls()?.pause();
    getControls()?.skip();
    getControls()?.resume();
    advanceWorkoutSeconds(context, 5);
    expect(context.clipPlayer.getPlayedKeys()).toContain(
      `name_${getSnapshot()?.phase.exercise.id}`,
    );
  });

  it('announces a swapped exercise', async () => {
    const context = await startTestWorkout('beginner');
    getControls()?.swapNextExercise();
    advanceWorkoutSeconds(context, 5);
    expect(context.clipPlayer.getPlayedKeys()).toContain(`name_${getSnapshot()?.nextExercise?.id}`);
  });

  it('speaks the name in the finishing shoutout', async () => {
    const context = await startTestWorkout('quick', { installedVoices: ['en'] });
    advanceWorkoutSeconds(context, 65);
    expect(context.speechSynthesizer.getSpokenTexts()).toEqual([expect.stringContaining('Lena')]);
  });
});

describe('ending a workout', () => {
  it('saves a finished quick start with exactly 60 seconds', async () => {
    const context = await startTestWorkout('quick');
    advanceWorkoutSeconds(context, 65, 170);
    expect(listSessions(context)).toMatchObject([
      { kind: 'quick', activeSec: 60, exerciseCount: 2 },
    ]);
  });

  it('saves nothing when stopped before the first exercise', async () => {
    const context = await startTestWorkout('quick');
    advanceWorkoutSeconds(context, 9);
    getControls()?.stop();
    expect(listSessions(context)).toEqual([]);
  });

  it('dates a session that crosses midnight on its start day', async () => {
    jest.setSystemTime(new Date(2027, 0, 14, 23, 59, 30));
    const context = await startTestWorkout('quick');
    advanceWorkoutSeconds(context, 60);
    expect(listSessions(context)[0].localDate).toBe('2027-01-14');
  });

  const endings: Record<string, (context: TestContext) => void> = {
    finish: context => advanceWorkoutSeconds(context, 50),
    stop: () => getControls()?.stop(),
    error: context => {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      context.haptics.playPhaseChange.mockImplementation(() => {
        throw new Error('Simulated failure');
      });
      advanceWorkoutSeconds(context, 20);
    },
  };

  describe.each(Object.keys(endings))('by %s', ending => {
    async function endWorkout() {
      const context = await startTestWorkout('quick');
      advanceWorkoutSeconds(context, 20);
      endings[ending](context);
      return context;
    }

    it('releases the runtime and the audio focus', async () => {
      expect((await endWorkout()).workoutRuntime.state).toEqual({ status: null, isDucking: false });
    });

    it('lets the screen sleep', async () => {
      expect((await endWorkout()).screenLock.allowSleep).toHaveBeenCalledTimes(1);
    });

    it('saves one session', async () => {
      expect(listSessions(await endWorkout())).toHaveLength(1);
    });
  });
});
