import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

export type Reminder = {
  hour: number;
  minute: number;
  title: string;
  body: string;
  channelName: string;
};

export type Reminders = {
  /** `denied` means that only the system settings can grant the permission. */
  getPermission: () => Promise<'granted' | 'undetermined' | 'denied'>;
  /** Shows the system's question if it has not been answered. Resolves to true when granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
};

/** Android shows its permission question only once a channel exists. iOS ignores the call. */
async function createChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createReminders(): Reminders {
  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async channelName => {
      await createChannel(channelName);
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },
    scheduleReminder: async ({ hour, minute, title, body, channelName }) => {
      await createChannel(channelName);
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
