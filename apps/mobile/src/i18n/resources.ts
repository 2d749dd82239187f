import type { Language } from './languages';
import type englishUi from './locales/en/ui.json';
import type englishVoice from './locales/en/voice.json';

export type InterfaceTexts = typeof englishUi;
export type ExerciseText = { name: string; description: string; cue: string };
export type VoiceLines = Record<keyof typeof englishVoice, string>;

type Loaders = Record<'ui' | 'exercises' | 'voice', () => unknown>;

/** Metro evaluates a module on its first `require`, so only the files in use are parsed. */
const LOADERS: Record<Language, Loaders> = {
  en: {
    ui: (): unknown => require('./locales/en/ui.json'),
    exercises: (): unknown => require('./locales/en/exercises.json'),
    voice: (): unknown => require('./locales/en/voice.json'),
  },
  de: {
    ui: (): unknown => require('./locales/de/ui.json'),
    exercises: (): unknown => require('./locales/de/exercises.json'),
    voice: (): unknown => require('./locales/de/voice.json'),
  },
  ja: {
    ui: (): unknown => require('./locales/ja/ui.json'),
    exercises: (): unknown => require('./locales/ja/exercises.json'),
    voice: (): unknown => require('./locales/ja/voice.json'),
  },
  es: {
    ui: (): unknown => require('./locales/es/ui.json'),
    exercises: (): unknown => require('./locales/es/exercises.json'),
    voice: (): unknown => require('./locales/es/voice.json'),
  },
  'pt-PT': {
    ui: (): unknown => require('./locales/pt-PT/ui.json'),
    exercises: (): unknown => require('./locales/pt-PT/exercises.json'),
    voice: (): unknown => require('./locales/pt-PT/voice.json'),
  },
  fr: {
    ui: (): unknown => require('./locales/fr/ui.json'),
    exercises: (): unknown => require('./locales/fr/exercises.json'),
    voice: (): unknown => require('./locales/fr/voice.json'),
  },
  'pt-BR': {
    ui: (): unknown => require('./locales/pt-BR/ui.json'),
    exercises: (): unknown => require('./locales/pt-BR/exercises.json'),
    voice: (): unknown => require('./locales/pt-BR/voice.json'),
  },
  nl: {
    ui: (): unknown => require('./locales/nl/ui.json'),
    exercises: (): unknown => require('./locales/nl/exercises.json'),
    voice: (): unknown => require('./locales/nl/voice.json'),
  },
  ru: {
    ui: (): unknown => require('./locales/ru/ui.json'),
    exercises: (): unknown => require('./locales/ru/exercises.json'),
    voice: (): unknown => require('./locales/ru/voice.json'),
  },
};

export function loadInterfaceTexts(language: Language): InterfaceTexts {
  return LOADERS[language].ui() as InterfaceTexts;
}

/** Returns the text of every exercise by id. */
export function loadExerciseTexts(language: Language): Record<string, ExerciseText> {
  return LOADERS[language].exercises() as Record<string, ExerciseText>;
}

export function loadVoiceLines(language: Language): VoiceLines {
  return LOADERS[language].voice() as VoiceLines;
}
