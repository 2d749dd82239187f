import { SAMPLE_PROFILE } from '../../../dev/sampleHistories';
import { firstNameSchema } from '../firstName';
import { getTiming } from '../profile';

describe('firstNameSchema', () => {
  it.each([
    ['a blank name', ' \t\u3000', null],
    ['a padded name', '  Lena ', 'Lena'],
    ['repeated spaces', 'Mary \n Ann', 'Mary Ann'],
    ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
    ['another script', 'さくら', 'さくら'],
    ['pasted direction marks', '\u202ALena\u202C', 'Lena'],
    ['30 characters outside the basic plane', '𠮷'.repeat(30), '𠮷'.repeat(30)],
    ['30 characters with padding', ` ${'a'.repeat(30)} `, 'a'.repeat(30)],
  ])('accepts %s', (_description, input, expected) => {
    expect(firstNameSchema.parse(input)).toBe(expected);
  });

  it('rejects 31 characters', () => {
    expect(firstNameSchema.safeParse('a'.repeat(31)).success).toBe(false);
  });
});

describe('getTiming', () => {
  const profile = { ...SAMPLE_PROFILE, defaultWorkSec: 60 };

  it('combines an override with the default of the level', () => {
    expect(getTiming({ ...profile, isPro: true }, 'advanced')).toEqual({
      workSec: 60,
      restSec: 15,
    });
  });

  it('ignores the override without Pro', () => {
    expect(getTiming(profile, 'beginner')).toEqual({ workSec: 30, restSec: 15 });
  });
});
