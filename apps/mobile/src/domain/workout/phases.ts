/** The phase state machine: getReady, then per exercise work [switchSides, work] and rest. */
import type { Exercise } from '../exercise';
import {
  getPlannedDurationMs,
  getRestMs,
  getRound,
  hasExerciseAfter,
  selectExercise,
  startExercise,
} from './source';
import { GET_READY_SEC, getEndMs, MS_PER_SEC } from './timing';
import type { ExerciseSource, Phase, Side, WorkoutProgress } from './types';

export function createProgress(initialSource: ExerciseSource): WorkoutProgress {
  const durationMs = GET_READY_SEC * MS_PER_SEC;
  const { source, exercise } = selectExercise(initialSource, 0, durationMs);
  return {
    source,
    totalMs: getPlannedDurationMs(source),
    phase: { type: 'getReady', startMs: 0, durationMs, exercise, side: getFirstSide(exercise) },
    exerciseTiming: { workMs: 0, switchMs: 0 },
    nextExercise: exercise,
    exerciseCount: 0,
    patterns: [],
    round: getRound(source, 0),
  };
}

/** Ends the current phase at `atMs` and enters the next one. Returns `null` after the last. */
export function enterNextPhase(progress: WorkoutProgress, atMs: number): WorkoutProgress | null {
  const { phase, exerciseTiming } = progress;
  if (isPreparing(phase)) return enterExercise(progress, phase.exercise, atMs);
  if (isLastWorkOfExercise(phase)) return leaveExercise(progress, atMs);
  if (phase.type === 'work' && exerciseTiming.switchMs > 0) return enterSwitch(progress, atMs);
  return enterRightSide(progress, atMs);
}

/** Whether `phase` leads up to an exercise whose work has not begun. */
export function isPreparing(phase: Phase): boolean {
  return phase.type === 'getReady' || phase.type === 'rest';
}

export function isLastWorkOfExercise(phase: Phase): boolean {
  return phase.type === 'work' && phase.side !== 'left';
}

export function getFirstSide(exercise: Exercise): Side | undefined {
  return exercise.sided ? 'left' : undefined;
}

/** Returns the time at which the work of the next exercise starts, if nothing is skipped. */
export function getNextWorkStartMs(progress: WorkoutProgress): number {
  if (isPreparing(progress.phase)) return getEndMs(progress.phase);
  const endMs = getExerciseEndMs(progress);
  return endMs + getRestMs(progress.source, progress.exerciseCount - 1, endMs);
}

function getExerciseEndMs({ phase, exerciseTiming }: WorkoutProgress): number {
  if (isLastWorkOfExercise(phase)) return getEndMs(phase);
  const switchMs = phase.type === 'work' ? exerciseTiming.switchMs : 0;
  return getEndMs(phase) + switchMs + exerciseTiming.workMs;
}

function enterExercise(
  progress: WorkoutProgress,
  exercise: Exercise,
  startMs: number,
): WorkoutProgress {
  const exerciseIndex = progress.exerciseCount;
  const { source, exerciseTiming } = startExercise(
    progress.source,
    exercise,
    exerciseIndex,
    startMs,
  );
  const durationMs = exerciseTiming.workMs;
  const started: WorkoutProgress = {
    source,
    totalMs: progress.totalMs,
    phase: { type: 'work', startMs, durationMs, exercise, side: getFirstSide(exercise) },
    exerciseTiming,
    nextExercise: null,
    exerciseCount: exerciseIndex + 1,
    patterns: [...new Set([...progress.patterns, exercise.pattern])],
    round: getRound(source, exerciseIndex),
  };
  return ensureNextExercise(started, getExerciseEndMs(started));
}

function enterSwitch(progress: WorkoutProgress, startMs: number): WorkoutProgress {
  const { exercise } = progress.phase;
  const durationMs = progress.exerciseTiming.switchMs;
  return {
    ...progress,
    phase: { type: 'switchSides', startMs, durationMs, exercise, side: 'right' },
  };
}

function enterRightSide(progress: WorkoutProgress, startMs: number): WorkoutProgress {
  const { totalMs, nextExercise, phase } = progress;
  // The last phase of the workout absorbs time that was skipped on the left side.
  const durationMs =
    nextExercise === null && totalMs !== null ? totalMs - startMs : progress.exerciseTiming.workMs;
  return { ...progress, phase: { ...phase, type: 'work', startMs, durationMs, side: 'right' } };
}

function leaveExercise(current: WorkoutProgress, startMs: number): WorkoutProgress | null {
  // Skipping the closing exercise of a timed workout leaves time for another one.
  const progress = ensureNextExercise(current, startMs);
  const { source, nextExercise: exercise, exerciseCount } = progress;
  if (exercise === null) return null;
  const durationMs = getRestMs(source, exerciseCount - 1, startMs);
  if (durationMs === 0) return enterExercise(progress, exercise, startMs);
  return {
    ...progress,
    phase: { type: 'rest', startMs, durationMs, exercise, side: getFirstSide(exercise) },
    round: getRound(source, exerciseCount),
  };
}

/** Selects the next exercise if one is missing and follows the current one, ending at `endMs`. */
function ensureNextExercise(progress: WorkoutProgress, endMs: number): WorkoutProgress {
  const { nextExercise, exerciseCount } = progress;
  if (nextExercise || !hasExerciseAfter(progress.source, exerciseCount, endMs)) return progress;
  const startMs = endMs + getRestMs(progress.source, exerciseCount - 1, endMs);
  const { source, exercise } = selectExercise(progress.source, exerciseCount, startMs);
  return { ...progress, source, nextExercise: exercise };
}
