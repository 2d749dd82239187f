import { useColor } from '@repless/ui';
import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseAnimation } from '@/components/figure/ExerciseAnimation';
import { useWorkoutValue } from '@/hooks/workout/useWorkout';
import { getPhaseMode, getRemainingMs, getRemainingSec } from '../phaseDisplay';

const MAX_RING_SIZE = 340;
const RING_WIDTH = 12;
const FIGURE_INSET = 2 * RING_WIDTH + 12;
const RING_COLORS = { work: 'accent', recovery: 'rest', paused: 'outline' } as const;
/** The ring glides to each new value over one tick. */
const GLIDE_DURATION_MS = 100;
const easeLinearly = (progress: number): number => progress;

/** The ring and the figure inside it, as large as the space that the text leaves. */
export function CountdownRing() {
  const [size, setSize] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.floor(Math.min(layout.width, layout.height, MAX_RING_SIZE)));
  }

  return (
    <View
      aria-hidden

      className="min-h-32 grow items-center justify-center"
      onLayout={handleLayout}
    >
      {size > 0 && (
        <View
          className="absolute items-center justify-center rounded-full bg-surface"
          style={{ width: size, height: size }}
        >
          <View testID="demonstration-figure">
            <DemonstrationFigure size={size - FIGURE_INSET} />
          </View>
          <View className="absolute">
            <Ring size={size} />
          </View>
        </View>
      )}
    </View>
  );
}

type SizeProps = { size: number };

function DemonstrationFigure({ size }: SizeProps) {
  const phase = useWorkoutValue(workout => workout.phase);
  const nextExerciseId = useWorkoutValue(workout => workout.nextExercise?.id);
  const isPaused = useWorkoutValue(workout => workout.pauseReason !== null);
  return (
    <ExerciseAnimation
      exerciseId={phase.exercise.id}
      nextExerciseId={nextExerciseId}
      size={size}
      isPlaying={!isPaused}
      isMirrored={phase.side === 'right'}
      isCircular
    />
  );
}

function Ring({ size }: SizeProps) {
  const isMotionReduced = useReducedMotion();
  const phaseStartMs = useWorkoutValue(workout => workout.phase.startMs);
  const remainingPercent = useWorkoutValue(workout => {
    const remainingMs = isMotionReduced ? getRemainingSec(workout) * 1000 : getRemainingMs(workout);
    return (100 * remainingMs) / workout.phase.durationMs;
  });
  const ringColor = useColor(RING_COLORS[useWorkoutValue(getPhaseMode)]);
  const trackColor = useColor('inset');
  return (
    <AnimatedCircularProgress
      key={phaseStartMs}
      size={size}
      width={RING_WIDTH}
      prefill={remainingPercent}
      fill={remainingPercent}
      duration={isMotionReduced ? 1 : GLIDE_DURATION_MS}
      easing={easeLinearly}
      rotation={0}
      lineCap="round"
      tintColor={ringColor}
      backgroundColor={trackColor}
    />
  );
}
