import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from './useEntranceProgress';

const ROLL_DELAY_MS = 550;
const ROLL_DISTANCE = 44;

type RollUpProps = { isAnimated: boolean; children: ReactNode };

/** Rolls `children` up into view, like the digit of a counter. */
export function RollUp({ isAnimated, children }: RollUpProps) {
  const progress = useEntranceProgress(isAnimated, ROLL_DELAY_MS);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ translateY: (1 - progress.get()) * ROLL_DISTANCE }],
  }));
  return (
    <View className="overflow-hidden">
      <Animated.View style={style}>{children}</Animated.View>
    </View>
  );
}
