import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

type Countdown = { remainingSec: number; restart: () => void };

/** Starts on mount. It follows the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSec: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSec = Math.max(0, Math.round((now - startedAt) / 1000));
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return {
    remainingSec: isRunning ? durationSec - elapsedSec : 0,
    restart: () => setStartedAt(Date.now()),
  };
}
