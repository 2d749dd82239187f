import { getRetryDelayMs } from '../backoff';
import { getFlagEmoji } from '../flag';
import { displayNameSchema, emailSchema, normalizeCode } from '../inputs';

describe('emailSchema', () => {
  it.each([
    ['  Lena@Example.COM \n', 'lena@example.com'],
    ['ｌｅｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'lena@example.com'],
    ['Jörg@Bücher.example', 'jörg@bücher.example'],
  ])('normalizes %j', (text, expected) => {
    expect(emailSchema.parse(text)).toBe(expected);
  });

  it.each(['', 'lena', 'lena@example', 'le na@example.com', `${'a'.repeat(250)}@example.com`])(
    'rejects %j',
    text => expect(emailSchema.safeParse(text).success).toBe(false),
  );
});

describe('normalizeCode', () => {
  it.each(['012 345', ' 012-345\n', '０１２　３４５', 'Your code is 012345. It lasts 10 minutes.'])(
    'extracts the digits of %j',
    text => expect(normalizeCode(text)).toBe('012345'),
  );
});

describe('displayNameSchema', () => {
  it('trims and collapses spaces', () => {
    expect(displayNameSchema.parse('  Lena   K ')).toBe('Lena K');
  });

  it.each([
    [' ab ', false],
    ['さくら', true],
    ['💪'.repeat(20), true],
    ['a'.repeat(21), false],
  ])('counts the code points of %j', (text, expected) => {
    expect(displayNameSchema.safeParse(text).success).toBe(expected);
  });
});

it('maps a country code to its flag', () => {
  expect(getFlagEmoji('DE')).toBe('🇩🇪');
});

it('doubles the retry delay up to 15 minutes', () => {
  expect([1, 2, 3, 9, 5000].map(getRetryDelayMs)).toEqual([5000, 10_000, 20_000, 900_000, 900_000]);
});
