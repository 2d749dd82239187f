import { ListGroup, ListRow, OptionRow, SectionHeader, Sheet, SwitchRow, Text } from '@repless/ui';
import Languages from 'lucide-react-native/icons/languages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Speech from 'lucide-react-native/icons/speech';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DuckingRow, VolumeRow } from '@/components/profile/audioRows';
import { LanguageOptions } from '@/components/profile/LanguageOptions';
import { VOICE_SOURCES } from '@/domain/profile';
import { useProfile, useUpdateSettings } from '@/hooks/profile/useProfile';
import { useHasDeviceVoice } from '@/hooks/voice/useHasDeviceVoice';
import { useVoicePreview } from '@/hooks/voice/useVoicePreview';
import { LANGUAGE_NAMES } from '@/i18n/languages';

export function VoiceSection() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateSettings = useUpdateSettings();
  const hasDeviceVoice = useHasDeviceVoice(profile.voiceLanguage);
  const { playPreview } = useVoicePreview();
  const [openSheet, setOpenSheet] = useState<'language' | 'source' | null>(null);

  return (
    <>
      <SectionHeader title={t('voice.title')} />
      <ListGroup>
        <ListRow
          icon={Languages}
          label={t('voice.language')}
          value={LANGUAGE_NAMES[profile.voiceLanguage]}
          onPress={() => setOpenSheet('language')}
        />
        {hasDeviceVoice && (
          <ListRow
            icon={Speech}
            label={t('voice.source')}
            value={t(`voice.sources.${profile.voiceSource}`)}
            onPress={() => setOpenSheet('source')}
          />
        )}
        <SwitchRow
          icon={Megaphone}
          label={t('voice.shoutouts')}
          isOn={profile.shoutoutsOn}
          onChange={shoutoutsOn => updateSettings({ shoutoutsOn })}
        />
        <VolumeRow onSlidingComplete={() => playPreview(profile, 'get_ready')} />
        <DuckingRow />
      </ListGroup>
      {hasDeviceVoice === false && profile.firstName !== null && (
        <Text variant="caption" tone="muted" className="px-1">
          {t('voice.noDeviceVoice')}
        </Text>
      )}

      {openSheet === 'language' && (
        <Sheet title={t('voice.language')} onClose={() => setOpenSheet(null)}>
          <LanguageOptions
            voice={profile}
            onChange={voiceLanguage => updateSettings({ voiceLanguage })}
          />
        </Sheet>
      )}
      {openSheet === 'source' && (
        <Sheet title={t('voice.source')} onClose={() => setOpenSheet(null)}>
          <ListGroup role="radiogroup" aria-label={t('voice.source')}>
            {VOICE_SOURCES.map(voiceSource => (
              <OptionRow
                key={voiceSource}
                label={t(`voice.sources.${voiceSource}`)}
                description={t(`voice.sourceDescriptions.${voiceSource}`)}
                isSelected={voiceSource === profile.voiceSource}
                onPress={() => {
                  updateSettings({ voiceSource });
                  playPreview({ ...profile, voiceSource }, 'preview');
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
