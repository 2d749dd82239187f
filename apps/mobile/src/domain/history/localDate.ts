import { lightFormat } from 'date-fns/lightFormat';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const DAYS_PER_WEEK = 7;

/** Returns the calendar date of `timestampMs` in the device's time zone, as "YYYY-MM-DD". */
export function getLocalDate(timestampMs: number): string {
  return lightFormat(timestampMs, 'yyyy-MM-dd');
}

/** Returns the days since 1970-01-01. Day numbers ignore time zones and daylight saving. */
export function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the seven dates of the week of `localDate`. `firstWeekday` 0 is Sunday. */
export function listWeekDates(localDate: string, firstWeekday: number): string[] {
  const weekday = new Date(localDate).getUTCDay();
  const firstDayNumber =
    toDayNumber(localDate) - ((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => fromDayNumber(firstDayNumber + index));
}

/** Returns the timestamp of noon on `localDate` in the device's time zone, for formatting. */
export function toNoonTimestamp(localDate: string): number {
  return Date.parse(`${localDate}T12:00:00`);
}
