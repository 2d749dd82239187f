import {
  ACHIEVEMENTS,
  getAchievementProgress,
  type Achievement,
} from '@/domain/history/achievements';
import { useSessionTotals, useUnlockTimes } from './useHistory';
import { useStreak } from './useStreak';

export type AchievementStatus = Achievement & {
  unlockedAt: number | undefined;
  /** The user's progress towards `threshold`. */
  value: number;
};

export function useAchievements(): AchievementStatus[] {
  const progress = getAchievementProgress(useSessionTotals(), useStreak().best);
  const unlockTimes = useUnlockTimes();
  return ACHIEVEMENTS.map(achievement => ({
    ...achievement,
    unlockedAt: unlockTimes[achievement.id],
    value: progress[achievement.type],
  }));
}
