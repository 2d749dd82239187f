import type { Language } from '@/i18n/languages';
import { loadExerciseTexts } from '@/i18n/resources';
import { EXERCISES } from '..';
import { searchExercises } from '../search';

const NO_FILTER = { query: '', pattern: null, level: null };
const searchIds = (query: string, language: Language = 'en') =>
  searchExercises(language, { ...NO_FILTER, query }).map(({ id }) => id);

describe('searchExercises', () => {
  it('lists the whole catalog for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(EXERCISES.length);
  });

  it.each(['pushup', 'Push up', ' PUSH-UP ', 'push-ups', 'ｐｕｓｈ　ｕｐ'])(
    'puts the push-up first for "%s"',
    query => {
      expect(searchIds(query)[0]).toBe('push_up');
    },
  );

  it('ignores accents', () => {
    expect(searchIds('plie')).toEqual(['plie_squat']);
  });

  it('matches words in any order', () => {
    expect(searchIds('lunge reverse')).toContain('reverse_lunge');
  });

  it('finds English names in another interface language', () => {
    expect(searchIds('glute bridge', 'ru')[0]).toBe('glute_bridge');
  });

  it('finds katakana names typed in hiragana', () => {
    expect(searchIds('すくわっと', 'ja')[0]).toBe('squat');
  });

  it.each(['de', 'ja', 'es', 'pt-PT', 'fr', 'pt-BR', 'nl', 'ru'] as const)(
    'finds every exercise by its %s name',
    language => {
      const texts = loadExerciseTexts(language);
      expect(
        EXERCISES.filter(({ id }) => !searchIds(texts[id].name, language).includes(id)),
      ).toEqual([]);
    },
  );

  it('reads pattern characters as plain text', () => {
    expect(searchIds('zz(.*')).toEqual([]);
  });

  it('filters by pattern', () => {
    const patterns = searchExercises('en', { ...NO_FILTER, pattern: 'crawl' }).map(
      ({ pattern }) => pattern,
    );
    expect(new Set(patterns)).toEqual(new Set(['crawl']));
  });

  it('includes exercises for all levels in a level filter', () => {
    const levels = searchExercises('en', { ...NO_FILTER, level: 'beginner' }).map(
      ({ level }) => level,
    );
    expect(new Set(levels)).toEqual(new Set(['beginner', 'both']));
  });
});
