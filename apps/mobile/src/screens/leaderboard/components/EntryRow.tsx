import { Text } from '@repless/ui';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { CountryFlag } from '@/components/account/CountryFlag';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/data/api/generated';
import { useEntryText } from './useEntryText';

type EntryRowProps = { entry: LeaderboardEntry; period: LeaderboardPeriod };

/** The score wraps below the name when both do not fit one line. */
export function EntryRow({ entry, period }: EntryRowProps) {
  const { rank, score, accessibilityLabel } = useEntryText(entry, period);
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className={cn(
        'min-h-14 flex-row items-center gap-2.5 px-4 py-2',
        entry.isCurrentUser && 'bg-accent-tint',
      )}
    >
      <Text weight={700} tone="muted" isTabular className="min-w-7">
        {rank}
      </Text>
      <CountryFlag countryCode={entry.countryCode} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight={600} numberOfLines={1} className="max-w-full">
          {entry.displayName}
        </Text>
        <Text weight={700}>{score}</Text>
      </View>
    </View>
  );
}
