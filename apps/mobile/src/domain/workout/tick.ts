export type ClockReading = { monotonicMs: number; wallClockMs: number };

const MAX_TICK_GAP_MS = 5000;

/**
 * Returns the active time between two ticks, or `null` if the process was suspended between them.
 * The wall clock is compared too, because the monotonic clock stops while the device sleeps.
 */
export function getElapsedMs(previous: ClockReading, current: ClockReading): number | null {
  const monotonicGapMs = current.monotonicMs - previous.monotonicMs;
  const wallClockGapMs = current.wallClockMs - previous.wallClockMs;
  return Math.max(monotonicGapMs, wallClockGapMs) > MAX_TICK_GAP_MS ? null : monotonicGapMs;
}
