import { Text } from '@repless/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { ExerciseAnimation } from '@/components/figure/ExerciseAnimation';

const FIGURE_SIZE = 220;

export function ProWelcome() {
  const { t } = useTranslation();
  const title = t('paywall.welcomeTitle');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="grow justify-center gap-2">
      <View className="items-center">
        <ExerciseAnimation exerciseId="jumping_jack" size={FIGURE_SIZE} isPlaying />
      </View>
      <Text role="heading" variant="screenTitle" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {t('paywall.welcomeMessage')}
      </Text>
    </View>
  );
}
