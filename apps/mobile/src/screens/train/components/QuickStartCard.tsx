import { Button, HeroCard, Text, useFitsWidth } from '@repless/ui';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { ExercisePoster } from '@/components/figure/ExercisePoster';
import type { Streak } from '@/domain/history/streak';
import { useStreak, useToday } from '@/hooks/history/useStreak';

const MAX_FIGURE_SIZE = 136;
const FIGURE_WIDTH_RATIO = 0.35;
/** Below this width, in text-sized points, the text needs the whole card. */
const MIN_WIDTH_FOR_FIGURE = 300;

function getTodayStatus(
  { current, lastActiveDate }: Streak,
  today: string,
): 'noStreak' | 'open' | 'counted' {
  if (current === 0 || lastActiveDate === null) return 'noStreak';
  return lastActiveDate < today ? 'open' : 'counted';
}

type QuickStartCardProps = { onPlay: () => void };

export function QuickStartCard({ onPlay }: QuickStartCardProps) {
  const { t } = useTranslation();
  const fitsFigure = useFitsWidth(MIN_WIDTH_FOR_FIGURE);
  const figureSize = Math.min(MAX_FIGURE_SIZE, useWindowDimensions().width * FIGURE_WIDTH_RATIO);
  const todayStatus = getTodayStatus(useStreak(), useToday());
  return (
    <HeroCard className="flex-row items-center py-3 pr-2">
      <View className="flex-1 items-start gap-1 py-2">
        <Text variant="overline" tone={todayStatus === 'counted' ? 'rest' : 'muted'}>
          {t(`train.today.${todayStatus}`)}
        </Text>
        <Text variant="headline">{t('kinds.quick')}</Text>
        <Button
          label={t('train.play')}
          accessibilityLabel={t('train.playWorkout', { name: t('kinds.quick') })}
          icon={Play}
          isIconFilled
          onPress={onPlay}
          className="mt-2 min-h-12 px-5"
        />
      </View>
      {fitsFigure && (
        <View className="-mx-3">
          <ExercisePoster exerciseId="jumping_jack" size={figureSize} />
        </View>
      )}
    </HeroCard>
  );
}
