import { createAudioPlayer } from 'expo-audio';
import { applyBaseAudioMode, applyDuckingAudioMode } from './audioSession';
import type { RuntimeListener, RuntimeStatus, WorkoutRuntime } from './types';

const TICK_INTERVAL_MS = 100;
/** One paused reading can be the loop wrapping around. */
const PAUSED_TICKS_PER_INTERRUPTION = 2;

/**
 * Plays silence, which keeps the process and a Bluetooth link awake, and ticks until the returned
 * function is called. expo-audio has no interruption event, but a call or removed headphones
 * pause the loop.
 */
function startSilentLoop(listener: RuntimeListener): () => void {
  const player = createAudioPlayer(require('../../../assets/voice/silence.mp3') as number, {
    updateInterval: TICK_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let hasPlayed = false;
  let pausedTickCount = 0;
  let hasIntervalFired = false;

  function emitTick(): void {
    pausedTickCount = hasPlayed && player.paused ? pausedTickCount + 1 : 0;
    if (pausedTickCount === PAUSED_TICKS_PER_INTERRUPTION) listener.onInterruption();
    else listener.onTick();
  }

  const interval = setInterval(() => {
    hasIntervalFired = true;
    emitTick();
  }, TICK_INTERVAL_MS);
  // Android stops timers in the background, where only status events arrive.
  const subscription = player.addListener('playbackStatusUpdate', status => {
    hasPlayed ||= status.playing;
    if (hasIntervalFired) hasIntervalFired = false;
    else emitTick();
  });
  player.loop = true;
  player.play();

  return () => {
    clearInterval(interval);
    subscription.remove();
    // A released player cannot resume by itself after a call, as a paused one does on iOS.
    player.release();
  };
}

/** The runtime of iOS and Expo Go. It has no lock-screen controls, so it emits no commands. */
export function createSilentLoopRuntime(): WorkoutRuntime {
  let listener: RuntimeListener | null = null;
  let stopLoop: (() => void) | null = null;
  let isDucking = false;

  function stopTicks(): void {
    stopLoop?.();
    stopLoop = null;
    endDucking();
  }

  function updateRuntime({ isPaused }: RuntimeStatus): void {
    if (isPaused) stopTicks();
    else if (listener) stopLoop ??= startSilentLoop(listener);
  }

  function endDucking(): void {
    if (!isDucking) return;
    isDucking = false;
    void applyBaseAudioMode();
  }

  return {
    startRuntime(status, newListener) {
      stopTicks();
      listener = newListener;
      updateRuntime(status);
    },
    updateRuntime,
    stopRuntime() {
      stopTicks();
      listener = null;
    },
    beginDucking() {
      if (isDucking || !stopLoop) return;
      isDucking = true;
      void applyDuckingAudioMode();
    },
    endDucking,
  };
}
