import { Text, useColor } from '@repless/ui';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { AchievementType } from '@/domain/history/achievements';

/** Outlines in a 100-unit square centred on the origin: hexagon, shield, circle and diamond. */
const SHAPE_PATHS: Record<AchievementType, string> = {
  streak: 'M0 -45L39 -22.5V22.5L0 45L-39 22.5V-22.5Z',
  sessions: 'M0 -44L37 -33V2C37 23 21 37 0 45C-21 37 -37 23 -37 2V-33Z',
  minutes: 'M0 -42A42 42 0 1 1 0 42A42 42 0 1 1 0 -42Z',
  infinite: 'M0 -45L45 0L0 45L-45 0Z',
};

const LABEL_SIZE_RATIO = 0.29;

type AchievementBadgeProps = {
  type: AchievementType;
  value: number;
  isUnlocked: boolean;
  size?: number;
};

export function AchievementBadge({ type, value, isUnlocked, size = 56 }: AchievementBadgeProps) {
  const fillColor = useColor(isUnlocked ? 'accent-fill' : 'inset');
  const lineColor = useColor(isUnlocked ? 'highlight' : 'outline');
  const label = value >= 1000 ? `${value / 1000}k` : String(value);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Path
            d={SHAPE_PATHS[type]}
            fill={fillColor}
            stroke={fillColor}
            strokeWidth={9}
            strokeLinejoin="round"
          />
          <G transform="scale(0.84)">
            <Path
              d={SHAPE_PATHS[type]}
              fill="none"
              stroke={lineColor}
              strokeOpacity={isUnlocked ? 1 : 0.4}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        weight={800}
        tone={isUnlocked ? 'on-accent' : 'muted'}
        style={{ fontSize: size * LABEL_SIZE_RATIO }}
      >
        {label}
      </Text>
    </View>
  );
}
