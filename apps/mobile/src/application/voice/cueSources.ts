import type { Language } from '@/i18n/languages';
import { loadExerciseTexts, loadVoiceLines, type ExerciseText } from '@/i18n/resources';
import { getClipDurationMs } from '@/services/voice/clipDurations';

export type VoiceChoice = {
  language: Language;
  voiceSource: 'clips' | 'device';
  /** The phone's voice for `language`, or `null` when none is installed. */
  voiceId: string | null;
  firstName: string | null;
};

/** One way to make a cue audible. */
export type CueSource =
  | { type: 'clip'; key: string; durationMs: number }
  | { type: 'speech'; voiceId: string; text: string; durationMs: number };

const EXERCISE_KEY_PATTERN = /^(name|cue)_(.+)$/;

const SPEECH_STARTUP_MS = 250;
const MS_PER_LETTER = 70;
/** A kana, kanji or hangul character is at least a syllable. */
const MS_PER_SYLLABIC_CHARACTER = 170;
const SYLLABIC_CHARACTER_PATTERN = /[\u3040-\ud7af]/;

function estimateSpeechDurationMs(text: string): number {
  return Array.from(text).reduce(
    (durationMs, character) =>
      durationMs +
      (SYLLABIC_CHARACTER_PATTERN.test(character) ? MS_PER_SYLLABIC_CHARACTER : MS_PER_LETTER),
    SPEECH_STARTUP_MS,
  );
}

function getCueText(language: Language, key: string): string | undefined {
  const match = EXERCISE_KEY_PATTERN.exec(key);
  if (!match) {
    const lines: Partial<Record<string, string>> = loadVoiceLines(language);
    return lines[key];
  }
  const texts: Partial<Record<string, ExerciseText>> = loadExerciseTexts(language);
  const [, field, exerciseId] = match;
  return field === 'name' ? texts[exerciseId]?.name : texts[exerciseId]?.cue;
}

function getNamedText({ language, firstName }: VoiceChoice, key: string): string | undefined {
  if (!firstName) return undefined;
  // A replacement string would expand patterns such as "$&" in the name.
  return getCueText(language, `${key}_named`)?.replace('{{name}}', () => firstName);
}

/** Lists the sources of cue `key` in order of preference. Each is the fallback of the previous. */
export function listCueSources(voice: VoiceChoice, key: string): CueSource[] {
  const { language, voiceSource, voiceId } = voice;
  const text = getCueText(language, key);
  const durationMs = getClipDurationMs(language, key) ?? estimateSpeechDurationMs(text ?? '');
  const clip: CueSource = { type: 'clip', key, durationMs };
  if (voiceId === null || text === undefined) return [clip];

  const namedText = getNamedText(voice, key);
  const spokenText = namedText ?? text;
  const speech: CueSource = {
    type: 'speech',
    voiceId,
    text: spokenText,
    durationMs: estimateSpeechDurationMs(spokenText),
  };
  return voiceSource === 'device' || namedText !== undefined ? [speech, clip] : [clip, speech];
}

/** Returns the expected speaking time of the preferred source of cue `key`. */
export function getCueDurationMs(voice: VoiceChoice, key: string): number {
  return listCueSources(voice, key)[0].durationMs;
}
