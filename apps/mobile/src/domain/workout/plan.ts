import type { Exercise, Level } from '../exercise';
import { selectPool, type Preference } from '../preferences';
import { DEFAULT_TIMING, QUICK_START_SEC, SEC_PER_MINUTE } from './timing';
import type { GeneratedPlan, WorkoutKind } from './types';

export type GeneratedKind = Exclude<WorkoutKind, 'custom'>;

export type GeneratedPlanOptions = {
  kind: GeneratedKind;
  /** Ignored by the quick and infinite kinds. */
  minutes: number;
  seed: number;
  profileLevel: Level;
  /** `null` selects the level's default. */
  timingOverride: { workSec: number | null; restSec: number | null };
  exercises: readonly Exercise[];
  preferences: readonly Preference[];
  excludedIds: ReadonlySet<string>;
  favouriteIds: ReadonlySet<string>;
};

export function getWorkoutLevel(kind: GeneratedKind, profileLevel: Level): Level {
  return kind === 'beginner' || kind === 'advanced' ? kind : profileLevel;
}

export function createGeneratedPlan(options: GeneratedPlanOptions): GeneratedPlan {
  const { kind, timingOverride, preferences, excludedIds } = options;
  const level = getWorkoutLevel(kind, options.profileLevel);
  return {
    type: 'generated',
    seed: options.seed,
    durationSec: getDurationSec(kind, options.minutes),
    timing: {
      workSec: timingOverride.workSec ?? DEFAULT_TIMING[level].workSec,
      restSec: timingOverride.restSec ?? DEFAULT_TIMING[level].restSec,
    },
    pool: selectPool(options.exercises, { level, preferences, excludedIds }),
    favouriteIds: options.favouriteIds,
  };
}

function getDurationSec(kind: GeneratedKind, minutes: number): number | null {
  if (kind === 'infinite') return null;
  return kind === 'quick' ? QUICK_START_SEC : minutes * SEC_PER_MINUTE;
}
