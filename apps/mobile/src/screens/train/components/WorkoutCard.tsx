import { Card, IconButton, Text, useFitsRowImage } from '@repless/ui';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ExerciseThumbnail } from '@/components/library/ExerciseThumbnail';

type WorkoutCardProps = {
  title: string;
  description: string;
  /** `description` with its units spelled out. */
  spokenDescription: string;
  exerciseId: string;
  onPlay: () => void;
};

/** A tap anywhere plays. A screen reader meets the text and the Play button separately. */
export function WorkoutCard({
  title,
  description,
  spokenDescription,
  exerciseId,
  onPlay,
}: WorkoutCardProps) {
  const { t } = useTranslation();
  const fitsThumbnail = useFitsRowImage();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPlay} className="active:opacity-60">
      <Card className="flex-row items-center gap-3 p-2.5 pr-3.5">
        {fitsThumbnail && <ExerciseThumbnail exerciseId={exerciseId} size={62} />}
        <View
          accessible
          role="group"
          aria-label={`${title}, ${spokenDescription}`}
          className="flex-1"
        >
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        </View>
        <IconButton
          icon={Play}
          variant="inverse"
          isFilled
          label={t('train.playWorkout', { name: title })}
          onPress={onPlay}
        />
      </Card>
    </Pressable>
  );
}
