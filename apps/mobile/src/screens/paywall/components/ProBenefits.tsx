import { IconTile, Text } from '@repless/ui';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const BENEFITS = [
  { key: 'workouts', icon: ListOrdered },
  { key: 'favourites', icon: Star },
  { key: 'timing', icon: Timer },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <View className="gap-3.5 pb-2">
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text weight={700}>{t(`paywall.benefits.${key}.title`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`paywall.benefits.${key}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
