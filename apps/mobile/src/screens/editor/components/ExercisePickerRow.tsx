import { OptionRow } from '@repless/ui';
import { memo } from 'react';
import { useExerciseRowProps } from '@/components/library/useExerciseRowProps';
import type { Exercise } from '@/domain/exercise';

type ExercisePickerRowProps = {
  exercise: Exercise;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (exerciseId: string) => void;
};

export const ExercisePickerRow = memo(function ExercisePickerRow({
  exercise,
  onToggle,
  ...stateProps
}: ExercisePickerRowProps) {
  const rowProps = useExerciseRowProps(exercise);
  return (
    <OptionRow
      role="checkbox"
      {...rowProps}
      {...stateProps}
      onPress={() => onToggle(exercise.id)}
    />
  );
});
