import { Card, Text } from '@repless/ui';
import { View } from 'react-native';

type Stat = { label: string; value: string; spokenValue?: string };
type StatTilesProps = { stats: Stat[] };

export function StatTiles({ stats }: StatTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {stats.map(({ label, value, spokenValue = value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${spokenValue}`}
          className="min-w-[27%] grow items-center px-2 py-3"
        >
          <Text variant="headline">{value}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
