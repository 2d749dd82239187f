import {
  PLATFORMS,
  getHeardLabels,
  isMusicDucked,
  isSoundPlaying,
  phone,
  resetPhone,
  startCall,
} from '../../../../testing/simulatedPhone';
import { advanceTime, createServices, startCoach } from './coachHarness';

const BLUETOOTH_WAKE_UP_MS = 400;

describe.each(PLATFORMS)('the coach on %s', platform => {
  beforeEach(() => {
    jest.useFakeTimers();
    resetPhone(platform);
  });
  afterEach(() => jest.clearAllTimers());

  async function startSpeaking() {
    const session = startCoach();
    session.enqueueKeys('preview');
    await advanceTime(700);
    expect([isSoundPlaying(), isMusicDucked()]).toEqual([true, true]);
    return session;
  }

  it('requests no audio focus before Play', async () => {
    createServices();
    await advanceTime(1000);
    expect(phone).toMatchObject({ isSessionActive: false, hasAudioFocus: false, duckCount: 0 });
    expect(phone.audioMode.interruptionMode).toBe('mixWithOthers');
  });

  it('plays in the background and with the silent switch on, also while ducking', async () => {
    await startSpeaking();
    expect(phone.audioMode).toMatchObject({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  it('restores the music after a clip ends', async () => {
    await startSpeaking();
    await advanceTime(3000);
    expect(isMusicDucked()).toBe(false);
  });

  it('restores the music after a clip fails', async () => {
    phone.brokenKeys.add('go');
    startCoach({ voiceId: null }).enqueueKeys('go');
    await advanceTime(1500);
    expect([phone.duckCount, isMusicDucked()]).toEqual([1, false]);
  });

  it.each(['skip', 'pause', 'stop'] as const)('restores the music at once on %s', async action => {
    const { coach, pause, stop } = await startSpeaking();
    ({ skip: coach.silence, pause, stop })[action]();
    await advanceTime(0);
    expect([isSoundPlaying(), isMusicDucked()]).toEqual([false, false]);
  });

  it('releases the players, the session and the service on stop', async () => {
    (await startSpeaking()).stop();
    await advanceTime(0);
    expect(phone).toMatchObject({ isSessionActive: false, isServiceRunning: false });
    expect([phone.players.size, jest.getTimerCount()]).toEqual([0, 0]);
  });

  it.each([
    { keys: ['next_up', 'name_squat', 'cue_squat'], intervalMs: 1200 },
    { keys: ['count_3', 'count_2', 'count_1', 'go'], intervalMs: 1000 },
  ])('ducks once for $keys', async ({ keys, intervalMs }) => {
    const { enqueueKeys } = startCoach();
    for (const key of keys) {
      enqueueKeys(key);
      await advanceTime(intervalMs);
    }
    await advanceTime(4000);
    expect(getHeardLabels()).toEqual(keys);
    expect([phone.duckCount, isMusicDucked()]).toEqual([1, false]);
  });

  it('continues and ends ducking when speech never reports completion', async () => {
    phone.speechBehavior = 'neverCompletes';
    startCoach({ voiceSource: 'device' }).enqueueKeys('next_up', 'name_squat');
    await advanceTime(6000);
    expect(getHeardLabels()).toEqual(['Next up', 'Squat']);
    expect(isMusicDucked()).toBe(false);
  });

  it('lets a long name finish and drops the halfway cue', async () => {
    phone.speechDurationMs = 2300;
    const { enqueueKeys } = startCoach({ voiceSource: 'device' });
    await advanceTime(1000);
    enqueueKeys('name_side_plank');
    await advanceTime(100);
    enqueueKeys('halfway');
    await advanceTime(6000);
    expect(phone.sounds).toMatchObject([{ label: 'Side plank', isComplete: true }]);
  });

  it('stops the halfway cue for a name', async () => {
    const { enqueueKeys } = startCoach();
    enqueueKeys('halfway');
    await advanceTime(500);
    enqueueKeys('name_squat');
    await advanceTime(3000);
    const [halfway, name] = phone.sounds;
    expect([halfway.isComplete, name.isComplete]).toEqual([undefined, true]);
    expect(halfway.endMs).toBeLessThanOrEqual(name.startMs);
  });

  it('speaks only after Bluetooth earbuds have woken up, at start and on resume', async () => {
    const { enqueueKeys, pause, resume } = startCoach();
    for (const index of [0, 1]) {
      enqueueKeys('go');
      await advanceTime(2000);
      const openDurationMs = phone.sounds[index].startMs - (phone.outputOpenedMs ?? Infinity);
      expect(openDurationMs).toBeGreaterThanOrEqual(BLUETOOTH_WAKE_UP_MS);
      pause();
      await advanceTime(60_000);
      resume();
    }
  });

  it('applies a changed volume to clips and to synthesis', async () => {
    const { coach, enqueueKeys } = startCoach({ firstName: 'Lena' });
    coach.updateAudio({ volume: 0.4, duckingOn: true });
    enqueueKeys('workout_complete', 'shoutout_1');
    await advanceTime(4000);
    expect(phone.sounds).toMatchObject([
      { label: 'workout_complete', volume: 0.4 },
      { label: 'Great work, Lena!', volume: 0.4 },
    ]);
  });

  it('restores the music during a cue when ducking is switched off', async () => {
    (await startSpeaking()).coach.updateAudio({ volume: 1, duckingOn: false });
    await advanceTime(0);
    expect([isSoundPlaying(), isMusicDucked()]).toEqual([true, false]);
  });

  it('ducks for a cue that was queued while paused', async () => {
    const { enqueueKeys, pause, resume } = startCoach();
    pause();
    enqueueKeys('rest');
    await advanceTime(5000);
    resume();
    await advanceTime(500);
    expect([isSoundPlaying(), isMusicDucked()]).toEqual([true, true]);
  });

  it('pauses for a call and plays nothing when the call ends', async () => {
    const { pause } = await startSpeaking();
    const endCall = startCall();
    await advanceTime(30_000);
    endCall();
    await advanceTime(3000);
    expect(pause).toHaveBeenCalledTimes(1);
    expect(getHeardLabels()).toEqual(['preview']);
    expect([isMusicDucked(), phone.outputOpenedMs]).toEqual([false, null]);
  });
});
