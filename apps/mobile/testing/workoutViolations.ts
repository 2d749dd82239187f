/** Each function lists the violations of one rule in a result of `recordWorkout`. */
import { getEndMs } from '@/domain/workout/timing';

export function findRecentRepeats({ exercises }) {
  return exercises.filter((exercise, index) =>
    exercises.slice(Math.max(0, index - 8), index).includes(exercise),
  );
}

export function findConsecutivePatterns({ exercises }) {
  return exercises.filter((exercise, index) => exercise.pattern === exercises[index - 1]?.pattern);
}

/** The closing exercise is exempt. */
export function findEarlyPatternRepeats({ exercises, state }, patternCount = 8) {
  const patterns = exercises.slice(0, state.isFinished ? -1 : undefined).map(item => item.pattern);
  return patterns.filter((pattern, index) =>
    patterns.slice(index - (index % patternCount), index).includes(pattern),
  );
}

export function findWristLoadStreaks({ exercises }) {
  return exercises.filter(
    (_, index) =>
      index >= 2 &&
      exercises.slice(index - 2, index + 1).every(({ tags }) => tags.includes('wristLoad')),
  );
}

export function findOverlappingCues({ cues }) {
  return cues.filter((cue, index) => index > 0 && cue.startMs < getEndMs(cues[index - 1]));
}

/** Lists the exercises whose name was not spoken between the previous one's start and their own. */
export function findUnannouncedExercises({ firstWorkPhases, cues }) {
  return firstWorkPhases.filter(
    (phase, index) =>
      !cues.some(
        cue =>
          cue.key === `name_${phase.exercise.id}` &&
          cue.startMs >= (firstWorkPhases[index - 1]?.startMs ?? 0) &&
          getEndMs(cue) <= phase.startMs,
      ),
  );
}

/** Lists the complete work and get-ready phases that lack a count on one of their last 3 seconds. */
export function findIncompleteCountdowns({ phases, cues, state }) {
  const countsByTime = new Map(cues.map(cue => [cue.startMs, cue.key]));
  return phases
    .filter(phase => ['getReady', 'work'].includes(phase.type) && getEndMs(phase) <= state.activeMs)
    .filter(phase =>
      [3, 2, 1].some(
        count => countsByTime.get(getEndMs(phase) - count * 1000) !== `count_${count}`,
      ),
    );
}
