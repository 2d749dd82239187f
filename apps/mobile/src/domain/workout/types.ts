import type { Exercise } from '../exercise';

export const WORKOUT_KINDS = ['quick', 'beginner', 'advanced', 'infinite', 'custom'] as const;
export type WorkoutKind = (typeof WORKOUT_KINDS)[number];

export type Timing = { workSec: number; restSec: number };

export type GeneratedPlan = {
  type: 'generated';
  seed: number;
  /** `null` runs until the user stops. 60 has the quick start's shape and ignores `timing`. */
  durationSec: number | null;
  timing: Timing;
  /** The exercises that the level, preferences and exclusions allow. */
  pool: readonly Exercise[];
  favouriteIds: ReadonlySet<string>;
};

export type CustomPlan = {
  type: 'custom';
  seed: number;
  steps: readonly (Timing & { exercise: Exercise })[];
  rounds: number;
};

export type WorkoutPlan = GeneratedPlan | CustomPlan;

export type VoiceSettings = {
  shoutoutsOn: boolean;
  /** Expected speaking time of the clip or synthesised line with this key. */
  getCueDurationMs: (key: string) => number;
};

export type Side = 'left' | 'right';

export type Phase = {
  type: 'getReady' | 'work' | 'switchSides' | 'rest';
  /** Active time at which the phase starts. */
  startMs: number;
  durationMs: number;
  /** The exercise being performed or, outside work phases, being prepared. */
  exercise: Exercise;
  /** The side being performed or prepared, for a sided exercise. */
  side?: Side;
};

export type Cue = {
  /** A key of voice.json, `name_<exercise id>` or `cue_<exercise id>`. */
  key: string;
  /** Active time at which the cue starts. */
  startMs: number;
  durationMs: number;
};
