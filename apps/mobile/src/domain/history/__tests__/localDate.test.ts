import { listWeekDates } from '../localDate';

describe('listWeekDates', () => {
  const sunday = '2027-01-10';

  it('ends a Monday week on Sunday', () => {
    expect(listWeekDates(sunday, 1).at(-1)).toBe(sunday);
  });

  it('starts a Sunday week on Sunday', () => {
    expect(listWeekDates(sunday, 0)[0]).toBe(sunday);
  });
});
