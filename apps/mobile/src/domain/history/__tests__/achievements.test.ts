import { ACHIEVEMENTS, findNewAchievements, getAchievementProgress } from '../achievements';

const NO_TOTALS = { sessionCount: 0, activeSec: 0, longestInfiniteSec: 0 };

function findIds(totals: Partial<typeof NO_TOTALS>, unlockedIds: string[] = []) {
  const progress = getAchievementProgress({ ...NO_TOTALS, ...totals }, 0);
  return findNewAchievements(progress, new Set(unlockedIds)).map(({ id }) => id);
}

describe('achievements', () => {
  it('defines 24 distinct ids', () => {
    expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBe(24);
  });

  it('unlocks every threshold that one session passes', () => {
    expect(findIds({ longestInfiniteSec: 30 * 60 })).toEqual([
      'infinite_10',
      'infinite_20',
      'infinite_30',
    ]);
  });

  it('does not round minutes up', () => {
    expect(findIds({ activeSec: 3599 })).toEqual([]);
  });

  it('does not unlock an achievement twice', () => {
    expect(findIds({ sessionCount: 10 }, ['sessions_1'])).toEqual(['sessions_10']);
  });
});
