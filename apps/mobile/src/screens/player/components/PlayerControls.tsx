import { Button, ConfirmDialog, IconButton, useFitsWidth } from '@repless/ui';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useWorkoutControls, useWorkoutValue } from '@/hooks/workout/useWorkout';
import { getPhaseMode } from '../phaseDisplay';

/** Below this width, in text-sized points, the main button has room for its icon only. */
const MIN_WIDTH_FOR_LABEL = 350;

export function PlayerControls() {
  const { t } = useTranslation();
  const fitsLabel = useFitsWidth(MIN_WIDTH_FOR_LABEL);
  const controls = useWorkoutControls();
  const mode = useWorkoutValue(getPhaseMode);
  const canSkip = useWorkoutValue(workout => workout.canSkip);
  const hasStarted = useWorkoutValue(workout => workout.phase.type !== 'getReady');
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isPaused = mode === 'paused';

  function requestStop(): void {
    controls?.pause();
    setIsConfirmingStop(true);
  }

  function cancelStop(): void {
    setIsConfirmingStop(false);
    controls?.resume();
  }

  useBackHandler(requestStop);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon={Square} label={t('player.stop')} isLarge isFilled onPress={requestStop} />
      <Button
        label={isPaused ? t('player.resume') : t('player.pause')}
        icon={isPaused ? Play : Pause}
        isIconFilled
        isLabelHidden={!fitsLabel}
        variant={mode === 'recovery' ? 'rest' : 'primary'}
        className="min-h-16 flex-1 px-3"
        onPress={() => (isPaused ? controls?.resume() : controls?.pause())}
      />
      <IconButton
        icon={SkipForward}
        label={t('player.skip')}
        isLarge
        isFilled
        isDisabled={!canSkip}
        onPress={() => controls?.skip()}
      />
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('player.stopTitle')}
          message={hasStarted ? t('player.stopMessage') : t('player.stopEarlyMessage')}
          confirmLabel={t('player.stopConfirm')}
          cancelLabel={t('player.stopCancel')}
          isDestructive={false}
          onConfirm={() => controls?.stop()}
          onCancel={cancelStop}
        />
      )}
    </View>
  );
}
