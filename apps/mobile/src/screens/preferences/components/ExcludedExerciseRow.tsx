import { useNavigation } from '@react-navigation/native';
import { IconButton, ListRow, useToast } from '@repless/ui';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { includeExercise } from '@/application/preferences/preferences';
import { useExerciseRowProps } from '@/components/library/useExerciseRowProps';
import type { Exercise } from '@/domain/exercise';
import { useOperation } from '@/hooks/app/useOperation';

type ExcludedExerciseRowProps = { exercise: Exercise };

export function ExcludedExerciseRow({ exercise }: ExcludedExerciseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperation();
  const showToast = useToast();
  const rowProps = useExerciseRowProps(exercise);
  const name = rowProps.label;

  function removeExclusion(): void {
    runOperation(context => {
      includeExercise(context, exercise.id);
      showToast(t('exclusions.included', { name }));
    });
  }

  return (
    <View className="flex-row items-center pr-3">
      <View className="-mr-3 flex-1">
        <ListRow
          {...rowProps}
          hasChevron={false}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        />
      </View>
      <IconButton
        icon={Undo2}
        variant="inset"
        label={t('exclusions.include', { name })}
        onPress={removeExclusion}
      />
    </View>
  );
}
