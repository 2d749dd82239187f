import { Button, EmptyState, Screen } from '@repless/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useWorkoutStore } from '@/stores/workoutStore';

/** A workout runs outside React, so it survives the error and can still be ended and saved here. */
export function RenderFailureScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const controls = useWorkoutStore(state => (state.snapshot ? state.controls : null));

  function endWorkout(): void {
    controls?.stop();
    resetErrorBoundary();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
          {controls && (
            <Button label={t('player.stopConfirm')} variant="secondary" onPress={endWorkout} />
          )}
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.renderTitle')}
        message={t('errors.renderMessage')}
      />
    </Screen>
  );
}
