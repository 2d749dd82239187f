import { getEndMs } from './timing';
import type { Cue, VoiceSettings } from './types';

/** Silence after each cue, which absorbs the tick interval and the playback latency. */
const CUE_GAP_MS = 150;

/** Holds non-overlapping cues between `fromMs` and `untilMs`. The cue that is added first wins. */
export class CueTimeline {
  private readonly cues: Cue[] = [];

  constructor(
    readonly fromMs: number,
    readonly untilMs: number,
    private readonly voiceSettings: VoiceSettings,
  ) {}

  /** Returns the time that `keys` take in a row, including the gap after each. */
  measureKeys(keys: readonly string[]): number {
    return keys.reduce(
      (sum, key) => sum + this.voiceSettings.getCueDurationMs(key) + CUE_GAP_MS,
      0,
    );
  }

  /** Adds all `keys` in a row from `startMs`, or none. Returns the last added cue, or `null`. */
  addAt(keys: readonly string[], startMs: number): Cue | null {
    if (!this.isFree(startMs, startMs + this.measureKeys(keys))) return null;
    const cues = createCueSequence(keys, startMs, this.voiceSettings);
    this.cues.push(...cues);
    return cues[cues.length - 1];
  }

  /** Like `addAt`, in the first sufficient gap from `earliestMs`. */
  addInFirstGap(keys: readonly string[], earliestMs: number): Cue | null {
    const lengthMs = this.measureKeys(keys);
    const startMs = [this.fromMs, ...this.listCues().map(getReleaseMs)]
      .map(gapStartMs => Math.max(gapStartMs, earliestMs))
      .find(candidateMs => this.isFree(candidateMs, candidateMs + lengthMs));
    return startMs === undefined ? null : this.addAt(keys, startMs);
  }

  listCues(): Cue[] {
    return [...this.cues].sort((first, second) => first.startMs - second.startMs);
  }

  private isFree(startMs: number, endMs: number): boolean {
    return (
      startMs >= this.fromMs &&
      endMs <= this.untilMs &&
      this.cues.every(cue => endMs <= cue.startMs || startMs >= getReleaseMs(cue))
    );
  }
}

/** Returns the earliest start of a cue that follows `cue`. */
export function getReleaseMs(cue: Cue): number {
  return getEndMs(cue) + CUE_GAP_MS;
}

export function createCueSequence(
  keys: readonly string[],
  startMs: number,
  { getCueDurationMs }: VoiceSettings,
): Cue[] {
  const cues: Cue[] = [];
  for (const key of keys) {
    const previous = cues.at(-1);
    const cueStartMs = previous ? getReleaseMs(previous) : startMs;
    cues.push({ key, startMs: cueStartMs, durationMs: getCueDurationMs(key) });
  }
  return cues;
}
