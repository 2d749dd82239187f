import type {
  Account,
  Leaderboard,
  LeaderboardPeriod,
  RejectionReason,
  SessionUpload,
  SessionUploadResult,
} from '@/data/api/generated';
import { listWeekDates, toDayNumber } from '@/domain/history/localDate';
import { DAILY_MINIMUM_SEC, computeStreak } from '@/domain/history/streak';

const MS_PER_HOUR = 60 * 60 * 1000;
const MS_PER_WEEK = 7 * 24 * MS_PER_HOUR;
const MAX_SESSION_SEC = 4 * 60 * 60;
const MAX_DAILY_SEC = 24 * 60 * 60;
const MAX_CLOCK_SKEW_MS = 30_000;
const MIN_ENDED_AT = Date.UTC(2026, 0, 1);
/** The dates that some time zone (UTC-12 to UTC+14) had in the 24 hours before the end. */
const LOCAL_DATE_RANGE_MS = { before: 36 * MS_PER_HOUR, after: 14 * MS_PER_HOUR };
const MAX_ENTRY_COUNT = 100;
const MONDAY = 1;

type StoredSession = { utcDate: string; localDate: string; activeSec: number };

export type FakeUser = Account & { sessions: Map<string, StoredSession> };

const getUtcDate = (timestampMs: number): string =>
  new Date(timestampMs).toISOString().split('T')[0];

function sumActiveSec(user: FakeUser, isIncluded: (session: StoredSession) => boolean): number {
  return [...user.sessions.values()]
    .filter(isIncluded)
    .reduce((sum, row) => sum + row.activeSec, 0);
}

function findRejectionReason(
  user: FakeUser,
  endedAt: number,
  { activeSec, localDate, utcDate }: StoredSession,
  now: number,
): RejectionReason | null {
  if (activeSec > MAX_SESSION_SEC) return 'too_long';
  if (endedAt > now + MAX_CLOCK_SKEW_MS) return 'in_future';
  if (endedAt < MIN_ENDED_AT) return 'too_old';
  if (
    localDate < getUtcDate(endedAt - LOCAL_DATE_RANGE_MS.before) ||
    localDate > getUtcDate(endedAt + LOCAL_DATE_RANGE_MS.after)
  )
    return 'invalid_local_date';
  const daySec = sumActiveSec(user, session => session.utcDate === utcDate);
  return daySec + activeSec > MAX_DAILY_SEC ? 'daily_limit_exceeded' : null;
}

/** The fake server's `POST /sessions`. */
export function storeSessions(
  user: FakeUser,
  uploads: SessionUpload[],
  now: number,
): SessionUploadResult {
  const result: SessionUploadResult = { acceptedIds: [], rejected: [] };
  for (const { activeSec, ...upload } of uploads) {
    const id = upload.id.toLowerCase();
    const endedAt = Date.parse(upload.endedAt);
    const localDate = upload.localDate ?? getUtcDate(endedAt - activeSec * 1000);
    const session = { activeSec, localDate, utcDate: getUtcDate(endedAt) };
    if (!user.sessions.has(id)) {
      const reason = findRejectionReason(user, endedAt, session, now);
      if (reason) result.rejected.push({ id, reason });
      else user.sessions.set(id, session);
    }
    if (user.sessions.has(id)) result.acceptedIds.push(id);
  }
  return result;
}

function getBestStreak(user: FakeUser, now: number): number {
  const localDates = new Set([...user.sessions.values()].map(session => session.localDate));
  const dayNumbers = [...localDates]
    .filter(date => sumActiveSec(user, session => session.localDate === date) >= DAILY_MINIMUM_SEC)
    .sort()
    .map(toDayNumber);
  return computeStreak(dayNumbers, getUtcDate(now)).best;
}

/** The fake server's `GET /leaderboard`. */
export function buildLeaderboard(
  users: FakeUser[],
  currentUser: FakeUser,
  period: LeaderboardPeriod,
  now: number,
): Leaderboard {
  const weekDates = listWeekDates(getUtcDate(now), MONDAY);
  const getScore = (user: FakeUser): number =>
    period === 'weekly'
      ? Math.floor(sumActiveSec(user, session => weekDates.includes(session.utcDate)) / 60)
      : getBestStreak(user, now);
  const entries = users
    .flatMap(user => {
      const { displayName, countryCode } = user;
      const score = getScore(user);
      if (displayName === null || score === 0) return [];
      return { displayName, countryCode, score, isCurrentUser: user === currentUser };
    })
    .sort((first, second) => second.score - first.score)
    .map((entry, _index, sorted) => ({
      ...entry,
      rank: 1 + sorted.findIndex(other => other.score === entry.score),
    }));
  return {
    period,
    entries: entries.slice(0, MAX_ENTRY_COUNT),
    currentUser: {
      rank: entries.find(entry => entry.isCurrentUser)?.rank ?? null,
      displayName: currentUser.displayName,
      countryCode: currentUser.countryCode,
      score: getScore(currentUser),
    },
    weeklyResetAt: new Date(Date.parse(weekDates[0]) + MS_PER_WEEK).toISOString(),
  };
}
