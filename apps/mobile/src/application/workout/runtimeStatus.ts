import type { Phase } from '@/domain/workout/types';
import { getExerciseText, i18n } from '@/i18n/i18n';
import type { RuntimeStatus } from '@/services/workout-runtime/types';

export function getRuntimeStatus(phase: Phase, isPaused: boolean): RuntimeStatus {
  const phaseLabel = isPaused ? i18n.t('player.paused') : i18n.t(`player.phases.${phase.type}`);
  return {
    isPaused,
    title: `${phaseLabel} · ${getExerciseText(phase.exercise.id).name}`,
    labels: {
      channelName: i18n.t('player.notificationChannel'),
      pause: i18n.t('player.pause'),
      resume: i18n.t('player.resume'),
      skip: i18n.t('player.skip'),
    },
  };
}
