import { Text, useIsWindowShort } from '@repless/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlameBurst } from '@/components/history/FlameBurst';
import { RollUp } from '@/components/history/RollUp';
import type { SessionSummary } from '@/domain/history/outcome';
import { useProfile } from '@/hooks/profile/useProfile';

const FLAME_SIZE = 104;
const COMPACT_FLAME_SIZE = 60;

function getHeadline(
  t: TFunction,
  { streak, streakChange, isNewBest }: SessionSummary,
): { title: string; message: string } {
  const streakTitle = t('summary.streakDays', { count: streak.current });
  switch (streakChange.type) {
    case 'belowMinimum':
      return {
        title: t('summary.secondsToGo', { count: streakChange.missingSec }),
        message: t('summary.belowMinimum'),
      };
    case 'expired':
      return { title: t('summary.savedTitle'), message: t('summary.expired') };
    case 'extended':
      return {
        title: streakTitle,
        message: isNewBest ? t('summary.newBest') : t('summary.extended'),
      };
    case 'started':
    case 'alreadyCounted':
      return { title: streakTitle, message: t(`summary.${streakChange.type}`) };
  }
}

type StreakHeadlineProps = { summary: SessionSummary; isAnimated: boolean };

export function StreakHeadline({ summary, isAnimated }: StreakHeadlineProps) {
  const { t } = useTranslation();
  const { firstName } = useProfile();
  const isCompact = useIsWindowShort();
  const { title, message } = getHeadline(t, summary);
  const isLit =
    summary.streakChange.type !== 'belowMinimum' && summary.streakChange.type !== 'expired';
  const praise = firstName
    ? t('summary.wellDoneNamed', { name: firstName })
    : t('summary.wellDone');

  return (
    <View className="items-center gap-1 pt-4 pb-3">
      <View
        className={`mb-3 rounded-full ${isCompact ? 'p-2' : 'p-3.5'} ${isLit ? 'bg-accent-tint' : 'bg-inset'}`}
      >
        <View className={`rounded-full bg-surface ${isCompact ? 'p-4' : 'p-[30px]'}`}>
          <FlameBurst
            size={isCompact ? COMPACT_FLAME_SIZE : FLAME_SIZE}
            isLit={isLit}
            isAnimated={isAnimated}
          />
        </View>
      </View>
      <RollUp isAnimated={isAnimated}>
        <Text role="heading" variant="screenTitle" className="text-center">
          {title}
        </Text>
      </RollUp>
      <Text tone="muted" className="text-center">
        {isLit ? `${praise} ${message}` : message}
      </Text>
    </View>
  );
}
