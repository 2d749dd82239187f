export type TimeOfDay = { hour: number; minute: number };

/** Parses the stored form, "HH:mm". */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the timestamp of `time` on the current day, for formatting. */
export function toTimestampToday({ hour, minute }: TimeOfDay): number {
  return new Date().setHours(hour, minute, 0, 0);
}

const MINUTES_PER_DAY = 24 * 60;

/** Wraps around at midnight. `minutes` may be negative. */
export function addMinutes({ hour, minute }: TimeOfDay, minutes: number): TimeOfDay {
  const minuteOfDay = (hour * 60 + minute + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}
