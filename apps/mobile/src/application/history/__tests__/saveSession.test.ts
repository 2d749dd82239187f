import { listRecentSessions } from '@/data/local/sessions';
import { getStreak } from '@/data/local/streaks';
import { listUnlockedAchievements } from '@/data/local/unlockedAchievements';
import { saveSessionAt } from '@testing/sessionRecords';
import { createTestContext, type TestContext } from '@testing/testContext';
import { removeSession } from '../progress';

const NOW = '2027-01-14T09:00';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

const getLatestSession = ({ database }: TestContext) => listRecentSessions(database, 1)[0].session;

describe('saveSession', () => {
  it('adds up the short sessions of one day', async () => {
    const { database } = await createTestContext();
    saveSessionAt(database, NOW, 25);
    expect(saveSessionAt(database, NOW, 35).streakChange).toEqual({ type: 'started' });
  });

  it('does not count a day of 59 seconds', async () => {
    const { database } = await createTestContext();
    expect(saveSessionAt(database, NOW, 59).streak.current).toBe(0);
  });

  it('unlocks the 7-day streak on the seventh day', async () => {
    const { database } = await createTestContext({ history: 'sixDayStreak' });
    expect(saveSessionAt(database, NOW).newAchievements.map(({ id }) => id)).toEqual(['streak_7']);
  });

  it('reports a new best streak', async () => {
    const { database } = await createTestContext({ history: 'threeDayStreak' });
    expect(saveSessionAt(database, NOW).isNewBest).toBe(true);
  });

  it.each([
    [4 * 3600, 'pending'],
    [4 * 3600 + 1, 'local'],
  ])('marks a session of %i s as %s', async (activeSec, expected) => {
    const context = await createTestContext();
    saveSessionAt(context.database, NOW, activeSec);
    expect(getLatestSession(context).syncState).toBe(expected);
  });

  it('runs as many queries after a year as after three days', async () => {
    const queryCounts = [];
    for (const history of ['threeDayStreak', 'oneYear'] as const) {
      const { database, sqlite } = await createTestContext({ history });
      sqlite.executedSql.length = 0;
      saveSessionAt(database, NOW);
      queryCounts.push(sqlite.executedSql.filter(sql => sql.startsWith('select')).length);
    }
    expect(queryCounts[1]).toBe(queryCounts[0]);
  });
});

describe('removeSession', () => {
  it('recomputes the streak', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    removeSession(context, getLatestSession(context));
    expect(getStreak(context.database)).toMatchObject({ current: 0, best: 2 });
  });

  it('stops counting a day that falls below a minute', async () => {
    const context = await createTestContext();
    saveSessionAt(context.database, NOW, 40);
    saveSessionAt(context.database, NOW, 40);
    removeSession(context, getLatestSession(context));
    expect(getLatestSession(context).countsForStreak).toBe(false);
  });

  it('keeps earned achievements', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    removeSession(context, getLatestSession(context));
    expect(listUnlockedAchievements(context.database).map(row => row.achievementId)).toContain(
      'streak_3',
    );
  });
});
