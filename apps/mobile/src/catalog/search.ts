import { matchesLevel, type Level, type Pattern } from '@/domain/exercise';
import { createSearchIndex, searchItems, type SearchIndex } from '@/domain/search';
import type { Language } from '@/i18n/languages';
import { loadExerciseTexts } from '@/i18n/resources';
import { EXERCISES } from '.';
import type { CatalogExercise } from './types';

export type ExerciseFilter = { query: string; pattern: Pattern | null; level: Level | null };

const indexByLanguage = new Map<Language, SearchIndex<CatalogExercise>>();

function getSearchIndex(language: Language): SearchIndex<CatalogExercise> {
  const cachedIndex = indexByLanguage.get(language);
  if (cachedIndex) return cachedIndex;
  const textsByLanguage = [loadExerciseTexts(language), loadExerciseTexts('en')];
  const index = createSearchIndex(EXERCISES, ({ id }) =>
    textsByLanguage.map(texts => texts[id].name),
  );
  indexByLanguage.set(language, index);
  return index;
}

/** Searches the names in `language` and in English. */
export function searchExercises(
  language: Language,
  { query, pattern, level }: ExerciseFilter,
): CatalogExercise[] {
  return searchItems(getSearchIndex(language), query).filter(
    exercise =>
      (pattern === null || exercise.pattern === pattern) &&
      (level === null || matchesLevel(exercise, level)),
  );
}
