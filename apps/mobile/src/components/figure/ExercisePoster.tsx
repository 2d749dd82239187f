import type { Framing } from '@repless/figure';
import { useThemeName } from '@repless/ui';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { FigureCanvas } from './FigureCanvas';
import { getPoster } from './posterCache';

type ExercisePosterProps = {
  exerciseId: string;
  size: number;
  framing?: Framing;
  isMirrored?: boolean;
};

/** Static picture of an exercise, cropped to its most recognisable pose. */
export const ExercisePoster = memo(function ExercisePoster({
  exerciseId,
  size,
  framing = 'square',
  isMirrored,
}: ExercisePosterProps) {
  const themeName = useThemeName();
  const { viewBox, shapes } = getPoster(exerciseId, framing, themeName);
  return (
    <FigureCanvas size={size} viewBox={viewBox} isMirrored={isMirrored} testID="exercise-poster">
      {shapes.map(({ path, fill }, index) => (
        <Path key={index} d={path} fill={fill} />
      ))}
    </FigureCanvas>
  );
});
