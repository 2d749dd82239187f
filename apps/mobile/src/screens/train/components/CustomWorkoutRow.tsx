import { IconButton, ListRow } from '@repless/ui';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getWorkoutDurationSec } from '@/application/pro/customWorkouts';
import { ExerciseThumbnail } from '@/components/library/ExerciseThumbnail';
import type { CustomWorkout } from '@/domain/customWorkout';
import { SEC_PER_MINUTE } from '@/domain/workout/timing';

type CustomWorkoutRowProps = {
  workout: CustomWorkout;
  isLocked: boolean;
  onEdit: () => void;
  onPlay: () => void;
};

export function CustomWorkoutRow({ workout, isLocked, onEdit, onPlay }: CustomWorkoutRowProps) {
  const { t } = useTranslation();
  const { name, steps, rounds } = workout;
  const minutes = Math.max(1, Math.round(getWorkoutDurationSec(steps, rounds) / SEC_PER_MINUTE));
  return (
    <View className="flex-row items-center pr-3.5">
      <View className="-mr-2 -ml-1.5 flex-1">
        <ListRow
          leading={<ExerciseThumbnail exerciseId={steps[0].exerciseId} size={62} />}
          label={name}
          description={`${t('units.minutes', { count: minutes })} · ${t('units.exercises', { count: steps.length })}`}
          isEmphasized
          hasChevron={false}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={isLocked ? Lock : Play}
        variant={isLocked ? 'inset' : 'inverse'}
        isFilled={!isLocked}
        label={isLocked ? t('myWorkouts.unlock', { name }) : t('train.playWorkout', { name })}
        onPress={onPlay}
      />
    </View>
  );
}
