import type { Achievement } from './achievements';
import type { Checkpoint } from './session';
import type { Streak, StreakChange } from './streak';

export type SessionSummary = {
  checkpoint: Checkpoint;
  streak: Streak;
  streakChange: StreakChange;
  isNewBest: boolean;
  newAchievements: Achievement[];
};

/** How a workout ended. `wasRecovered` is true when it was found unfinished at launch. */
export type WorkoutOutcome =
  | { type: 'saved'; summary: SessionSummary; wasRecovered: boolean }
  | { type: 'saveFailed'; checkpoint: Checkpoint; wasRecovered: boolean }
  | { type: 'discarded' };
