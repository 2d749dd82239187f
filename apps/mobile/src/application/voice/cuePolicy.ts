/** Decides what happens when playback runs later than the schedule expected. */

type CueKind = 'phaseWord' | 'announcement' | 'count' | 'shoutout' | 'hint';

const PHASE_WORD_KEYS = new Set(['get_ready', 'go', 'rest', 'switch_sides', 'workout_complete']);
const SIDE_KEYS = new Set(['left_side', 'right_side']);

const POLICIES: Record<CueKind, { maxDelayMs: number; interrupts: readonly CueKind[] }> = {
  phaseWord: { maxDelayMs: 2000, interrupts: ['announcement', 'count', 'shoutout', 'hint'] },
  announcement: { maxDelayMs: 5000, interrupts: ['hint'] },
  count: { maxDelayMs: 300, interrupts: ['count', 'shoutout', 'hint'] },
  shoutout: { maxDelayMs: 5000, interrupts: [] },
  hint: { maxDelayMs: 2000, interrupts: [] },
};

function getCueKind(key: string): CueKind {
  if (PHASE_WORD_KEYS.has(key) || SIDE_KEYS.has(key)) return 'phaseWord';
  if (key === 'next_up' || key.startsWith('name_')) return 'announcement';
  if (key.startsWith('count_')) return 'count';
  return key.startsWith('shoutout_') ? 'shoutout' : 'hint';
}

/** Returns the delay beyond which cue `key` is dropped instead of played. */
export function getMaxDelayMs(key: string): number {
  return POLICIES[getCueKind(key)].maxDelayMs;
}

/** Returns whether cue `key` makes the still waiting cue `earlierKey` pointless. */
export function supersedesCue(key: string, earlierKey: string): boolean {
  return canInterrupt(key, earlierKey) && ['count', 'hint'].includes(getCueKind(earlierKey));
}

/** Returns whether cue `key` stops cue `otherKey` instead of waiting for it. */
export function canInterrupt(key: string, otherKey: string): boolean {
  return POLICIES[getCueKind(key)].interrupts.includes(getCueKind(otherKey));
}
