import type { Exercise, Pattern } from '../exercise';
import type { GeneratorState } from '../generator/generator';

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

/** The lengths of an exercise's phases. Each side of a sided exercise lasts `workMs`. */
export type ExerciseTiming = { workMs: number; switchMs: number };

export type GeneratedSource = {
  type: 'generated';
  durationMs: number | null;
  timing: Timing;
  generator: GeneratorState;
};

/** Where the exercises come from: a generator, or the steps of a custom workout. */
export type ExerciseSource = GeneratedSource | CustomPlan;

/** The position in the workout, without the voice. */
export type WorkoutProgress = {
  source: ExerciseSource;
  /** `null` for an infinite workout. A skip shortens a custom workout. */
  totalMs: number | null;
  /** Keeps its identity until the phase ends or its exercise is swapped. */
  phase: Phase;
  /** Timing of the latest exercise whose work began. */
  exerciseTiming: ExerciseTiming;
  /** The first exercise whose work has not begun; `null` during the last one. */
  nextExercise: Exercise | null;
  /** Exercises whose work began. Both sides count once. */
  exerciseCount: number;
  /** The distinct patterns of those exercises, in order of first use. */
  patterns: readonly Pattern[];
  /** The 1-based round of `phase.exercise` in a custom workout, otherwise `null`. */
  round: number | null;
};

/** Records when the name of the workout's exercise with this 0-based index is complete. */
export type Announcement = { exerciseIndex: number; endMs: number };

export type WorkoutState = WorkoutProgress & {
  seed: number;
  voiceSettings: VoiceSettings;
  activeMs: number;
  isFinished: boolean;
  /** The cues of the current phase that are not yet due, in order. */
  pendingCues: readonly Cue[];
  /** Spoken or scheduled names of the current and the next exercise. */
  announcements: readonly Announcement[];
  /** Shoutouts that have become due. */
  shoutoutCount: number;
};

/** The new state, and the cues that became due, in order. */
export type WorkoutUpdate = { state: WorkoutState; cues: readonly Cue[] };
