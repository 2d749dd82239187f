/**
 * Stands in for expo-audio, expo-speech and the Kotlin module under Jest's fake timers, and records
 * what a listener would hear. It follows their source code and has not been compared with a phone.
 */
import type { Language } from '@/i18n/languages';
import { getClipDurationMs } from '@/services/voice/clipDurations';

export type Platform = 'ios' | 'android';
export const PLATFORMS: Platform[] = ['ios', 'android'];

type Sound = { label: string; volume: number; startMs: number; endMs?: number; isComplete?: true };
type ClipAsset = { language: Language; key: string };

const TICK_INTERVAL_MS = 100;
const LOAD_LATENCY_MS = 30;
const UNBUILT_CLIP_DURATION_MS = 600;

function createState(platform: Platform) {
  return {
    platform,
    sounds: [] as Sound[],
    players: new Set<SimulatedPlayer>(),
    audioMode: {} as Record<string, unknown>,
    isSessionActive: false,
    hasAudioFocus: false,
    isServiceRunning: false,
    /** When the silent loop or track last started, or `null` while it is stopped. */
    outputOpenedMs: null as number | null,
    duckCount: 0,
    missingKeys: new Set<string>(),
    brokenKeys: new Set<string>(),
    durationOverridesMs: {} as Record<string, number>,
    speechBehavior: 'completes' as 'completes' | 'fails' | 'neverCompletes',
    speechDurationMs: 900,
    isAutoplayBlocked: false,
  };
}

export const phone = createState('ios');

export function resetPhone(platform: Platform) {
  Object.assign(phone, createState(platform));
  nativeModule.listeners.clear();
}

export const getHeardLabels = () => phone.sounds.map(sound => sound.label);
export const isSoundPlaying = () => phone.sounds.some(sound => sound.endMs === undefined);
export const isMusicDucked = () =>
  phone.hasAudioFocus ||
  (phone.isSessionActive && phone.audioMode.interruptionMode === 'duckOthers');

/** Starts a sound that ends by itself. Returns the function that cuts it off. */
function startSound(label: string, volume: number, durationMs: number, onComplete: () => void) {
  const sound: Sound = { label, volume, startMs: performance.now() };
  phone.sounds.push(sound);
  const timeout = setTimeout(() => {
    Object.assign(sound, { endMs: performance.now(), isComplete: true });
    onComplete();
  }, durationMs);
  return () => {
    clearTimeout(timeout);
    sound.endMs ??= performance.now();
  };
}

class Emitter {
  listeners = new Set<{ name: string; listener: (event: never) => void }>();

  addListener(name: string, listener: (event: never) => void) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name: string, event?: object) {
    for (const entry of [...this.listeners]) {
      if (entry.name === name) entry.listener(event as never);
    }
  }
}

class SimulatedPlayer extends Emitter {
  volume = 1;
  loop = false;
  paused = true;
  currentTime = 0;
  private timeout?: ReturnType<typeof setTimeout>;
  private stopSound?: () => void;

  constructor(public source: ClipAsset | number | null) {
    super();
    phone.players.add(this);
  }

  emitStatus(status: object = {}) {
    this.emit('playbackStatusUpdate', { playing: !this.paused, error: null, ...status });
  }

  play() {
    if (!phone.players.has(this)) throw new Error('The shared object was already released');
    if (this.source === null) return;
    if (phone.isAutoplayBlocked) return this.emitStatus({ error: 'NotAllowedError' });
    this.paused = false;
    phone.isSessionActive = true;
    if (this.loop) phone.outputOpenedMs = performance.now();
    this.timeout = setTimeout(() => this.startOutput(), LOAD_LATENCY_MS);
  }

  private startOutput() {
    if (this.loop) {
      this.timeout = setTimeout(() => this.startOutput(), TICK_INTERVAL_MS);
      return this.emitStatus();
    }
    const { language, key } = this.source as ClipAsset;
    if (phone.brokenKeys.has(key)) return this.emitStatus({ error: 'Source error' });
    const durationMs =
      phone.durationOverridesMs[key] ??
      getClipDurationMs(language, key) ??
      UNBUILT_CLIP_DURATION_MS;
    this.stopSound = startSound(key, this.volume, durationMs, () => {
      this.currentTime = durationMs / 1000;
      this.paused = true;
      this.emitStatus({ didJustFinish: true });
    });
  }

  pause() {
    this.paused = true;
    clearTimeout(this.timeout);
    this.stopSound?.();
    if (this.loop) phone.outputOpenedMs = null;
  }

  replace(source: ClipAsset | null) {
    this.pause();
    this.source = source;
    this.currentTime = 0;
  }

  release() {
    this.pause();
    phone.players.delete(this);
    if (phone.players.size === 0) phone.isSessionActive = false;
  }
}

export const expoAudio = {
  createAudioPlayer: (source: number | null) => new SimulatedPlayer(source),
  /** Replaces the whole mode, as the native record does. */
  async setAudioModeAsync(mode: Record<string, unknown>) {
    if (mode.interruptionMode === 'duckOthers') phone.duckCount++;
    phone.audioMode = mode;
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    phone.isSessionActive = isActive;
  },
};

export const clipAssets = {
  getClipAsset: (language: Language, key: string) =>
    phone.missingKeys.has(key) ? undefined : { language, key },
};

let stopUtterance: (() => void) | undefined;

export const expoSpeech = {
  speak(text: string, options: { volume: number; onDone: () => void; onError: () => void }) {
    if (phone.speechBehavior === 'fails') return void setTimeout(options.onError, LOAD_LATENCY_MS);
    stopUtterance = startSound(text, options.volume, phone.speechDurationMs, () => {
      if (phone.speechBehavior === 'completes') options.onDone();
    });
  },
  stop: async () => stopUtterance?.(),
};

class SimulatedNativeModule extends Emitter {
  private timeout?: ReturnType<typeof setTimeout>;

  private scheduleTick() {
    this.timeout = setTimeout(() => {
      this.scheduleTick();
      this.emit('onWorkoutTick');
    }, TICK_INTERVAL_MS);
  }

  startRuntime(status: { isPaused: boolean }) {
    phone.isServiceRunning = true;
    this.updateRuntime(status);
  }

  updateRuntime({ isPaused }: { isPaused: boolean }) {
    if (isPaused) {
      clearTimeout(this.timeout);
      phone.outputOpenedMs = null;
      this.endDucking();
    } else if (phone.isServiceRunning && phone.outputOpenedMs === null) {
      phone.outputOpenedMs = performance.now();
      this.scheduleTick();
    }
  }

  stopRuntime() {
    this.updateRuntime({ isPaused: true });
    phone.isServiceRunning = false;
  }

  beginDucking() {
    if (phone.outputOpenedMs === null) return;
    phone.hasAudioFocus = true;
    phone.duckCount++;
  }

  endDucking() {
    phone.hasAudioFocus = false;
  }
}

export const nativeModule = new SimulatedNativeModule();

export const expo = {
  requireOptionalNativeModule: () => (phone.platform === 'android' ? nativeModule : null),
};

/** Starts a call. Returns the function that ends it, at which iOS resumes the paused players. */
export function startCall() {
  if (phone.platform === 'android') {
    nativeModule.emit('onWorkoutInterruption');
    return () => undefined;
  }
  const interruptedPlayers = [...phone.players].filter(player => !player.paused);
  interruptedPlayers.forEach(player => player.pause());
  return () =>
    interruptedPlayers.filter(player => phone.players.has(player)).forEach(player => player.play());
}
