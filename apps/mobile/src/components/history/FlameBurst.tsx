import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Flame } from './Flame';
import { useEntranceProgress } from './useEntranceProgress';

const FLAME_DELAY_MS = 150;
const SPARK_DELAY_MS = 300;
const SPARK_ANGLES_DEG = [0, 36, 72, 108, 144, 180, 216, 252, 288, 324];

type FlameBurstProps = { size: number; isLit: boolean; isAnimated: boolean };

/** The streak's flame. When animated, it springs in and sparks burst from it. */
export function FlameBurst({ size, isLit, isAnimated }: FlameBurstProps) {
  const flameProgress = useEntranceProgress(isAnimated, FLAME_DELAY_MS);
  const sparkProgress = useEntranceProgress(isAnimated, SPARK_DELAY_MS);
  const flameStyle = useAnimatedStyle(() => ({ transform: [{ scale: flameProgress.get() }] }));
  return (
    <View className="items-center justify-center">
      {isAnimated &&
        SPARK_ANGLES_DEG.map(angleDeg => (
          <Spark key={angleDeg} angleDeg={angleDeg} distance={size} progress={sparkProgress} />
        ))}
      <Animated.View testID="streak-flame" style={flameStyle}>
        <Flame size={size} isLit={isLit} />
      </Animated.View>
    </View>
  );
}

type SparkProps = { angleDeg: number; distance: number; progress: SharedValue<number> };

function Spark({ angleDeg, distance, progress }: SparkProps) {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.8, 0.97], [0, 1, 1, 0], 'clamp'),
    transform: [{ rotate: `${angleDeg}deg` }, { translateY: -distance * progress.get() }],
  }));
  return <Animated.View className="absolute h-3.5 w-1.5 rounded-full bg-accent" style={style} />;
}
