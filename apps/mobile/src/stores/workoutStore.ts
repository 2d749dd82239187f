import { create } from 'zustand';
import type { Exercise } from '@/domain/exercise';
import type { WorkoutOutcome } from '@/domain/history/outcome';
import type { Profile } from '@/domain/profile';
import type { Phase } from '@/domain/workout/types';

/** `interruption` is a call or removed headphones; `suspension` is a process that the system froze. */
export type PauseReason = 'user' | 'interruption' | 'suspension';

/** What the Player shows. Components select single fields, so that a tick re-renders few of them. */
export type WorkoutSnapshot = {
  title: string;
  /** The 1-based round of a custom workout, and `null` in any other. */
  round: number | null;
  roundCount: number;
  phase: Phase;
  nextExercise: Exercise | null;
  activeMs: number;
  totalMs: number | null;
  pauseReason: PauseReason | null;
  canSkip: boolean;
  canSwap: boolean;
};

export type AudioSettings = Pick<Profile, 'voiceVolume' | 'duckingOn'>;

export type WorkoutControls = {
  pause: () => void;
  resume: () => void;
  skip: () => void;
  swapNextExercise: () => void;
  /** Ends the workout early and opens the summary. */
  stop: () => void;
  updateAudio: (settings: AudioSettings) => void;
  /** Frees the runtime, the audio and the screen lock without saving. Safe to call twice. */
  release: () => void;
};

type WorkoutStoreState = {
  /** Set while the Player is open. */
  snapshot: WorkoutSnapshot | null;
  /** The controls of the latest workout, which may still be speaking its closing lines. */
  controls: WorkoutControls | null;
  /** Set while the summary is open. */
  outcome: WorkoutOutcome | null;
};

export const useWorkoutStore = create<WorkoutStoreState>(() => ({
  snapshot: null,
  controls: null,
  outcome: null,
}));

export function showOutcome(outcome: WorkoutOutcome): void {
  useWorkoutStore.setState({ snapshot: null, outcome });
}

export function dismissOutcome(): void {
  useWorkoutStore.setState({ outcome: null });
}
