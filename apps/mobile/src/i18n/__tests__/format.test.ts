import { formatClock, formatSpokenDuration } from '../format';
import { setInterfaceLanguage } from '../i18n';

describe('formatClock', () => {
  it.each([
    [7, '0:07'],
    [600, '10:00'],
    [3787, '1:03:07'],
  ])('formats %i seconds as %s', (totalSec, expected) => {
    expect(formatClock(totalSec)).toBe(expected);
  });
});

describe('formatSpokenDuration', () => {
  it.each([
    [0, '0 seconds'],
    [60, '1 minute'],
    [3787, '1 hour 3 minutes 7 seconds'],
  ])('formats %i seconds as "%s"', (totalSec, expected) => {
    setInterfaceLanguage('en');
    expect(formatSpokenDuration(totalSec)).toBe(expected);
  });
});
