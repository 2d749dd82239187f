import { HeroCard, Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlameBurst } from '@/components/history/FlameBurst';
import { RollUp } from '@/components/history/RollUp';
import { useStreak } from '@/hooks/history/useStreak';

const FLAME_SIZE = 64;

export function StreakCard() {
  const { t } = useTranslation();
  const { current, best } = useStreak();
  const isLit = current > 0;
  return (
    <HeroCard
      accessible
      role="group"
      aria-label={t('progress.streakLabel', {
        current: t('units.days', { count: current }),
        best: t('units.days', { count: best }),
      })}
      className="flex-row items-center gap-3 py-4 pl-4"
    >
      <FlameBurst key={current} size={FLAME_SIZE} isLit={isLit} isAnimated={isLit} />
      <View className="flex-1 flex-row flex-wrap items-end justify-between gap-x-3">
        <View className="max-w-full">
          <RollUp key={current} isAnimated={isLit}>
            <View className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="screenTitle" className="text-[42px] leading-[48px]">
                {current}
              </Text>
              <Text variant="heading">{t('progress.dayUnit', { count: current })}</Text>
            </View>
          </RollUp>
          <Text variant="caption" tone="muted">
            {t('progress.currentStreak')}
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text variant="title">{best}</Text>
          <Text variant="caption" tone="muted">
            {t('progress.bestStreak')}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}
