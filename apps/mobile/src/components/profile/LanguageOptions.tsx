import { Icon, ListGroup, OptionRow } from '@repless/ui';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import type { VoiceProfile } from '@/application/profile/voiceSettings';
import { useVoicePreview } from '@/hooks/voice/useVoicePreview';
import { LANGUAGES, LANGUAGE_NAMES, type Language } from '@/i18n/languages';

type LanguageOptionsProps = { voice: VoiceProfile; onChange: (language: Language) => void };

/** Choosing a language plays a sample of its voice. */
export function LanguageOptions({ voice, onChange }: LanguageOptionsProps) {
  const { t } = useTranslation();
  const { isPlaying, playPreview } = useVoicePreview();

  function selectLanguage(voiceLanguage: Language): void {
    onChange(voiceLanguage);
    playPreview({ ...voice, voiceLanguage }, 'preview');
  }

  return (
    <ListGroup role="radiogroup" aria-label={t('voice.language')}>
      {LANGUAGES.map(language => {
        const isSelected = language === voice.voiceLanguage;
        return (
          <OptionRow
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={isSelected}
            onPress={() => selectLanguage(language)}
            trailing={isSelected && isPlaying && <Icon icon={AudioLines} color="accent-text" />}
          />
        );
      })}
    </ListGroup>
  );
}
