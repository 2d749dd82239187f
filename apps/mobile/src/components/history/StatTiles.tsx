import { Card, Text, useFitsWidth } from '@repless/ui';
import { View } from 'react-native';

/** On a narrower screen each tile is as wide as its text, and the tiles wrap. */
const MIN_WIDTH_FOR_EQUAL_TILES = 350;

type Stat = { label: string; value: string; spokenValue?: string };
type StatTilesProps = { stats: Stat[] };

export function StatTiles({ stats }: StatTilesProps) {
  const fitsEqualTiles = useFitsWidth(MIN_WIDTH_FOR_EQUAL_TILES);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {stats.map(({ label, value, spokenValue = value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${spokenValue}`}
          className={`grow items-center px-1.5 py-3 ${fitsEqualTiles ? 'basis-0' : ''}`}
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
