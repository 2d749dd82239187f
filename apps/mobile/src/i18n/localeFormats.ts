export type LocaleSettings = {
  languageTag: string;
  /** `null` leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  timeZone: string | null;
};

export type LocaleFormats = {
  formatNumber: (value: number) => string;
  /** "07:12" or "7:12 AM" */
  formatTime: (timestampMs: number) => string;
  /** "11 Jan", with the year when it is not the current one. */
  formatDate: (timestampMs: number) => string;
  /** "Monday" */
  formatWeekday: (timestampMs: number) => string;
  /** "M" */
  formatWeekdayInitial: (timestampMs: number) => string;
  /** "Monday 11 January" */
  formatFullDate: (timestampMs: number) => string;
  /** "January 2027", capitalised as a heading in every language. */
  formatMonth: (timestampMs: number) => string;
};

export function createLocaleFormats({
  languageTag,
  uses24HourClock,
  timeZone,
}: LocaleSettings): LocaleFormats {
  // Creating a format is slow on Hermes, so each is created on first use and then reused.
  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (timestampMs: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return timestampMs => {
      format ??= new Intl.DateTimeFormat(languageTag, {
        ...options,
        timeZone: timeZone ?? undefined,
      });
      return format.format(timestampMs);
    };
  }

  let numberFormat: Intl.NumberFormat | undefined;
  const formatDayOfYear = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatDayWithYear = createDateFormatter({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatMonthOfYear = createDateFormatter({ month: 'long', year: 'numeric' });
  const hourCycle = uses24HourClock ? 'h23' : 'h12';

  return {
    formatNumber: value => {
      numberFormat ??= new Intl.NumberFormat(languageTag);
      return numberFormat.format(value);
    },
    formatTime: createDateFormatter({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock === null ? undefined : hourCycle,
    }),
    formatDate: timestampMs =>
      new Date(timestampMs).getFullYear() === new Date().getFullYear()
        ? formatDayOfYear(timestampMs)
        : formatDayWithYear(timestampMs),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatWeekdayInitial: createDateFormatter({ weekday: 'narrow' }),
    formatFullDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: timestampMs =>
      formatMonthOfYear(timestampMs).replace(/^./, letter => letter.toUpperCase()),
  };
}
