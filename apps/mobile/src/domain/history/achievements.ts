export const ACHIEVEMENT_TYPES = ['streak', 'sessions', 'minutes', 'infinite'] as const;
export type AchievementType = (typeof ACHIEVEMENT_TYPES)[number];

export type Achievement = { id: string; type: AchievementType; threshold: number };

const THRESHOLDS: Record<AchievementType, number[]> = {
  streak: [3, 7, 14, 30, 60, 100, 200, 365],
  sessions: [1, 10, 25, 50, 100, 250, 500],
  minutes: [60, 300, 1000, 3000, 10_000],
  infinite: [10, 20, 30, 60],
};

/** Ids are stored, so they never change. */
export const ACHIEVEMENTS: readonly Achievement[] = ACHIEVEMENT_TYPES.flatMap(type =>
  THRESHOLDS[type].map(threshold => ({ id: `${type}_${threshold}`, type, threshold })),
);

export type SessionTotals = { sessionCount: number; activeSec: number; longestInfiniteSec: number };

/** The user's value for each type, in the unit of that type's thresholds. */
export type AchievementProgress = Record<AchievementType, number>;

export function getAchievementProgress(
  totals: SessionTotals,
  bestStreak: number,
): AchievementProgress {
  return {
    streak: bestStreak,
    sessions: totals.sessionCount,
    minutes: Math.floor(totals.activeSec / 60),
    infinite: Math.floor(totals.longestInfiniteSec / 60),
  };
}

export function findNewAchievements(
  progress: AchievementProgress,
  unlockedIds: ReadonlySet<string>,
): Achievement[] {
  return ACHIEVEMENTS.filter(
    ({ id, type, threshold }) => !unlockedIds.has(id) && progress[type] >= threshold,
  );
}
