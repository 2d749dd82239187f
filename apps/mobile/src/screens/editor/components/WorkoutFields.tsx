import { Card, SectionHeader, TextField } from '@repless/ui';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getWorkoutDurationSec } from '@/application/pro/customWorkouts';
import { Stepper } from '@/components/forms/Stepper';
import {
  ROUND_LIMITS,
  WORKOUT_NAME_LENGTH_LIMITS,
  type CustomStep,
  type WorkoutFormValues,
} from '@/domain/customWorkout';
import { formatClock } from '@/i18n/format';

type WorkoutFieldsProps = { control: Control<WorkoutFormValues>; steps: readonly CustomStep[] };

/** The name, the rounds and the total. Each field subscribes itself, so no step re-renders. */
export function WorkoutFields({ control, steps }: WorkoutFieldsProps) {
  const { t } = useTranslation();
  const { value: rounds, onChange: setRounds } = useController({ control, name: 'rounds' }).field;
  return (
    <View className="gap-3 pb-3">
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            error={
              fieldState.invalid ? t('editor.nameInvalid', WORKOUT_NAME_LENGTH_LIMITS) : undefined
            }
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            autoCapitalize="sentences"
            returnKeyType="done"
          />
        )}
      />
      <Card className="rounded-input p-0">
        <Stepper
          label={t('editor.rounds')}
          valueText={String(rounds)}
          onDecrease={rounds > ROUND_LIMITS.min ? () => setRounds(rounds - 1) : undefined}
          onIncrease={rounds < ROUND_LIMITS.max ? () => setRounds(rounds + 1) : undefined}
        />
      </Card>
      {steps.length > 0 && (
        <SectionHeader
          title={t('units.exercises', { count: steps.length })}
          detail={t('editor.total', {
            duration: formatClock(getWorkoutDurationSec(steps, rounds)),
          })}
        />
      )}
    </View>
  );
}
