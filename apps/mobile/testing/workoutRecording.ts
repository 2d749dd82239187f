import {
  advanceWorkout,
  createWorkout,
  skipPhase,
  swapNextExercise,
} from '@/domain/workout/engine';
import { getEndMs } from '@/domain/workout/timing';

const INFINITE_STOP_MS = 21 * 60_000;
const COMMANDS = { skip: skipPhase, swap: swapNextExercise };

/** Returns voice settings with typical durations, changed by `durationsMs` per key prefix. */
export function createVoiceSettings(durationsMs = {}, shoutoutsOn = true) {
  const byPrefix = { count: 500, name: 1200, cue: 2200, shoutout: 1500, ...durationsMs };
  return { shoutoutsOn, getCueDurationMs: key => byPrefix[key.split('_')[0]] ?? 700 };
}

/**
 * Plays `plan` to its end, or to `stopMs` if it is infinite. Each command runs `delayMs` after the
 * previous one. Phases and cues are recorded as played: a command truncates them.
 */
export function recordWorkout(plan, options = {}) {
  const { voiceSettings = createVoiceSettings(), commands = [] } = options;
  const { stopMs = plan.durationSec === null ? INFINITE_STOP_MS : Infinity } = options;
  const phases = [];
  const cues = [];
  let state;

  function applyUpdate(update) {
    if (update.state.phase !== state?.phase) phases.push({ ...update.state.phase });
    cues.push(...update.cues);
    state = update.state;
  }

  function advanceTo(targetMs) {
    while (!state.isFinished && state.activeMs < targetMs) {
      const endMs = Math.min(getEndMs(state.phase), targetMs);
      applyUpdate(advanceWorkout(state, endMs - state.activeMs));
    }
  }

  function runCommand(type) {
    const update = COMMANDS[type](state);
    if (update.state === state) return;
    const atMs = Math.floor(state.activeMs);
    const lastCue = cues.at(-1);
    if (getEndMs(lastCue) > atMs) {
      cues[cues.length - 1] = { ...lastCue, durationMs: atMs - lastCue.startMs, isCut: true };
    }
    if (type === 'skip') {
      Object.assign(phases.at(-1), { durationMs: atMs - state.phase.startMs, isSkipped: true });
    } else if (update.state.phase !== state.phase) {
      phases.pop();
    }
    applyUpdate(update);
  }

  applyUpdate(createWorkout(plan, voiceSettings));
  for (const { type, delayMs } of commands) {
    advanceTo(Math.min(state.activeMs + delayMs, stopMs));
    runCommand(type);
  }
  advanceTo(stopMs);

  const firstWorkPhases = phases.filter(phase => phase.type === 'work' && phase.side !== 'right');
  const exercises = firstWorkPhases.map(phase => phase.exercise);
  return { state, phases, cues, firstWorkPhases, exercises };
}

/** Returns the cues that start in `phase`. */
export function listPhaseCues({ cues }, phase) {
  return cues.filter(cue => cue.startMs >= phase.startMs && cue.startMs < getEndMs(phase));
}
