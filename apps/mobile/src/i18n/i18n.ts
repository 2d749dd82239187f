import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { matchLanguage, type Language } from './languages';
import {
  loadExerciseTexts,
  loadInterfaceTexts,
  type ExerciseText,
  type InterfaceTexts,
} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InterfaceTexts };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  load: 'currentOnly',
  // A test proves that every language has every key, so English need not be parsed as a fallback.
  fallbackLng: false,
  // React Native renders no markup, and a user's own text must not be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Parses the text of `language` on first use. */
export function setInterfaceLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', loadInterfaceTexts(language));
  void i18n.changeLanguage(language);
}

function getInterfaceLanguage(): Language {
  return matchLanguage([i18n.language]);
}

export function getExerciseText(exerciseId: string): ExerciseText {
  return loadExerciseTexts(getInterfaceLanguage())[exerciseId];
}
