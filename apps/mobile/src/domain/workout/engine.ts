/** The workout as a pure reducer over active time. docs/workout-rules.md describes its rules. */
import { createFinishCues, schedulePhaseCues, scheduleSwapCues } from './cueSchedule';
import { createProgress, enterNextPhase } from './phases';
import { isShoutout } from './shoutouts';
import { createSource } from './source';
import { applySwap, findSwapTarget } from './swap';
import { getEndMs, MS_PER_SEC } from './timing';
import type { VoiceSettings, WorkoutPlan, WorkoutState, WorkoutUpdate } from './types';

const MIN_REMAINING_FOR_SKIP_MS = 15 * MS_PER_SEC;

export function createWorkout(plan: WorkoutPlan, voiceSettings: VoiceSettings): WorkoutUpdate {
  const state = schedulePhaseCues({
    ...createProgress(createSource(plan)),
    seed: plan.seed,
    voiceSettings,
    activeMs: 0,
    isFinished: false,
    pendingCues: [],
    announcements: [],
    shoutoutCount: 0,
  });
  return takeDueCues(state);
}

/** Credits `elapsedMs` of active time. The result does not depend on how time is divided. */
export function advanceWorkout(current: WorkoutState, elapsedMs: number): WorkoutUpdate {
  if (!Number.isFinite(elapsedMs) || elapsedMs < 0) {
    throw new RangeError(`elapsedMs must be finite and non-negative, got ${elapsedMs}`);
  }
  if (current.isFinished) return { state: current, cues: [] };

  let { state, cues } = takeDueCues({ ...current, activeMs: current.activeMs + elapsedMs });
  while (!state.isFinished && state.activeMs >= getEndMs(state.phase)) {
    const update = endPhase(state, getEndMs(state.phase));
    state = update.state;
    cues = [...cues, ...update.cues];
  }
  return { state, cues };
}

export function canSkipPhase({ isFinished, source, totalMs, activeMs }: WorkoutState): boolean {
  if (isFinished) return false;
  if (source.type === 'custom' || totalMs === null) return true;
  return totalMs - activeMs >= MIN_REMAINING_FOR_SKIP_MS;
}

/** Moves to the next phase without crediting time. Does nothing unless `canSkipPhase`. */
export function skipPhase(state: WorkoutState): WorkoutUpdate {
  if (!canSkipPhase(state)) return { state, cues: [] };
  const atMs = getCommandMs(state);
  const skippedMs = getEndMs(state.phase) - atMs;
  const { source, totalMs } = state;
  const isShortened = source.type === 'custom' && totalMs !== null;
  return endPhase(isShortened ? { ...state, totalMs: totalMs - skippedMs } : state, atMs);
}

export function canSwapNextExercise(state: WorkoutState): boolean {
  return findSwapTarget(state) !== null;
}

/** Replaces `nextExercise` and announces the new one. Does nothing unless `canSwapNextExercise`. */
export function swapNextExercise(state: WorkoutState): WorkoutUpdate {
  const target = findSwapTarget(state);
  if (target === null) return { state, cues: [] };
  const swapped = { ...state, ...applySwap(state, target) };
  return takeDueCues(scheduleSwapCues(swapped, getCommandMs(state)));
}

/** Rounds to whole milliseconds, which keeps the sums of phase lengths exact. */
function getCommandMs({ activeMs, phase }: WorkoutState): number {
  return Math.max(Math.floor(activeMs), phase.startMs);
}

function endPhase(state: WorkoutState, atMs: number): WorkoutUpdate {
  const progress = enterNextPhase(state, atMs);
  if (progress !== null) return takeDueCues(schedulePhaseCues({ ...state, ...progress }));
  return {
    state: { ...state, activeMs: atMs, isFinished: true, pendingCues: [] },
    cues: createFinishCues(state, atMs),
  };
}

function takeDueCues(state: WorkoutState): WorkoutUpdate {
  const cues = state.pendingCues.filter(cue => cue.startMs <= state.activeMs);
  if (cues.length === 0) return { state, cues };
  const pendingCues = state.pendingCues.slice(cues.length);
  const shoutoutCount = state.shoutoutCount + cues.filter(isShoutout).length;
  return { state: { ...state, pendingCues, shoutoutCount }, cues };
}
