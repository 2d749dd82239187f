import { useThemeName } from '@repless/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseLoop } from './ExerciseLoop';
import { ExercisePoster } from './ExercisePoster';

type ExerciseAnimationProps = {
  exerciseId: string;
  size: number;
  isPlaying: boolean;
  /** Shows the second side of a sided exercise. */
  isMirrored?: boolean;
  /** Fits the whole motion inside the circle of diameter `size` instead of the square. */
  isCircular?: boolean;
  /** Prepared ahead, so that it moves as soon as it becomes `exerciseId`. */
  nextExerciseId?: string;
};

/** Looping demonstration of an exercise; its poster under reduced motion. */
export const ExerciseAnimation = memo(function ExerciseAnimation({
  exerciseId,
  size,
  isPlaying,
  isMirrored = false,
  isCircular = false,
  nextExerciseId = exerciseId,
}: ExerciseAnimationProps) {
  const themeName = useThemeName();
  const isMotionReduced = useReducedMotion();
  const framing = isCircular ? 'circle' : 'square';

  if (isMotionReduced) {
    return (
      <ExercisePoster
        exerciseId={exerciseId}
        size={size}
        framing={framing}
        isMirrored={isMirrored}
      />
    );
  }
  return (
    <View style={{ width: size, height: size }}>
      {[...new Set([exerciseId, nextExerciseId])].map(loopExerciseId => (
        <ExerciseLoop
          key={`${loopExerciseId}:${framing}:${themeName}`}
          exerciseId={loopExerciseId}
          framing={framing}
          themeName={themeName}
          size={size}
          isVisible={loopExerciseId === exerciseId}
          isPlaying={isPlaying}
          isMirrored={isMirrored}
        />
      ))}
    </View>
  );
});
