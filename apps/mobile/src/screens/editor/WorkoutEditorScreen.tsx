import { Screen } from '@repless/ui';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type FlatList } from 'react-native';
import {
  createStep,
  removeCustomWorkout,
  saveCustomWorkout,
} from '@/application/pro/customWorkouts';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import {
  STEP_COUNT_LIMITS,
  workoutFormSchema,
  type WorkoutFormValues,
} from '@/domain/customWorkout';
import { getTiming } from '@/domain/profile';
import { useOperation } from '@/hooks/app/useOperation';
import { useInitialWorkout } from '@/hooks/pro/useCustomWorkouts';
import { useProOperation } from '@/hooks/pro/useProOperation';
import { useProfile } from '@/hooks/profile/useProfile';
import type { RootScreenProps } from '@/types/navigation';
import { AddExercisesButton } from './components/AddExercisesButton';
import { DeleteWorkoutButton } from './components/DeleteWorkoutButton';
import { EditorHeader } from './components/EditorHeader';
import { ExercisePicker } from './components/ExercisePicker';
import { StepList } from './components/StepList';
import { UndoBar } from './components/UndoBar';
import { WorkoutFields } from './components/WorkoutFields';
import { useSteps, type StepField } from './useSteps';

export function WorkoutEditorScreen({ navigation, route }: RootScreenProps<'WorkoutEditor'>) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const runProOperation = useProOperation();
  const profile = useProfile();
  const isNew = route.params === undefined;
  const { id, ...defaultValues } = useInitialWorkout(route.params?.workoutId);
  const form = useForm<WorkoutFormValues>({
    resolver: createSchemaResolver(workoutFormSchema),
    defaultValues,
  });
  const { isDirty, isSubmitted } = form.formState;
  const stepActions = useSteps(form);
  const { steps, removedStep } = stepActions;
  const listRef = useRef<FlatList<StepField>>(null);
  const [isComplete, setIsComplete] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function addExercises(exerciseIds: string[]): void {
    const timing = getTiming(profile, profile.level);
    stepActions.addSteps(exerciseIds.map(exerciseId => createStep(exerciseId, timing)));
    setIsPicking(false);
  }

  function saveWorkout(): void {
    void form.handleSubmit(
      draft =>
        runProOperation(context => {
          saveCustomWorkout(context, { id, ...draft });
          setIsComplete(true);
        }),
      () => listRef.current?.scrollToOffset({ offset: 0 }),
    )();
  }

  function deleteWorkout(): void {
    runOperation(context => {
      removeCustomWorkout(context, id);
      setIsComplete(true);
    });
  }

  return (
    <>
      <View aria-hidden={isPicking} className="flex-1">
        <Screen
          isScrollable={false}
          header={
            <EditorHeader
              title={isNew ? t('editor.newTitle') : t('editor.editTitle')}
              onCancel={() => navigation.goBack()}
              onSave={saveWorkout}
            />
          }
          footer={
            removedStep && (
              <UndoBar exerciseId={removedStep.step.exerciseId} onUndo={stepActions.undoRemoval} />
            )
          }
        >
          <StepList
            listRef={listRef}
            stepActions={stepActions}
            header={<WorkoutFields control={form.control} steps={steps} />}
            footer={
              <>
                <AddExercisesButton
                  stepCount={steps.length}
                  isSubmitted={isSubmitted}
                  onPress={openPicker}
                />
                {!isNew && (
                  <DeleteWorkoutButton name={defaultValues.name} onDelete={deleteWorkout} />
                )}
              </>
            }
          />
        </Screen>
      </View>
      {isPicking && (
        <ExercisePicker
          maxCount={STEP_COUNT_LIMITS.max - steps.length}
          onAdd={addExercises}
          onClose={() => setIsPicking(false)}
        />
      )}
      <DiscardGuard hasChanges={isDirty} isComplete={isComplete} />
    </>
  );
}
