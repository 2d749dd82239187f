import { getEndMs } from '@/domain/workout/timing';
import type { Phase } from '@/domain/workout/types';
import type { WorkoutSnapshot } from '@/stores/workoutStore';

export type PhaseMode = 'work' | 'recovery' | 'paused';

/** Every phase but work is recovery, and shares one colour. */
export function getPhaseMode({ phase, pauseReason }: WorkoutSnapshot): PhaseMode {
  if (pauseReason !== null) return 'paused';
  return phase.type === 'work' ? 'work' : 'recovery';
}

export function getRemainingMs({ phase, activeMs }: WorkoutSnapshot): number {
  return getEndMs(phase) - activeMs;
}

export function getRemainingSec(workout: WorkoutSnapshot): number {
  return Math.ceil(getRemainingMs(workout) / 1000);
}

/** Whether `phase.exercise` is the next exercise instead of the one in progress. */
export function isPreparingPhase({ type }: Phase): boolean {
  return type === 'getReady' || type === 'rest';
}
