import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@repless/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useExerciseRowProps } from '@/components/library/useExerciseRowProps';
import type { Exercise } from '@/domain/exercise';
import { FavouriteButton } from './FavouriteButton';

type LibraryRowProps = { exercise: Exercise };

export const LibraryRow = memo(function LibraryRow({ exercise }: LibraryRowProps) {
  const navigation = useNavigation();
  const rowProps = useExerciseRowProps(exercise);
  return (
    <View className="flex-row items-center pr-1.5">
      <View className="-mr-3 flex-1">
        <ListRow
          {...rowProps}
          hasChevron={false}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        />
      </View>
      <FavouriteButton exerciseId={exercise.id} variant="plain" />
    </View>
  );
});
