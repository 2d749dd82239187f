import { LONG_WORKOUT_MS, MS_PER_SEC, SEC_PER_MINUTE } from './timing';
import type { Cue, WorkoutState } from './types';

const SHOUTOUT_KEY_PREFIX = 'shoutout_';
const SHOUTOUT_LINE_COUNT = 8;
const INFINITE_SHOUTOUT_INTERVAL_MS = 5 * SEC_PER_MINUTE * MS_PER_SEC;

export function isShoutout(cue: Cue): boolean {
  return cue.key.startsWith(SHOUTOUT_KEY_PREFIX);
}

export function getNextShoutoutKey({ seed, shoutoutCount }: WorkoutState): string {
  const lineIndex = (Math.abs(seed) + shoutoutCount) % SHOUTOUT_LINE_COUNT;
  return `${SHOUTOUT_KEY_PREFIX}${lineIndex + 1}`;
}

/** Returns the active time of the next shoutout before the finish, or `Infinity` without one. */
export function getNextShoutoutMs({ voiceSettings, totalMs, shoutoutCount }: WorkoutState): number {
  if (!voiceSettings.shoutoutsOn) return Infinity;
  if (totalMs === null) return (shoutoutCount + 1) * INFINITE_SHOUTOUT_INTERVAL_MS;
  return totalMs >= LONG_WORKOUT_MS && shoutoutCount === 0 ? totalMs / 2 : Infinity;
}
