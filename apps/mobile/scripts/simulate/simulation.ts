import { getCueDurationMs, type VoiceChoice } from '@/application/voice/cueSources';
import { EXERCISES } from '@/catalog';
import type { Exercise } from '@/domain/exercise';
import { advanceWorkout, createWorkout } from '@/domain/workout/engine';
import { createGeneratedPlan } from '@/domain/workout/plan';
import { getEndMs, MS_PER_SEC, SEC_PER_MINUTE } from '@/domain/workout/timing';
import type { Cue, Phase, Side } from '@/domain/workout/types';
import type { SimulationOptions } from './options';

type PhaseReport = {
  type: Phase['type'];
  startSec: number;
  durationSec: number;
  side?: Side;
  exercise?: Omit<Exercise, 'minSec'>;
};
export type CueReport = { key: string; startSec: number; durationSec: number };
type WorkoutReport = { seed: number; activeSec: number; phases: PhaseReport[]; cues: CueReport[] };

/** Plays one workout from the catalog, as on a phone that has a voice for the language. */
export function simulateWorkout(options: SimulationOptions): WorkoutReport {
  const { language, firstName, seed } = options;
  const voice: VoiceChoice = { language, firstName, voiceSource: 'clips', voiceId: 'simulated' };
  const plan = createGeneratedPlan({
    ...options,
    exercises: EXERCISES,
    excludedIds: new Set(),
    favouriteIds: new Set(),
  });
  const stopMs = (plan.durationSec ?? options.minutes * SEC_PER_MINUTE) * MS_PER_SEC;

  let update = createWorkout(plan, {
    shoutoutsOn: true,
    getCueDurationMs: key => getCueDurationMs(voice, key),
  });
  const phases: PhaseReport[] = [];
  const cues = [...update.cues];
  while (update.state.activeMs < stopMs) {
    const { phase, activeMs } = update.state;
    const endMs = Math.min(getEndMs(phase), stopMs);
    phases.push(createPhaseReport(phase, endMs));
    update = advanceWorkout(update.state, endMs - activeMs);
    cues.push(...update.cues);
  }

  const { activeMs, isFinished } = update.state;
  const playedCues = isFinished ? cues : cues.filter(cue => cue.startMs < stopMs);
  return { seed, activeSec: activeMs / MS_PER_SEC, phases, cues: playedCues.map(createCueReport) };
}

function createPhaseReport({ type, startMs, side, exercise }: Phase, endMs: number): PhaseReport {
  const times = { startSec: startMs / MS_PER_SEC, durationSec: (endMs - startMs) / MS_PER_SEC };
  if (type !== 'work') return { type, ...times };
  const { id, pattern, level, sided, posture, tags } = exercise;
  return { type, ...times, side, exercise: { id, pattern, level, sided, posture, tags } };
}

function createCueReport({ key, startMs, durationMs }: Cue): CueReport {
  return { key, startSec: startMs / MS_PER_SEC, durationSec: durationMs / MS_PER_SEC };
}
