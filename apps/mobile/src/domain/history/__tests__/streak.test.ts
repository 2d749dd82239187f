import { toDayNumber } from '../localDate';
import { computeStreak, getStreakChange } from '../streak';

const computeFromDates = (dates: string[], today: string) =>
  computeStreak(dates.map(toDayNumber), today);

describe('computeStreak', () => {
  const threeDays = ['2027-01-10', '2027-01-11', '2027-01-12'];

  it('is zero without a counted day', () => {
    expect(computeFromDates([], '2027-01-12')).toEqual({
      current: 0,
      best: 0,
      lastActiveDate: null,
    });
  });

  it('counts a run that ends today', () => {
    expect(computeFromDates(threeDays, '2027-01-12').current).toBe(3);
  });

  it('keeps a run that ended yesterday', () => {
    expect(computeFromDates(threeDays, '2027-01-13').current).toBe(3);
  });

  it('resets the current streak after a missed day', () => {
    expect(computeFromDates(threeDays, '2027-01-14')).toMatchObject({ current: 0, best: 3 });
  });

  it('keeps a run that ends tomorrow, as after westward travel', () => {
    expect(computeFromDates(threeDays, '2027-01-11').current).toBe(3);
  });

  it('continues across a leap day', () => {
    expect(computeFromDates(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01').current).toBe(
      3,
    );
  });
});

describe('getStreakChange', () => {
  it.each([
    [0, 25, 0, { type: 'belowMinimum', missingSec: 35 }],
    [25, 60, 1, { type: 'started' }],
    [0, 600, 7, { type: 'extended' }],
    [60, 70, 7, { type: 'alreadyCounted' }],
    [0, 180, 0, { type: 'expired' }],
  ])(
    'classifies a day going from %i s to %i s with streak %i',
    (daySecBefore, daySecAfter, currentStreak, expected) => {
      expect(getStreakChange({ daySecBefore, daySecAfter, currentStreak })).toEqual(expected);
    },
  );
});
