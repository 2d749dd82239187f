import { IconTile, Slider, SwitchRow, Text, useFitsRowImage } from '@repless/ui';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_VOICE_VOLUME } from '@/domain/profile';
import { useProfile, useUpdateSettings } from '@/hooks/profile/useProfile';

const VOLUME_STEP = 0.1;

type VolumeRowProps = { onSlidingComplete?: (volume: number) => void };

export function VolumeRow({ onSlidingComplete }: VolumeRowProps) {
  const { t } = useTranslation();
  const fitsIcon = useFitsRowImage();
  const { voiceVolume } = useProfile();
  const updateSettings = useUpdateSettings();
  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-x-3 px-4 py-1.5">
      {fitsIcon && <IconTile icon={Volume2} />}
      <Text aria-hidden className="shrink">
        {t('voice.volume')}
      </Text>
      <View className="min-w-28 grow">
        <Slider
          label={t('voice.volume')}
          value={voiceVolume}
          minimumValue={MIN_VOICE_VOLUME}
          maximumValue={1}
          step={VOLUME_STEP}
          onChange={volume => updateSettings({ voiceVolume: clampVolume(volume) })}
          onSlidingComplete={onSlidingComplete}
        />
      </View>
    </View>
  );
}

/** The native sliders compute in single precision and can overshoot their range. */
function clampVolume(volume: number): number {
  return Math.min(1, Math.max(MIN_VOICE_VOLUME, volume));
}

export function DuckingRow() {
  const { t } = useTranslation();
  const { duckingOn } = useProfile();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon={Music}
      label={t('voice.ducking')}
      description={t('voice.duckingDescription')}
      isOn={duckingOn}
      onChange={isOn => updateSettings({ duckingOn: isOn })}
    />
  );
}
