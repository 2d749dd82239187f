import type { Language } from './languages';
import type englishVoice from './locales/en/voice.json';
import { englishUi } from './locales/en/ui';

export type ExerciseText = { name: string; description: string; cue: string };
export type VoiceLines = Record<keyof typeof englishVoice, string>;

/** Returns the text of every exercise by id. The file is parsed on the first call. */
export function loadExerciseTexts(_language: Language): Record<string, ExerciseText> {
  return require('./locales/en/exercises.json');
}

export function loadVoiceLines(_language: Language): VoiceLines {
  return require('./locales/en/voice.json');
}

export type InterfaceTexts = typeof englishUi;

export function loadInterfaceTexts(_language: Language): InterfaceTexts {
  return englishUi;
}
