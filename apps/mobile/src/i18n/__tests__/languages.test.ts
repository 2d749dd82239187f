import { matchLanguage } from '../languages';

describe('matchLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['pt-BR'], 'pt-BR'],
    [['pt-PT'], 'pt-PT'],
    [['pt-AO'], 'pt-PT'],
    [['ko-KR', 'ja-JP'], 'ja'],
    [['ko-KR'], 'en'],
  ])('maps %j to %s', (languageTags, expected) => {
    expect(matchLanguage(languageTags)).toBe(expected);
  });
});
