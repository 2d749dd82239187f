import { createClipPlayer } from '@/services/voice/clipPlayer';
import { createSpeechSynthesizer } from '@/services/voice/speechSynthesizer';
import { createWorkoutRuntime } from '@/services/workout-runtime/workoutRuntime';
import { createCoach, type CoachSettings } from '../coach';

jest.mock('expo', () => jest.requireActual('../../../../testing/simulatedPhone').expo);
jest.mock('expo-audio', () => jest.requireActual('../../../../testing/simulatedPhone').expoAudio);
jest.mock('expo-speech', () => jest.requireActual('../../../../testing/simulatedPhone').expoSpeech);
jest.mock(
  '@/services/voice/clipAssets',
  () => jest.requireActual('../../../../testing/simulatedPhone').clipAssets,
);

export const SETTINGS: CoachSettings = {
  language: 'en',
  voiceSource: 'clips',
  voiceId: 'en-voice',
  firstName: null,
  volume: 1,
  duckingOn: true,
};

const STATUS = {
  isPaused: false,
  title: 'Squat',
  labels: { channelName: 'Workout', pause: 'Pause', resume: 'Resume', skip: 'Skip' },
};

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

export function createServices() {
  return {
    clipPlayer: createClipPlayer(),
    speechSynthesizer: createSpeechSynthesizer(),
    workoutRuntime: createWorkoutRuntime(),
  };
}

/** Connects the real coach, services and runtime the way the workout runner does. */
export function startCoach(
  settings: Partial<CoachSettings> = {},
  onTick?: (elapsedMs: number) => void,
) {
  const services = createServices();
  const runtime = services.workoutRuntime;
  const coach = createCoach(services, { ...SETTINGS, ...settings });
  let lastTickMs = performance.now();

  const pause = jest.fn(() => {
    coach.silence();
    runtime.updateRuntime({ ...STATUS, isPaused: true });
  });
  runtime.startRuntime(STATUS, {
    onTick() {
      const elapsedMs = performance.now() - lastTickMs;
      lastTickMs += elapsedMs;
      coach.advanceClock(elapsedMs);
      onTick?.(elapsedMs);
    },
    onInterruption: pause,
    onCommand: jest.fn(),
  });

  return {
    coach,
    pause,
    enqueueKeys: (...keys: string[]) =>
      coach.enqueueCues(keys.map(key => ({ key, startMs: 0, durationMs: 0 }))),
    resume() {
      lastTickMs = performance.now();
      runtime.updateRuntime(STATUS);
    },
    stop() {
      coach.release();
      runtime.stopRuntime();
    },
  };
}
