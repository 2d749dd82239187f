/** Decides when the voice names an exercise. */
import type { Exercise } from '../exercise';
import type { CueTimeline } from './cueTimeline';
import { getNextWorkStartMs, isLastWorkOfExercise, isPreparing } from './phases';
import { getNextShoutoutMs } from './shoutouts';
import { MS_PER_SEC } from './timing';
import type { Cue, WorkoutState } from './types';

export const COUNTDOWN_SEC = 3;
const COUNTDOWN_MS = COUNTDOWN_SEC * MS_PER_SEC;

export type NameCue = { exercise: Exercise; exerciseIndex: number; cue: Cue };

export function getFormCueKey(exercise: Exercise): string {
  return `cue_${exercise.id}`;
}

/** Names the exercise in progress if a skip or a late swap left it unnamed. */
export function addCurrentName(timeline: CueTimeline, state: WorkoutState): NameCue | null {
  const { exercise } = state.phase;
  const exerciseIndex = state.exerciseCount - 1;
  if (isPreparing(state.phase) || isNamed(state, exerciseIndex)) return null;
  const cue = timeline.addInFirstGap([getNameKey(exercise)], timeline.fromMs);
  return cue && { exercise, exerciseIndex, cue };
}

/** Adds "Next up" and the name from `earliestMs`, or only the name if both do not fit. */
export function addNextName(
  timeline: CueTimeline,
  { nextExercise: exercise, exerciseCount }: WorkoutState,
  earliestMs: number,
): NameCue | null {
  if (exercise === null) return null;
  const cue =
    timeline.addInFirstGap(getNextUpKeys(exercise), earliestMs) ??
    timeline.addInFirstGap([getNameKey(exercise)], earliestMs);
  return cue && { exercise, exerciseIndex: exerciseCount, cue };
}

/** Returns when the phase that is starting announces the next exercise, or `null` if it does not. */
export function getAnnouncementMs(timeline: CueTimeline, state: WorkoutState): number | null {
  const { phase, nextExercise } = state;
  if (nextExercise === null) return null;
  const nextUpMs = timeline.measureKeys(getNextUpKeys(nextExercise));
  const minRestMs = timeline.measureKeys(['rest']) + nextUpMs + COUNTDOWN_MS;

  if (isPreparing(phase)) {
    const isNeeded = phase.durationMs >= minRestMs || !isNamed(state, state.exerciseCount);
    return isNeeded ? timeline.fromMs : null;
  }

  const restMs = getNextWorkStartMs(state) - timeline.untilMs;
  if (!isLastWorkOfExercise(phase) || restMs >= minRestMs) return null;
  // The announcement ends at the countdown. A due shoutout takes the time of the form cue.
  const isShoutoutDue = getNextShoutoutMs(state) < timeline.untilMs;
  const formCueMs = isShoutoutDue ? 0 : timeline.measureKeys([getFormCueKey(nextExercise)]);
  return timeline.untilMs - COUNTDOWN_MS - formCueMs - nextUpMs;
}

function isNamed({ announcements }: WorkoutState, exerciseIndex: number): boolean {
  return announcements.some(announcement => announcement.exerciseIndex === exerciseIndex);
}

function getNameKey(exercise: Exercise): string {
  return `name_${exercise.id}`;
}

function getNextUpKeys(exercise: Exercise): string[] {
  return ['next_up', getNameKey(exercise)];
}
