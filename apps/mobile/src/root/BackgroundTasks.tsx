import { useUploadQueue } from '@/hooks/account/useUploadQueue';
import { useStreakChecks } from '@/hooks/history/useStreak';
import { useProStatusSync } from '@/hooks/pro/useProStatusSync';
import { useReminderSync } from '@/hooks/profile/useReminder';

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  useStreakChecks();
  useReminderSync();
  useProStatusSync();
  useUploadQueue();
  return null;
}
