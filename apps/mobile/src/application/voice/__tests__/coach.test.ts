import { EXERCISES } from '@/catalog';
import { advanceWorkout, createWorkout } from '@/domain/workout/engine';
import { getClipDurationMs } from '@/services/voice/clipDurations';
import { PLATFORMS, getHeardLabels, phone, resetPhone } from '../../../../testing/simulatedPhone';
import { advanceTime, startCoach } from './coachHarness';

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone('android');
});
afterEach(() => jest.clearAllTimers());

async function playKeys(settings: Parameters<typeof startCoach>[0], ...keys: string[]) {
  startCoach(settings).enqueueKeys(...keys);
  await advanceTime(8000);
  return getHeardLabels();
}

describe('choice of source', () => {
  it.each(['Lena', "$& $' $1", '{{name}}', '<b>結衣</b>'])(
    'speaks the name %s as plain text',
    async firstName => {
      expect(await playKeys({ firstName }, 'shoutout_1')).toEqual([`Great work, ${firstName}!`]);
    },
  );

  it.each([
    { firstName: 'Lena', voiceId: null },
    { firstName: null, voiceId: 'en-voice' },
  ])('plays the nameless shoutout with %j', async settings => {
    expect(await playKeys(settings, 'shoutout_1')).toEqual(['shoutout_1']);
  });

  it('plays the nameless shoutout when synthesis fails', async () => {
    phone.speechBehavior = 'fails';
    expect(await playKeys({ firstName: 'Lena' }, 'shoutout_1')).toEqual(['shoutout_1']);
  });

  it.each(['missingKeys', 'brokenKeys'] as const)('synthesises a clip in %s', async keySet => {
    phone[keySet].add('name_side_plank');
    expect(await playKeys({}, 'name_side_plank', 'next_up')).toEqual(['Side plank', 'next_up']);
  });

  it('continues after a missing clip when no voice is installed', async () => {
    phone.missingKeys.add('next_up');
    expect(await playKeys({ voiceId: null }, 'next_up', 'name_squat')).toEqual(['name_squat']);
  });

  it('plays clips when the chosen device voice is no longer installed', async () => {
    expect(await playKeys({ voiceSource: 'device', voiceId: null }, 'go')).toEqual(['go']);
  });

  it('reports the duration of the bundled clip', () => {
    expect(startCoach().coach.getCueDurationMs('go')).toBe(getClipDurationMs('en', 'go'));
  });

  it('allows more time for a longer name', () => {
    const getDurationMs = (firstName: string) =>
      startCoach({ firstName }).coach.getCueDurationMs('shoutout_1');
    expect(getDurationMs('Maximiliane')).toBeGreaterThan(getDurationMs('Jo'));
  });
});

describe('timing', () => {
  it.each([
    { overrunningKey: 'cue_squat', timedKey: 'count_3' },
    { overrunningKey: 'shoutout_5', timedKey: 'count_3' },
    { overrunningKey: 'name_side_plank', timedKey: 'go' },
  ])(
    'keeps $timedKey on time when $overrunningKey overruns',
    async ({ overrunningKey, timedKey }) => {
      phone.durationOverridesMs[overrunningKey] = 10_000;
      const { enqueueKeys } = startCoach();
      enqueueKeys(overrunningKey);
      await advanceTime(1000);
      const dueMs = performance.now();
      enqueueKeys(timedKey);
      await advanceTime(1000);
      const [overrunningSound, timedSound] = phone.sounds;
      expect(timedSound.startMs - dueMs).toBeLessThan(300);
      expect(overrunningSound.endMs).toBeLessThanOrEqual(timedSound.startMs);
    },
  );

  it('drops a count rather than cut a name or play late', async () => {
    phone.speechDurationMs = 1500;
    const { enqueueKeys } = startCoach({ voiceSource: 'device' });
    for (const key of ['name_side_plank', 'count_3', 'count_2']) {
      enqueueKeys(key);
      await advanceTime(1000);
    }
    expect(getHeardLabels()).toEqual(['Side plank', 'Two']);
  });

  it('drops the stale counts of a late tick', async () => {
    expect(await playKeys({}, 'count_3', 'count_2', 'count_1', 'go')).toEqual(['go']);
  });

  it('is idle only after both closing lines', async () => {
    const { coach, enqueueKeys } = startCoach();
    enqueueKeys('workout_complete', 'shoutout_1');
    while (!coach.isIdle()) await advanceTime(100);
    expect(phone.sounds).toMatchObject([
      { label: 'workout_complete', isComplete: true },
      { label: 'shoutout_1', isComplete: true },
    ]);
  });

  it('ignores a finish event that the previous clip left in the event queue', async () => {
    const { coach, enqueueKeys } = startCoach();
    enqueueKeys('preview');
    await advanceTime(400);
    phone.players.forEach(player => player.emitStatus({ didJustFinish: true }));
    expect(coach.isIdle()).toBe(false);
  });

  it.each(PLATFORMS)('plays every cue of a real workout in full on %s', async platform => {
    resetPhone(platform);
    const { coach } = startCoach({}, elapsedMs => {
      if (update.state.isFinished) return;
      update = advanceWorkout(update.state, elapsedMs);
      scheduledKeys.push(...update.cues.map(cue => cue.key));
      coach.enqueueCues(update.cues);
    });
    let update = createWorkout(
      {
        type: 'generated',
        seed: 1,
        durationSec: 300,
        timing: { workSec: 30, restSec: 15 },
        pool: EXERCISES,
        favouriteIds: new Set(),
      },
      { shoutoutsOn: true, getCueDurationMs: coach.getCueDurationMs },
    );
    const scheduledKeys = update.cues.map(cue => cue.key);
    coach.enqueueCues(update.cues);
    jest.advanceTimersByTime(310_000);

    expect(getHeardLabels()).toEqual(scheduledKeys);
    expect(scheduledKeys).toContain('workout_complete');
    expect(phone.sounds.filter(sound => !sound.isComplete)).toEqual([]);
  });
});
