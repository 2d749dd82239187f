import { Card, Text } from '@repless/ui';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { CountryFlag } from '@/components/account/CountryFlag';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/data/api/generated';
import { RankBadge } from './RankBadge';
import { useEntryText } from './useEntryText';

/** The cards keep rank order for screen readers; the first two swap columns visually. */
const COLUMNS = [
  { offsetClassName: 'left-[33.333%]', cardClassName: 'pb-7' },
  { offsetClassName: 'right-[33.333%]', cardClassName: 'pb-4' },
  { offsetClassName: '', cardClassName: 'pb-2' },
];
export const PODIUM_SIZE = COLUMNS.length;

type PodiumCardProps = { entry: LeaderboardEntry; period: LeaderboardPeriod; className: string };

function PodiumCard({ entry, period, className }: PodiumCardProps) {
  const { score, accessibilityLabel } = useEntryText(entry, period);
  return (
    <Card
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className={cn('items-center px-1.5 pt-3', entry.isCurrentUser && 'bg-accent-tint', className)}
    >
      <RankBadge rank={entry.rank} size={46} isHighlighted={entry.rank === 1} />
      <Text
        variant="caption"
        weight={700}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        className="mt-1.5 max-w-full"
      >
        {entry.displayName}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <CountryFlag countryCode={entry.countryCode} />
        <Text variant="caption" tone="muted">
          {score}
        </Text>
      </View>
    </Card>
  );
}

type PodiumProps = { entries: LeaderboardEntry[]; period: LeaderboardPeriod };

export function Podium({ entries, period }: PodiumProps) {
  return (
    <View className="-mx-1 flex-row items-end">
      {COLUMNS.map(({ offsetClassName, cardClassName }, index) => (
        <View key={index} className={cn('flex-1 px-1', offsetClassName)}>
          <PodiumCard entry={entries[index]} period={period} className={cardClassName} />
        </View>
      ))}
    </View>
  );
}
