import { Text, useFitsWidth, useIsWindowShort } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { useWorkoutValue } from '@/hooks/workout/useWorkout';
import { formatClock, formatSpokenDuration } from '@/i18n/format';
import { getPhaseMode, getRemainingSec, isPreparingPhase } from '../phaseDisplay';

const LABEL_TONES = { work: 'accent-text', recovery: 'rest', paused: 'muted' } as const;
const MAX_LABEL_SCALE = 1.2;
const MIN_WIDTH_FOR_PREFIX = 300;

export function PhaseReadout() {
  const { t } = useTranslation();
  const exerciseTexts = useExerciseTexts();
  const phase = useWorkoutValue(workout => workout.phase);
  const mode = useWorkoutValue(getPhaseMode);
  const isCompact = useIsWindowShort();
  const fitsPrefix = useFitsWidth(MIN_WIDTH_FOR_PREFIX);

  const phaseLabel = mode === 'paused' ? t('player.paused') : t(`player.phases.${phase.type}`);
  const sideLabel =
    phase.type === 'work' && phase.side ? ` · ${t(`player.sides.${phase.side}`)}` : '';
  const nameVariant = isCompact ? 'title' : 'headline';
  const isPreparing = isPreparingPhase(phase);
  return (
    <View className="items-center">
      <Text
        testID="phase-label"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        variant="overline"
        tone={LABEL_TONES[mode]}
        className="text-center text-[14px] leading-[20px]"
      >
        {phaseLabel + sideLabel}
      </Text>
      <Countdown isCompact={isCompact} />
      {/* Two lines are reserved, so that the ring keeps its size from one exercise to the next. */}
      <Text
        testID="exercise-name"
        variant={nameVariant}
        className={isCompact ? 'min-h-[54px] text-center' : 'min-h-16 text-center'}
      >
        {isPreparing && fitsPrefix && (
          <Text variant={nameVariant} tone="muted">
            {t('player.nextUpPrefix')}{' '}
          </Text>
        )}
        {exerciseTexts[phase.exercise.id].name}
      </Text>
    </View>
  );
}

type CountdownProps = { isCompact: boolean };

function Countdown({ isCompact }: CountdownProps) {
  const { t } = useTranslation();
  const remainingSec = useWorkoutValue(getRemainingSec);
  return (
    <Text
      role="timer"
      aria-label={t('player.remaining', { duration: formatSpokenDuration(remainingSec) })}
      variant="countdown"
      isTabular
      className={isCompact ? 'text-[56px] leading-[62px]' : undefined}
    >
      {formatClock(remainingSec)}
    </Text>
  );
}
