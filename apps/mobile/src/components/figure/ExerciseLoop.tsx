import { paintFrame, type Framing } from '@repless/figure';
import { useMemo, useState } from 'react';
import { getExercise } from '@/catalog';
import { FigureCanvas } from './FigureCanvas';
import { FIGURE_THEMES, type FigureThemeName } from './figureThemes';
import { FramePlayback } from './FramePlayback';
import { createFrameRenderer, getFrameCount } from './frameRenderer';
import { useIsAppVisible } from './useIsAppVisible';
import { usePreparedFrames } from './usePreparedFrames';

const MS_PER_SECOND = 1000;

type ExerciseLoopProps = {
  exerciseId: string;
  framing: Framing;
  themeName: FigureThemeName;
  size: number;
  /** When false, the loop prepares its frames and draws nothing. */
  isVisible: boolean;
  isPlaying: boolean;
  isMirrored: boolean;
};

/**
 * Owns the frames of one exercise, which are released on unmount.
 * Its `key` must change with `exerciseId`, `framing` and `themeName`.
 */
export function ExerciseLoop({
  exerciseId,
  framing,
  themeName,
  size,
  isVisible,
  isPlaying,
  isMirrored,
}: ExerciseLoopProps) {
  const theme = FIGURE_THEMES[themeName];
  const isAppVisible = useIsAppVisible();
  const [renderer] = useState(() =>
    createFrameRenderer(getExercise(exerciseId).animation, framing, theme),
  );
  const frames = usePreparedFrames(renderer, isAppVisible);
  const scene = isVisible && isAppVisible ? renderer.getScene() : undefined;
  const firstFrame = useMemo(() => scene && paintFrame(scene, 0, theme), [scene, theme]);
  if (!scene || !firstFrame) return null;

  return (
    <FigureCanvas
      size={size}
      viewBox={scene.viewBox}
      isMirrored={isMirrored}
      testID="exercise-animation"
    >
      <FramePlayback
        firstFrame={firstFrame}
        frames={frames}
        frameCount={getFrameCount(scene)}
        durationMs={scene.timeline.durationSeconds * MS_PER_SECOND}
        isPlaying={isPlaying}
      />
    </FigureCanvas>
  );
}
