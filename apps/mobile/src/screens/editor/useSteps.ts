import { useCallback, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import type { CustomStep, WorkoutFormValues } from '@/domain/customWorkout';
import type { Timing } from '@/domain/workout/types';

/** `id` is the list key, which follows the step when it moves. */
export type StepField = CustomStep & { id: string };

type RemovedStep = { step: CustomStep; index: number };

export type StepActions = {
  steps: StepField[];
  /** The latest removal, until it is undone or steps are added. */
  removedStep: RemovedStep | null;
  addSteps: (steps: CustomStep[]) => void;
  moveStep: (fromIndex: number, toIndex: number) => void;
  removeStep: (index: number) => void;
  undoRemoval: () => void;
  setStepTiming: (index: number, timing: Timing) => void;
  setAllTimings: (timing: Timing) => void;
};

/** Edits the form's steps. `moveStep` and `removeStep` keep their identity, for memoised rows. */
export function useSteps({ control, getValues }: UseFormReturn<WorkoutFormValues>): StepActions {
  const { fields, append, insert, move, remove, replace, update } = useFieldArray({
    control,
    name: 'steps',
  });
  const [removedStep, setRemovedStep] = useState<RemovedStep | null>(null);

  const removeStep = useCallback(
    (index: number) => {
      setRemovedStep({ step: getValues('steps')[index], index });
      remove(index);
    },
    [getValues, remove],
  );

  return {
    steps: fields,
    removedStep,
    moveStep: move,
    removeStep,
    addSteps: steps => {
      // An undo after this could exceed the step limit.
      setRemovedStep(null);
      append(steps);
    },
    undoRemoval: () => {
      if (removedStep) insert(removedStep.index, removedStep.step);
      setRemovedStep(null);
    },
    setStepTiming: (index, timing) => update(index, { ...getValues('steps')[index], ...timing }),
    setAllTimings: timing => replace(getValues('steps').map(step => ({ ...step, ...timing }))),
  };
}
