import { Button, EmptyState, Notice, Text } from '@repless/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STEP_COUNT_LIMITS } from '@/domain/customWorkout';

type AddExercisesButtonProps = {
  stepCount: number;
  /** After a save attempt, an empty workout shows an error. */
  isSubmitted: boolean;
  onPress: () => void;
};

/** Part of the empty state without steps, and replaced by a notice at the step limit. */
export function AddExercisesButton({ stepCount, isSubmitted, onPress }: AddExercisesButtonProps) {
  const { t } = useTranslation();

  if (stepCount >= STEP_COUNT_LIMITS.max)
    return <Notice icon={Info} message={t('editor.stepLimit', { count: STEP_COUNT_LIMITS.max })} />;

  if (stepCount === 0) {
    return (
      <View>
        {isSubmitted && <Notice icon={CircleAlert} isError message={t('editor.stepsRequired')} />}
        <EmptyState
          icon={ListOrdered}
          title={t('editor.emptyTitle')}
          message={t('editor.emptyMessage')}
        >
          <Button label={t('editor.addExercise')} icon={Plus} onPress={onPress} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View className="gap-3">
      <Button
        label={t('editor.addExercise')}
        icon={Plus}
        variant="plain"
        size="medium"
        className="min-h-14 border border-dashed border-outline"
        onPress={onPress}
      />
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {t('editor.gestureHint')}
      </Text>
    </View>
  );
}
