import { loadExerciseTexts, type ExerciseText } from '@/i18n/resources';
import { useLocale } from '../app/useLocale';

/** Returns the text of every exercise by id, in the interface language. */
export function useExerciseTexts(): Record<string, ExerciseText> {
  return loadExerciseTexts(useLocale().language);
}
