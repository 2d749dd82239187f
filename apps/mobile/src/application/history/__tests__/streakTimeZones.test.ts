/** @jest-environment ./apps/mobile/testing/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { deleteAllRows } from '@/data/local/erase';
import { saveSessionAt } from '@testing/sessionRecords';
import { createTestContext } from '@testing/testContext';
import { recomputeStreak } from '../progress';

declare function setTimeZone(timeZone: string): void;

const MS_PER_MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());

describe('streak across clock changes', () => {
  it.each([
    ['a 23-hour day', ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:10']],
    [
      'a 25-hour day',
      ['2027-10-30T23:50', '2027-10-31T00:05', '2027-10-31T23:55', '2027-11-01T00:10'],
    ],
  ])('counts %s as one day', async (_description, startTimes) => {
    setTimeZone('Europe/Berlin');
    const { database } = await createTestContext();
    startTimes.forEach(startTime => saveSessionAt(database, startTime));
    expect(recomputeStreak(database).current).toBe(3);
  });

  it('counts sessions at 23:59 and 00:01 as two days', async () => {
    setTimeZone('Asia/Tokyo');
    const { database } = await createTestContext();
    saveSessionAt(database, '2027-01-13T23:59');
    expect(saveSessionAt(database, '2027-01-14T00:01').streak.current).toBe(2);
  });

  it('loses no day when westward travel turns the date back', async () => {
    setTimeZone('Pacific/Auckland');
    const { database } = await createTestContext();
    saveSessionAt(database, '2027-01-13T08:00');
    saveSessionAt(database, '2027-01-14T08:00');
    setTimeZone('Pacific/Honolulu');
    expect(recomputeStreak(database).current).toBe(2);
  });
});

type SessionSample = { startedAt: number; activeSec: number };

/** Walks the calendar one day at a time, with dates from Intl instead of the code under test. */
function computeReferenceStreak(samples: SessionSample[], nowMs: number, timeZone: string) {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const isCounted = (date: string) =>
    samples
      .filter(({ startedAt }) => dateFormat.format(startedAt) === date)
      .reduce((sum, { activeSec }) => sum + activeSec, 0) >= 60;
  const getPreviousDate = (date: string) =>
    new Date(Date.parse(date) - 1).toISOString().slice(0, 10);
  const countRun = (lastDate: string): number =>
    isCounted(lastDate) ? 1 + countRun(getPreviousDate(lastDate)) : 0;

  const today = dateFormat.format(nowMs);
  return {
    current: countRun(today) || countRun(getPreviousDate(today)),
    best: Math.max(0, ...samples.map(({ startedAt }) => countRun(dateFormat.format(startedAt)))),
  };
}

describe.each([
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('streak in %s', timeZone => {
  it('equals the naive reference', async () => {
    setTimeZone(timeZone);
    const { database } = await createTestContext();
    const windowMinutes = 12 * 24 * 60;
    // Each window contains daylight saving changes of the zones above.
    const windowStart = fc.constantFrom('2027-03-08', '2027-03-26', '2027-10-28').map(Date.parse);
    const offsets = fc.array(
      fc.record({ minute: fc.nat(windowMinutes), activeSec: fc.integer({ min: 10, max: 110 }) }),
      { maxLength: 30, size: 'max' },
    );

    await fc.assert(
      fc.property(
        windowStart,
        offsets,
        fc.nat(3 * 24 * 60),
        (startMs, sessionOffsets, minutesLater) => {
          deleteAllRows(database);
          const samples = sessionOffsets.map(({ minute, activeSec }) => ({
            startedAt: startMs + minute * MS_PER_MINUTE,
            activeSec,
          }));
          samples.forEach(({ startedAt, activeSec }) =>
            saveSessionAt(database, startedAt, activeSec),
          );
          const nowMs = startMs + (windowMinutes + minutesLater) * MS_PER_MINUTE;
          jest.setSystemTime(nowMs);
          expect(recomputeStreak(database)).toMatchObject(
            computeReferenceStreak(samples, nowMs, timeZone),
          );
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});
