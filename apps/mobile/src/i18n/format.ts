import { i18n } from './i18n';

const SEC_PER_MINUTE = 60;
const SEC_PER_HOUR = 3600;

function splitDuration(totalSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSec / SEC_PER_HOUR),
    minutes: Math.floor((totalSec % SEC_PER_HOUR) / SEC_PER_MINUTE),
    seconds: totalSec % SEC_PER_MINUTE,
  };
}

/** Formats whole seconds as "3:07" or "1:03:07". */
export function formatClock(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** Formats whole seconds for a screen reader, such as "3 minutes 7 seconds". */
export function formatSpokenDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const parts = [
    hours > 0 && i18n.t('units.hours', { count: hours }),
    minutes > 0 && i18n.t('units.minutes', { count: minutes }),
    (seconds > 0 || totalSec === 0) && i18n.t('units.seconds', { count: seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}
