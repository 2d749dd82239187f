/** Lays out the cues of one phase. Cues are added in descending priority. */
import {
  addCurrentName,
  addNextName,
  COUNTDOWN_SEC,
  getAnnouncementMs,
  getFormCueKey,
  type NameCue,
} from './announcements';
import { createCueSequence, CueTimeline, getReleaseMs } from './cueTimeline';
import { getNextShoutoutKey, getNextShoutoutMs } from './shoutouts';
import { getEndMs, MS_PER_SEC } from './timing';
import type { Cue, Phase, WorkoutState } from './types';

const MIN_WORK_FOR_HALFWAY_MS = 30 * MS_PER_SEC;

/** After this wait a shoutout outranks the countdown, so that short phases cannot starve it. */
const MAX_SHOUTOUT_WAIT_MS = 60 * MS_PER_SEC;

const START_KEYS: Record<Phase['type'], string> = {
  getReady: 'get_ready',
  work: 'go',
  switchSides: 'switch_sides',
  rest: 'rest',
};

/** Replaces the pending cues with those of the phase that has just started. */
export function schedulePhaseCues(current: WorkoutState): WorkoutState {
  const { phase } = current;
  const state = pruneAnnouncements(current, phase.startMs);
  const timeline = new CueTimeline(phase.startMs, getEndMs(phase), state.voiceSettings);
  timeline.addAt([getStartKey(phase)], phase.startMs);
  return completeSchedule(state, timeline, getAnnouncementMs(timeline, state));
}

/** Replaces the pending cues after a swap at `atMs`, and announces the new exercise at once. */
export function scheduleSwapCues(current: WorkoutState, atMs: number): WorkoutState {
  const announcements = current.announcements.filter(
    announcement => announcement.exerciseIndex !== current.exerciseCount,
  );
  const state = pruneAnnouncements({ ...current, announcements }, atMs);
  const timeline = new CueTimeline(atMs, getEndMs(state.phase), state.voiceSettings);
  return completeSchedule(state, timeline, atMs);
}

export function createFinishCues(state: WorkoutState, atMs: number): Cue[] {
  const shoutoutKeys = state.voiceSettings.shoutoutsOn ? [getNextShoutoutKey(state)] : [];
  return createCueSequence(['workout_complete', ...shoutoutKeys], atMs, state.voiceSettings);
}

function completeSchedule(
  state: WorkoutState,
  timeline: CueTimeline,
  announcementMs: number | null,
): WorkoutState {
  const isShoutoutOverdue = timeline.fromMs - getNextShoutoutMs(state) >= MAX_SHOUTOUT_WAIT_MS;
  const names = addNames(timeline, state, announcementMs, isShoutoutOverdue);
  if (isShoutoutOverdue) {
    addShoutout(timeline, state);
    addCountdown(timeline, state.phase);
  } else {
    addCountdown(timeline, state.phase);
    addShoutout(timeline, state);
  }
  for (const { exercise, cue } of names) {
    timeline.addAt([getFormCueKey(exercise)], getReleaseMs(cue));
  }
  addHalfway(timeline, state.phase);

  const announcements = names.map(({ exerciseIndex, cue }) => ({
    exerciseIndex,
    endMs: getEndMs(cue),
  }));
  return {
    ...state,
    pendingCues: timeline.listCues(),
    announcements: [...state.announcements, ...announcements],
  };
}

function addNames(
  timeline: CueTimeline,
  state: WorkoutState,
  announcementMs: number | null,
  isShoutoutOverdue: boolean,
): NameCue[] {
  const currentName = addCurrentName(timeline, state);
  // An early announcement leaves one long gap for an overdue shoutout.
  const nextName =
    announcementMs === null
      ? null
      : addNextName(timeline, state, isShoutoutOverdue ? timeline.fromMs : announcementMs);
  return [currentName, nextName].filter(name => name !== null);
}

function addCountdown(timeline: CueTimeline, phase: Phase): void {
  if (phase.type === 'switchSides') return;
  for (let count = COUNTDOWN_SEC; count > 0; count--) {
    addUnlessPast(timeline, `count_${count}`, getEndMs(phase) - count * MS_PER_SEC);
  }
}

function addShoutout(timeline: CueTimeline, state: WorkoutState): void {
  timeline.addInFirstGap([getNextShoutoutKey(state)], getNextShoutoutMs(state));
}

function addHalfway(timeline: CueTimeline, phase: Phase): void {
  if (phase.type !== 'work' || phase.durationMs < MIN_WORK_FOR_HALFWAY_MS) return;
  addUnlessPast(timeline, 'halfway', phase.startMs + phase.durationMs / 2);
}

/** A cue at exactly `timeline.fromMs` was already due before a swap, and is not repeated. */
function addUnlessPast(timeline: CueTimeline, key: string, startMs: number): void {
  if (startMs > timeline.fromMs) timeline.addAt([key], startMs);
}

function getStartKey({ type, side }: Phase): string {
  return type === 'work' && side ? `${side}_side` : START_KEYS[type];
}

/** Keeps the names of the current and the next exercise that were complete at `atMs`. */
function pruneAnnouncements(state: WorkoutState, atMs: number): WorkoutState {
  const announcements = state.announcements.filter(
    ({ exerciseIndex, endMs }) => exerciseIndex >= state.exerciseCount - 1 && endMs <= atMs,
  );
  return { ...state, announcements };
}
