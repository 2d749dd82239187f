import { findProfile, updateProfile } from '@/data/local/profiles';
import { parseTimeOfDay } from '@/domain/timeOfDay';
import { i18n } from '@/i18n/i18n';
import { writeLocalData, type AppContext } from '../context';

/** Makes the scheduled reminder match the profile, the time zone and the interface language. */
export async function syncReminder(context: AppContext): Promise<void> {
  const reminderTime = findProfile(context.database)?.reminderTime;
  if (!reminderTime) {
    await context.reminders.cancelReminder();
    return;
  }
  if ((await context.reminders.getPermission()) !== 'granted') return;
  await context.reminders.scheduleReminder({
    ...parseTimeOfDay(reminderTime),
    title: i18n.t('reminder.notificationTitle'),
    body: i18n.t('reminder.notificationBody'),
    channelName: i18n.t('reminder.title'),
  });
}

/** Asks for the notification permission. Resolves to false, and stores nothing, on a refusal. */
export async function enableReminder(context: AppContext, reminderTime: string): Promise<boolean> {
  if (!(await context.reminders.requestPermission(i18n.t('reminder.title')))) return false;
  writeLocalData(context, database => updateProfile(database, { reminderTime }));
  await syncReminder(context);
  return true;
}

export async function disableReminder(context: AppContext): Promise<void> {
  writeLocalData(context, database => updateProfile(database, { reminderTime: null }));
  await syncReminder(context);
}
