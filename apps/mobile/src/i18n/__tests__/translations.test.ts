import { i18n, setInterfaceLanguage } from '../i18n';
import { LANGUAGES, type Language } from '../languages';
import { loadExerciseTexts, loadInterfaceTexts, loadVoiceLines } from '../resources';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(texts).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: value }
        : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

function loadAllTexts(language: Language) {
  return flattenTexts({
    ui: loadInterfaceTexts(language),
    exercises: loadExerciseTexts(language),
    voice: loadVoiceLines(language),
  });
}

const listPlaceholders = (text: string) => (text.match(/{{.*?}}/g) ?? []).sort();
const englishTexts = loadAllTexts('en');
const getEnglishText = (key: string) => englishTexts[key.replace(PLURAL_SUFFIX, '_other')];

describe.each(TRANSLATED_LANGUAGES)('%s', language => {
  const texts = loadAllTexts(language);

  it('has every key, with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  it('has the placeholders of the English text', () => {
    const mismatches = Object.entries(texts).filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !== String(listPlaceholders(getEnglishText(key))),
    );
    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect(Object.entries(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('leaves no sentence in English', () => {
    const isSentence = (text: string) => /[a-z] [a-z].*[.!?]$/.test(text);
    expect(
      Object.entries(texts).filter(
        ([key, text]) => isSentence(text) && text === getEnglishText(key),
      ),
    ).toEqual([]);
  });

  it('keeps an English exercise name only as a loanword for under a quarter of the catalog', () => {
    const nameEntries = Object.entries(texts).filter(([key]) => /^exercises\..*\.name$/.test(key));
    const englishEntries = nameEntries.filter(([key, name]) => name === englishTexts[key]);
    expect(englishEntries.length).toBeLessThan(nameEntries.length / 4);
  });

  it('gives every exercise its own name', () => {
    const names = Object.values(loadExerciseTexts(language)).map(({ name }) => name.toLowerCase());
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});

describe.each(['ru', 'ja'] as const)('%s exercise text', language => {
  it('contains no Latin word', () => {
    expect(
      Object.values(flattenTexts(loadExerciseTexts(language))).filter(text =>
        /[a-z]{2}/i.test(text),
      ),
    ).toEqual([]);
  });
});

describe('interpolation', () => {
  it.each([
    [1, '1 день'],
    [2, '2 дня'],
    [5, '5 дней'],
    [21, '21 день'],
  ])('picks the Russian plural of %i', (count, expected) => {
    setInterfaceLanguage('ru');
    expect(i18n.t('units.days', { count }).replace(/\s/, ' ')).toBe(expected);
  });

  it.each(['{{name}}', '$t(common.back)', '<b>$&</b>'])('keeps the name "%s" as text', name => {
    setInterfaceLanguage('en');
    expect(i18n.t('summary.wellDoneNamed', { name })).toBe(`Well done, ${name}.`);
  });
});
