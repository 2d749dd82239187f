import { IconButton, ListGroup, Sheet, Text } from '@repless/ui';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DuckingRow, VolumeRow } from '@/components/profile/audioRows';
import { useWorkoutValue } from '@/hooks/workout/useWorkout';
import { formatClock, formatSpokenDuration } from '@/i18n/format';

export function PlayerHeader() {
  const { t } = useTranslation();
  const title = useWorkoutValue(workout => workout.title);
  const round = useWorkoutValue(workout => workout.round);
  const roundCount = useWorkoutValue(workout => workout.roundCount);
  const [isSoundSheetOpen, setIsSoundSheetOpen] = useState(false);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="overline" tone="muted" numberOfLines={1}>
            {roundCount > 1
              ? `${t('player.round', { round, total: roundCount })} · ${title}`
              : title}
          </Text>
          <ElapsedTime />
        </View>
        <IconButton
          icon={Volume2}
          label={t('player.sound')}
          onPress={() => setIsSoundSheetOpen(true)}
        />
      </View>
      <WorkoutProgressBar />
      {isSoundSheetOpen && (
        <Sheet title={t('player.sound')} onClose={() => setIsSoundSheetOpen(false)}>
          <ListGroup>
            <VolumeRow />
            <DuckingRow />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

function useWorkoutSeconds(): { activeSec: number; totalSec: number | null } {
  const activeSec = useWorkoutValue(({ activeMs }) => Math.floor(activeMs / 1000));
  const totalSec = useWorkoutValue(({ totalMs }) =>
    totalMs === null ? null : Math.floor(totalMs / 1000),
  );
  return { activeSec, totalSec };
}

function ElapsedTime() {
  const { t } = useTranslation();
  const { activeSec, totalSec } = useWorkoutSeconds();
  const elapsed = formatSpokenDuration(activeSec);
  const label =
    totalSec === null
      ? t('player.elapsed', { elapsed })
      : t('player.elapsedOfTotal', { elapsed, total: formatSpokenDuration(totalSec) });
  return (
    <View accessible role="timer" aria-label={label} className="flex-row gap-1">
      <Text testID="elapsed-time" variant="heading" isTabular>
        {formatClock(activeSec)}
      </Text>
      <Text variant="heading" tone="muted" isTabular>
        / {totalSec === null ? '∞' : formatClock(totalSec)}
      </Text>
    </View>
  );
}

function WorkoutProgressBar() {
  const { activeSec, totalSec } = useWorkoutSeconds();
  if (totalSec === null) return null;
  return (
    <View className="h-1 overflow-hidden rounded-full bg-inset">
      <View
        className="h-1 rounded-full bg-foreground"
        style={{ width: `${(100 * activeSec) / totalSec}%` }}
      />
    </View>
  );
}
