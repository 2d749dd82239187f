import { Text, useFitsWidth } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExercisePoster } from '@/components/figure/ExercisePoster';

const FIGURE_SIZE = 160;
/** Below this width, in text-sized points, the title needs the whole row. */
const MIN_WIDTH_FOR_FIGURE = 360;

export function PaywallHero() {
  const { t } = useTranslation();
  const fitsFigure = useFitsWidth(MIN_WIDTH_FOR_FIGURE);
  return (
    <View className="flex-row items-center">
      <View className="flex-1 gap-1 pb-1">
        <Text variant="overline" tone="accent-text">
          {t('subscription.productName')}
        </Text>
        <Text role="heading" variant="screenTitle">
          {t('paywall.title')}
        </Text>
      </View>
      {fitsFigure && <ExercisePoster exerciseId="side_plank" size={FIGURE_SIZE} />}
    </View>
  );
}
