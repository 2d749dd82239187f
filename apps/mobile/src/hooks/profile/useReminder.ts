import { useCallback, useState } from 'react';
import { disableReminder, enableReminder, syncReminder } from '@/application/profile/reminder';
import { useAppContext } from '../app/useAppContext';
import { useForegroundEffect } from '../app/useForegroundEffect';
import { useLocale } from '../app/useLocale';
import { useOperation } from '../app/useOperation';
import { useProfile } from './useProfile';

type ReminderState = {
  /** `null` when the reminder is off, or cannot be delivered. */
  time: string | null;
  /** Only the system settings can turn notifications on. */
  isBlocked: boolean;
  setTime: (time: string | null) => void;
};

export function useReminder(): ReminderState {
  const { reminders } = useAppContext();
  const { reminderTime } = useProfile();
  const runOperation = useOperation();
  const [permission, setPermission] = useState<'granted' | 'undetermined' | 'denied'>();
  // After a first refusal, Android still reports that the app may ask again.
  const [wasRefused, setWasRefused] = useState(false);

  const refreshPermission = useCallback(
    () => void reminders.getPermission().then(setPermission),
    [reminders],
  );
  useForegroundEffect(refreshPermission);

  return {
    time: permission === 'granted' ? reminderTime : null,
    isBlocked: permission === 'denied' || (wasRefused && permission !== 'granted'),
    setTime: time =>
      runOperation(async context => {
        if (time === null) return disableReminder(context);
        setWasRefused(!(await enableReminder(context, time)));
        refreshPermission();
      }),
  };
}

/** Reschedules the reminder at launch, on foreground and when the language or time zone changes. */
export function useReminderSync(): void {
  const context = useAppContext();
  const locale = useLocale();
  useForegroundEffect(
    useCallback(() => {
      syncReminder(context).catch(error =>
        console.warn(`Failed to schedule the ${locale.language} reminder`, error),
      );
    }, [context, locale]),
  );
}
