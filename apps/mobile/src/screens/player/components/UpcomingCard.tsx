import { Card, IconButton, Text, useFitsRowImage } from '@repless/ui';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/library/ExerciseThumbnail';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { useWorkoutControls, useWorkoutValue } from '@/hooks/workout/useWorkout';
import { isPreparingPhase } from '../phaseDisplay';

const CARD_CLASS_NAME = 'min-h-[76px] flex-row items-center gap-3 px-2.5 py-2';

/** Shows the next exercise during work, and its cue while the user gets into position. */
export function UpcomingCard() {
  const { t } = useTranslation();
  const exerciseTexts = useExerciseTexts();
  const fitsThumbnail = useFitsRowImage();
  const controls = useWorkoutControls();
  const isPreparing = useWorkoutValue(workout => isPreparingPhase(workout.phase));
  const nextExercise = useWorkoutValue(workout => workout.nextExercise);
  const pauseReason = useWorkoutValue(workout => workout.pauseReason);
  const canSwap = useWorkoutValue(workout => workout.canSwap);

  if (pauseReason !== null)
    return <MessageCard message={t(`player.pauseReasons.${pauseReason}`)} />;
  if (!nextExercise) return <MessageCard message={t('player.lastExercise')} />;

  const { name, cue } = exerciseTexts[nextExercise.id];
  const hasThumbnail = !isPreparing && fitsThumbnail;
  return (
    <Card className={CARD_CLASS_NAME}>
      {hasThumbnail && <ExerciseThumbnail exerciseId={nextExercise.id} size={56} />}
      <View className={hasThumbnail ? 'flex-1' : 'flex-1 pl-2'}>
        <Text variant="overline" tone="muted">
          {isPreparing ? t('library.cue') : t('player.nextUp')}
        </Text>
        <Text testID="upcoming-text" weight={isPreparing ? 500 : 700}>
          {isPreparing ? cue : name}
        </Text>
      </View>
      {canSwap && (
        <IconButton
          icon={Shuffle}
          variant="plain"
          label={t('player.swap')}
          onPress={() => controls?.swapNextExercise()}
        />
      )}
    </Card>
  );
}

type MessageCardProps = { message: string };

function MessageCard({ message }: MessageCardProps) {
  return (
    <Card className={CARD_CLASS_NAME}>
      <Text tone="muted" className="flex-1 text-center">
        {message}
      </Text>
    </Card>
  );
}
