import { Button, EmptyState, Screen } from '@repless/ui';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { finishWorkout } from '@/application/workout/finishWorkout';
import { useAppContext } from '@/hooks/app/useAppContext';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { dismissOutcome, useWorkoutStore } from '@/stores/workoutStore';
import { SavedSession } from './components/SavedSession';

export function SummaryScreen() {
  const { t } = useTranslation();
  const context = useAppContext();
  const outcome = useWorkoutStore(state => state.outcome);
  useBackHandler(dismissOutcome);

  const doneButton = <Button label={t('common.done')} onPress={dismissOutcome} />;
  switch (outcome?.type) {
    case undefined:
      return null;
    case 'saved':
      return (
        <Screen footer={doneButton}>
          <SavedSession summary={outcome.summary} wasRecovered={outcome.wasRecovered} />
        </Screen>
      );
    case 'discarded':
      return (
        <Screen footer={doneButton}>
          <EmptyState
            icon={TimerOff}
            title={t('summary.discardedTitle')}
            message={t('summary.discardedMessage')}
          />
        </Screen>
      );
    case 'saveFailed':
      return (
        <Screen
          footer={
            <>
              <Button
                label={t('common.tryAgain')}
                onPress={() => finishWorkout(context, outcome.checkpoint, outcome)}
              />
              <Button label={t('summary.later')} variant="secondary" onPress={dismissOutcome} />
            </>
          }
        >
          <EmptyState
            icon={TriangleAlert}
            title={t('summary.saveFailedTitle')}
            message={t('summary.saveFailedMessage')}
          />
        </Screen>
      );
  }
}
