import type { Cue } from '@/domain/workout/types';
import type { WorkoutRuntime } from '@/services/workout-runtime/types';
import {
  createCuePlayback,
  type CuePlayback,
  type PlaybackSettings,
  type VoiceServices,
} from './cuePlayback';
import { canInterrupt, getMaxDelayMs, supersedesCue } from './cuePolicy';
import { getCueDurationMs } from './cueSources';

export type CoachServices = VoiceServices & { workoutRuntime: WorkoutRuntime };
export type CoachSettings = PlaybackSettings & { duckingOn: boolean };

export type Coach = {
  getCueDurationMs: (key: string) => number;
  /** Queues the cues that are due now, in order. */
  enqueueCues: (cues: readonly Cue[]) => void;
  /** Call on every tick with the time since the previous one, before `enqueueCues`. */
  advanceClock: (elapsedMs: number) => void;
  /** Stops the current cue, empties the queue and ends ducking. */
  silence: () => void;
  /** Ducking changes immediately, and the volume with the next cue. */
  updateAudio: (audio: Pick<CoachSettings, 'volume' | 'duckingOn'>) => void;
  isIdle: () => boolean;
  release: () => void;
};

type QueuedCue = { key: string; dueMs: number };
type ActiveCue = { key: string; startMs: number; playback: CuePlayback };

/**
 * Lets the music fade before the first syllable. Every cue has the same delay, so the countdown
 * keeps its rhythm.
 */
const LEAD_IN_MS = 200;
/** The runtime opens the audio output at start and on resume. Bluetooth earbuds wake up later. */
const OUTPUT_WAKE_UP_MS = 400;
/** Bridges the pauses between the counts, so that the music does not pump. */
const DUCKING_HOLD_MS = 800;

/** Plays cues one at a time. Its only clock is `advanceClock`: timers stop on a locked phone. */
export function createCoach(services: CoachServices, initialSettings: CoachSettings): Coach {
  let settings = initialSettings;
  let clockMs = 0;
  let queue: QueuedCue[] = [];
  let activeCue: ActiveCue | null = null;
  let outputReadyMs = OUTPUT_WAKE_UP_MS;
  let duckingHoldEndMs = 0;
  let isDucking = false;
  // A skip can queue cues while the runtime is paused, and a paused runtime does not duck.
  let isClockRunning = false;

  const isIdle = (): boolean => activeCue === null && queue.length === 0;

  function syncDucking(): void {
    const isSpeaking = !isIdle() || clockMs < duckingHoldEndMs;
    const shouldDuck = settings.duckingOn && isClockRunning && isSpeaking;
    if (shouldDuck === isDucking) return;
    isDucking = shouldDuck;
    if (shouldDuck) services.workoutRuntime.beginDucking();
    else services.workoutRuntime.endDucking();
  }

  function endActiveCue(): void {
    if (!activeCue) return;
    activeCue.playback.stopPlayback();
    activeCue = null;
    duckingHoldEndMs = clockMs + DUCKING_HOLD_MS;
  }

  function startCue(cue: QueuedCue): void {
    endActiveCue();
    queue = queue.filter(queuedCue => queuedCue !== cue);
    const playback = createCuePlayback(services, settings, cue.key);
    activeCue = { key: cue.key, startMs: clockMs, playback };
    playback.startPlayback(() => {
      endActiveCue();
      playNextCue();
    });
  }

  function playNextCue(): void {
    queue = queue.filter(cue => clockMs - cue.dueMs <= getMaxDelayMs(cue.key));
    const nextCue = queue.find(
      cue => cue.dueMs <= clockMs && (!activeCue || canInterrupt(cue.key, activeCue.key)),
    );
    if (nextCue) startCue(nextCue);
  }

  function silence(): void {
    queue = [];
    endActiveCue();
    outputReadyMs = clockMs + OUTPUT_WAKE_UP_MS;
    duckingHoldEndMs = clockMs;
    isClockRunning = false;
    syncDucking();
  }

  return {
    getCueDurationMs: key => getCueDurationMs(settings, key),
    enqueueCues(cues) {
      for (const { key } of cues) {
        queue = queue.filter(queuedCue => !supersedesCue(key, queuedCue.key));
        queue.push({ key, dueMs: Math.max(clockMs + LEAD_IN_MS, outputReadyMs) });
      }
      syncDucking();
    },
    advanceClock(elapsedMs) {
      clockMs += elapsedMs;
      isClockRunning = true;
      if (activeCue && clockMs >= activeCue.startMs + activeCue.playback.getTimeoutMs()) {
        endActiveCue();
      }
      playNextCue();
      syncDucking();
    },
    silence,
    updateAudio({ volume, duckingOn }) {
      settings = { ...settings, volume, duckingOn };
      syncDucking();
    },
    isIdle,
    release() {
      silence();
      services.clipPlayer.releasePlayer();
    },
  };
}
