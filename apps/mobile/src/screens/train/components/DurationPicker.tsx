import { Button, SegmentedControl, Text } from '@repless/ui';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DURATION_MINUTES } from '@/domain/workout/timing';
import { useProfile, useUpdateSettings } from '@/hooks/profile/useProfile';

type DurationPickerProps = { onOpenPreferences: () => void };

export function DurationPicker({ onOpenPreferences }: DurationPickerProps) {
  const { t } = useTranslation();
  const { durationMinutes } = useProfile();
  const updateSettings = useUpdateSettings();
  return (
    <View className="-mt-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="overline" tone="muted">
          {t('train.minutes')}
        </Text>
        <Button
          label={t('train.preferences')}
          icon={SlidersHorizontal}
          variant="link"
          size="small"
          className="px-0"
          onPress={onOpenPreferences}
        />
      </View>
      <SegmentedControl<number>
        label={t('train.minutes')}
        options={DURATION_MINUTES.map(minutes => ({
          value: minutes,
          label: String(minutes),
          accessibilityLabel: t('units.minutes', { count: minutes }),
        }))}
        value={durationMinutes}
        onChange={minutes => updateSettings({ durationMinutes: minutes })}
      />
    </View>
  );
}
