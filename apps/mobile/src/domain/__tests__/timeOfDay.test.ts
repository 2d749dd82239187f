import { addMinutes, parseTimeOfDay, serializeTimeOfDay } from '../timeOfDay';

describe('addMinutes', () => {
  it.each([
    ['07:55', 5, '08:00'],
    ['23:30', 60, '00:30'],
    ['00:00', -5, '23:55'],
  ])('moves %s by %i minutes to %s', (time, minutes, expected) => {
    expect(serializeTimeOfDay(addMinutes(parseTimeOfDay(time), minutes))).toBe(expected);
  });
});
