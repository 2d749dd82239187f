import { useNavigation } from '@react-navigation/native';
import { Button, NavigationHeader, Notice, Screen } from '@repless/ui';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseBrowser } from '@/components/library/ExerciseBrowser';
import { STEP_COUNT_LIMITS } from '@/domain/customWorkout';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { ExercisePickerRow } from './ExercisePickerRow';

type ExercisePickerProps = {
  maxCount: number;
  /** Receives the ids in the order of their selection. */
  onAdd: (exerciseIds: string[]) => void;
  onClose: () => void;
};

/** The library as a multi-select that covers the editor while it is mounted. */
export function ExercisePicker({ maxCount, onAdd, onClose }: ExercisePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  const isFull = count >= maxCount;

  useBackHandler(onClose);
  // A swipe back would leave the editor below the picker.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const toggleExercise = useCallback(
    (exerciseId: string) =>
      setSelectedIds(ids =>
        ids.includes(exerciseId)
          ? ids.filter(id => id !== exerciseId)
          : [...ids, exerciseId].slice(0, maxCount),
      ),
    [maxCount],
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('editor.pickerTitle')}
      className="absolute inset-0"
    >
      <Screen
        isScrollable={false}
        header={<NavigationHeader title={t('editor.pickerTitle')} onBack={onClose} />}
        footer={
          <>
            {isFull && (
              <Notice
                icon={Info}
                message={t('editor.stepLimit', { count: STEP_COUNT_LIMITS.max })}
              />
            )}
            <Button
              label={count === 0 ? t('editor.pickerPrompt') : t('editor.addSelected', { count })}
              isDisabled={count === 0}
              onPress={() => onAdd(selectedIds)}
            />
          </>
        }
      >
        <ExerciseBrowser
          renderRow={exercise => {
            const isSelected = selectedIds.includes(exercise.id);
            return (
              <ExercisePickerRow
                exercise={exercise}
                isSelected={isSelected}
                isDisabled={isFull && !isSelected}
                onToggle={toggleExercise}
              />
            );
          }}
        />
      </Screen>
    </View>
  );
}
