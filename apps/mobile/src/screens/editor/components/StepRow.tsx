import { Card, Icon, SwipeToDelete, Text, Touchable, useFitsWidth } from '@repless/ui';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { ExerciseThumbnail } from '@/components/library/ExerciseThumbnail';
import type { CustomStep } from '@/domain/customWorkout';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { TimingPills } from './TimingPills';

const HANDLE_DRAG_DELAY_MS = 120;
/** Below this width, in text-sized points, the timing needs the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 340;

type StepRowProps = CustomStep & {
  index: number;
  isLast: boolean;
  onEdit: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
};

/** A tap edits, a long press drags and a swipe removes. A screen reader has an action for each. */
export const StepRow = memo(function StepRow({
  exerciseId,
  workSec,
  restSec,
  index,
  isLast,
  onEdit,
  onMove,
  onRemove,
}: StepRowProps) {
  const { t } = useTranslation();
  const fitsThumbnail = useFitsWidth(MIN_WIDTH_FOR_THUMBNAIL);
  const startDrag = useReorderableDrag();
  const { name } = useExerciseTexts()[exerciseId];
  const timingSummary = t('timing.summary', {
    work: t('units.seconds', { count: workSec }),
    rest: t('units.seconds', { count: restSec }),
  });
  const editStep = (): void => onEdit(index);
  const removeStep = (): void => onRemove(index);
  const actions = [
    { name: 'activate', label: t('editor.editStep', { name }), run: editStep },
    index > 0 && { name: 'moveUp', label: t('editor.moveUp'), run: () => onMove(index, index - 1) },
    !isLast && {
      name: 'moveDown',
      label: t('editor.moveDown'),
      run: () => onMove(index, index + 1),
    },
    { name: 'delete', label: t('editor.remove'), run: removeStep },
  ].filter(action => action !== false);

  return (
    <View className="pb-2.5">
      <Card className="p-px">
        <View className="overflow-hidden rounded-[22px]">
          <SwipeToDelete onDelete={removeStep}>
            <View className="flex-row bg-surface">
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={editStep}
                onLongPress={startDrag}
                className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-60"
              >
                {fitsThumbnail && (
                  <View className="-ml-1.5">
                    <ExerciseThumbnail exerciseId={exerciseId} size={62} />
                  </View>
                )}
                <View
                  testID="workout-step"
                  accessible
                  role="group"
                  aria-label={`${name}, ${timingSummary}`}
                  accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
                  onAccessibilityAction={({ nativeEvent }) =>
                    actions.find(action => action.name === nativeEvent.actionName)?.run()
                  }
                  className="flex-1 gap-1.5"
                >
                  <Text weight={700}>{name}</Text>
                  <TimingPills workSec={workSec} restSec={restSec} />
                </View>
              </Pressable>
              <Touchable
                label={t('editor.editStep', { name })}
                onPress={editStep}
                onLongPress={startDrag}
                delayLongPress={HANDLE_DRAG_DELAY_MS}
                className="w-11 items-center justify-center"
              >
                <Icon icon={GripVertical} color="muted" />
              </Touchable>
            </View>
          </SwipeToDelete>
        </View>
        {/* Covers the swipe action's colour, which shows through the antialiased corners. */}
        <View className="pointer-events-none absolute inset-0 rounded-[23px] border-2 border-surface" />
      </Card>
    </View>
  );
});
