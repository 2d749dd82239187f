import { fromDayNumber, toDayNumber } from './localDate';

/** A day counts once its sessions total this much active time. */
export const DAILY_MINIMUM_SEC = 60;

export type Streak = { current: number; best: number; lastActiveDate: string | null };

export const EMPTY_STREAK: Streak = { current: 0, best: 0, lastActiveDate: null };

/**
 * `countedDays` holds distinct day numbers in ascending order. The last run of consecutive days is
 * current when it ends yesterday or later; it ends after `today` following westward travel.
 */
export function computeStreak(countedDays: readonly number[], today: string): Streak {
  const lastDay = countedDays.at(-1);
  if (lastDay === undefined) return EMPTY_STREAK;

  let runLength = 0;
  let best = 0;
  for (let index = 0; index < countedDays.length; index++) {
    const continuesRun = countedDays[index - 1] === countedDays[index] - 1;
    runLength = continuesRun ? runLength + 1 : 1;
    best = Math.max(best, runLength);
  }

  const isCurrent = lastDay >= toDayNumber(today) - 1;
  return { current: isCurrent ? runLength : 0, best, lastActiveDate: fromDayNumber(lastDay) };
}

/** What one session did for the streak. */
export type StreakChange =
  | { type: 'belowMinimum'; missingSec: number }
  | { type: 'started' | 'extended' | 'alreadyCounted' }
  /** The session's day counts, but a day has been missed since. */
  | { type: 'expired' };

type StreakChangeInput = { daySecBefore: number; daySecAfter: number; currentStreak: number };

export function getStreakChange({
  daySecBefore,
  daySecAfter,
  currentStreak,
}: StreakChangeInput): StreakChange {
  if (daySecAfter < DAILY_MINIMUM_SEC) {
    return { type: 'belowMinimum', missingSec: DAILY_MINIMUM_SEC - daySecAfter };
  }
  if (currentStreak === 0) return { type: 'expired' };
  if (daySecBefore >= DAILY_MINIMUM_SEC) return { type: 'alreadyCounted' };
  return { type: currentStreak === 1 ? 'started' : 'extended' };
}
