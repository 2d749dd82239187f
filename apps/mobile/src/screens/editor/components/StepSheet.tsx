import { Button, ListGroup, ListRow, Sheet, SwitchRow, Text } from '@repless/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExercise } from '@/catalog';
import { TimingFields, useTimingForm } from '@/components/pro/TimingFields';
import type { Timing } from '@/domain/workout/types';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import type { StepActions } from '../useSteps';

type StepSheetProps = { index: number; stepActions: StepActions; onClose: () => void };

/** Edits one step. Every way to close the sheet keeps a valid timing. */
export function StepSheet({ index, stepActions, onClose }: StepSheetProps) {
  const { t } = useTranslation();
  const { steps, moveStep, removeStep, setStepTiming, setAllTimings } = stepActions;
  const step = steps[index];
  const { name } = useExerciseTexts()[step.exerciseId];
  const { control, handleSubmit } = useTimingForm(step);
  const [appliesToAll, setAppliesToAll] = useState(false);

  function applyTiming(timing: Timing): void {
    if (appliesToAll) setAllTimings(timing);
    else setStepTiming(index, timing);
    onClose();
  }

  function submitForm(): void {
    void handleSubmit(applyTiming)();
  }

  function submitAndMove(toIndex: number): void {
    void handleSubmit(timing => {
      applyTiming(timing);
      moveStep(index, toIndex);
    })();
  }

  return (
    <Sheet title={name} onClose={() => void handleSubmit(applyTiming, onClose)()}>
      {getExercise(step.exerciseId).sided && <Text tone="muted">{t('editor.sidedHint')}</Text>}
      <TimingFields control={control} onSubmit={submitForm} />
      {steps.length > 1 && (
        <ListGroup>
          <SwitchRow
            label={t('editor.applyToAll')}
            isOn={appliesToAll}
            onChange={setAppliesToAll}
          />
        </ListGroup>
      )}
      <Button label={t('common.done')} onPress={submitForm} />
      <ListGroup>
        {index > 0 && (
          <ListRow
            icon={ArrowUp}
            label={t('editor.moveUp')}
            hasChevron={false}
            onPress={() => submitAndMove(index - 1)}
          />
        )}
        {index < steps.length - 1 && (
          <ListRow
            icon={ArrowDown}
            label={t('editor.moveDown')}
            hasChevron={false}
            onPress={() => submitAndMove(index + 1)}
          />
        )}
        <ListRow
          icon={Trash}
          label={t('editor.remove')}
          isDestructive
          hasChevron={false}
          onPress={() => {
            onClose();
            removeStep(index);
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
