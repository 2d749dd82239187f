import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { ExerciseThumbnail } from './ExerciseThumbnail';

type ExerciseRowProps = {
  label: string;
  description: string;
  leading: ReactElement;
  isEmphasized: boolean;
};

/** Returns the props that show `exercise` in a `ListRow` or an `OptionRow`. */
export function useExerciseRowProps({ id, pattern, level }: Exercise): ExerciseRowProps {
  const { t } = useTranslation();
  return {
    label: useExerciseTexts()[id].name,
    description: `${t(`patterns.${pattern}`)} · ${t(`levels.${level}`)}`,
    leading: (
      <View className="-my-0.5 -ml-1.5">
        <ExerciseThumbnail exerciseId={id} />
      </View>
    ),
    isEmphasized: true,
  };
}
