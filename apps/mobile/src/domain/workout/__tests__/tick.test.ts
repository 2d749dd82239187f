import { getElapsedMs } from '../tick';

const PREVIOUS = { monotonicMs: 1000, wallClockMs: 1_800_000_000_000 };

const getElapsedAfter = (monotonicGapMs, wallClockGapMs) =>
  getElapsedMs(PREVIOUS, {
    monotonicMs: PREVIOUS.monotonicMs + monotonicGapMs,
    wallClockMs: PREVIOUS.wallClockMs + wallClockGapMs,
  });

describe('getElapsedMs', () => {
  it('measures with the monotonic clock', () => {
    expect(getElapsedAfter(100.5, 130)).toBe(100.5);
  });

  it('credits a gap of exactly 5 s', () => {
    expect(getElapsedAfter(5000, 5000)).toBe(5000);
  });

  it('reports a suspension after a monotonic gap of over 5 s', () => {
    expect(getElapsedAfter(5001, 100)).toBeNull();
  });

  it('reports a suspension after 2 minutes of sleep that stopped the monotonic clock', () => {
    expect(getElapsedAfter(100, 120_000)).toBeNull();
  });

  it('ignores a wall clock that is set back', () => {
    expect(getElapsedAfter(100, -3_600_000)).toBe(100);
  });
});
