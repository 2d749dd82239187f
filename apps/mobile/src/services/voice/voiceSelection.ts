import type { Voice } from 'expo-speech';
import type { Language } from '@/i18n/languages';

/** The preferred accent. Only the two Portuguese languages require theirs. */
const PREFERRED_TAGS: Record<Language, string> = {
  en: 'en-US',
  de: 'de-DE',
  ja: 'ja-JP',
  es: 'es-ES',
  'pt-PT': 'pt-PT',
  fr: 'fr-FR',
  'pt-BR': 'pt-BR',
  nl: 'nl-NL',
  ru: 'ru-RU',
};

/** Android marks voices that need a connection only in their identifier. */
const NETWORK_VOICE_PATTERN = /network/i;
const LOCAL_VOICE_PATTERN = /local/i;
/** Apple's sound-effect voices ("Bells", "Zarvox") and its robotic Eloquence voices. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

export function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0];
}

function matchesLanguage(voice: Voice, language: Language): boolean {
  const hasRegion = language !== getLanguageCode(language);
  return language === (hasRegion ? voice.language : getLanguageCode(voice.language));
}

/** Each criterion outweighs all later ones together. */
function scoreVoice(voice: Voice, language: Language): number {
  const criteria = [
    !NOVELTY_VOICE_PATTERN.test(voice.identifier),
    LOCAL_VOICE_PATTERN.test(voice.identifier),
    voice.language === PREFERRED_TAGS[language],
    String(voice.quality) === 'Enhanced',
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

/** Returns the identifier of the best offline voice for `language`, or `null` if there is none. */
export function selectVoiceId(voices: readonly Voice[], language: Language): string | null {
  const candidates = voices
    .filter(voice => matchesLanguage(voice, language))
    .filter(voice => !NETWORK_VOICE_PATTERN.test(voice.identifier))
    .sort((first, second) => scoreVoice(second, language) - scoreVoice(first, language));
  return candidates.length > 0 ? candidates[0].identifier : null;
}
