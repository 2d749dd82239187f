import {
  PLATFORMS,
  nativeModule,
  phone,
  resetPhone,
  startCall,
  type Platform,
} from '../../../../testing/simulatedPhone';
import { createWorkoutRuntime } from '../workoutRuntime';

jest.mock('expo', () => jest.requireActual('../../../../testing/simulatedPhone').expo);
jest.mock('expo-audio', () => jest.requireActual('../../../../testing/simulatedPhone').expoAudio);

const STATUS = {
  isPaused: false,
  title: 'Squat',
  labels: { channelName: 'Workout', pause: 'Pause', resume: 'Resume', skip: 'Skip' },
};

function startRuntime(platform: Platform, phoneState: Partial<typeof phone> = {}) {
  resetPhone(platform);
  Object.assign(phone, phoneState);
  const runtime = createWorkoutRuntime();
  const listener = { onTick: jest.fn(), onInterruption: jest.fn(), onCommand: jest.fn() };
  runtime.startRuntime(STATUS, listener);
  return { runtime, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

describe.each(PLATFORMS)('on %s', platform => {
  it('ticks ten times a second, also after a status update', () => {
    const { runtime, listener } = startRuntime(platform);
    jest.advanceTimersByTime(1000);
    listener.onTick.mockClear();
    runtime.updateRuntime({ ...STATUS, title: 'Rest' });
    jest.advanceTimersByTime(10_000);
    expect(listener.onTick).toHaveBeenCalledTimes(100);
  });

  it('ticks when setInterval never fires', () => {
    jest.spyOn(globalThis, 'setInterval').mockReturnValue(undefined as never);
    const { listener } = startRuntime(platform);
    jest.advanceTimersByTime(10_000);
    expect(listener.onTick).toHaveBeenCalledTimes(100);
  });

  it('neither ticks nor reports an interruption while paused', () => {
    const { runtime, listener } = startRuntime(platform);
    jest.advanceTimersByTime(1000);
    runtime.updateRuntime({ ...STATUS, isPaused: true });
    listener.onTick.mockClear();
    jest.advanceTimersByTime(10_000);
    expect(listener.onTick).not.toHaveBeenCalled();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('reports a call once', () => {
    const { listener } = startRuntime(platform);
    jest.advanceTimersByTime(1000);
    startCall();
    jest.advanceTimersByTime(1000);
    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('does not restart on an update after the stop', () => {
    const { runtime } = startRuntime(platform);
    runtime.stopRuntime();
    runtime.updateRuntime(STATUS);
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('reports no interruption when the silent loop never started', () => {
  const { listener } = startRuntime('ios', { isAutoplayBlocked: true });
  jest.advanceTimersByTime(10_000);
  expect(listener.onTick).toHaveBeenCalled();
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('passes on a notification action while paused', () => {
  const { runtime, listener } = startRuntime('android');
  runtime.updateRuntime({ ...STATUS, isPaused: true });
  nativeModule.emit('onWorkoutCommand', { command: 'resume' });
  expect(listener.onCommand).toHaveBeenCalledWith('resume');
});

it('drops a native tick that was queued before the pause', () => {
  const { runtime, listener } = startRuntime('android');
  runtime.updateRuntime({ ...STATUS, isPaused: true });
  nativeModule.emit('onWorkoutTick');
  expect(listener.onTick).not.toHaveBeenCalled();
});
