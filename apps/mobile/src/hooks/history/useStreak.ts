import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkStreak } from '@/application/history/progress';
import { getStreak } from '@/data/local/streaks';
import { getLocalDate } from '@/domain/history/localDate';
import type { Streak } from '@/domain/history/streak';
import { useLocalQuery } from '../app/useLocalQuery';
import { useOperation } from '../app/useOperation';

export function useStreak(): Streak {
  return useLocalQuery(['streak'], getStreak);
}

/** Returns today's local date. It is read again with every streak check. */
export function useToday(): string {
  return useLocalQuery(['today'], () => getLocalDate(Date.now()));
}

/** Checks the streak on foreground and at local midnight. `launchApp` checks it at launch. */
export function useStreakChecks(): void {
  const runOperation = useOperation();

  useEffect(() => {
    let midnightTimeout: ReturnType<typeof setTimeout>;

    function scheduleMidnightCheck(): void {
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(runCheck, startOfTomorrow().getTime() - Date.now());
    }

    function runCheck(): void {
      runOperation(checkStreak);
      scheduleMidnightCheck();
    }

    scheduleMidnightCheck();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') runCheck();
    });
    return () => {
      clearTimeout(midnightTimeout);
      subscription.remove();
    };
  }, [runOperation]);
}
