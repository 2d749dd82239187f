import { TextField, useFitsWidth } from '@repless/ui';
import { Controller, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import {
  TIMING_FIELDS,
  TIMING_LIMITS,
  timingInputSchema,
  type TimingInput,
} from '@/domain/timingInput';
import type { Timing } from '@/domain/workout/types';

export function useTimingForm({
  workSec,
  restSec,
}: Timing): UseFormReturn<TimingInput, unknown, Timing> {
  return useForm({
    resolver: createSchemaResolver(timingInputSchema),
    defaultValues: { workSec: String(workSec), restSec: String(restSec) },
    // Typing "45" passes through "4", which must not show an error.
    mode: 'onTouched',
  });
}

const MIN_WIDTH_FOR_TWO_COLUMNS = 260;

type TimingFieldsProps = { control: Control<TimingInput, unknown, Timing>; onSubmit: () => void };

export function TimingFields({ control, onSubmit }: TimingFieldsProps) {
  const { t } = useTranslation();
  const fitsTwoColumns = useFitsWidth(MIN_WIDTH_FOR_TWO_COLUMNS);
  return (
    <View className={fitsTwoColumns ? 'flex-row gap-3' : 'gap-3'}>
      {TIMING_FIELDS.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => {
            const range = t('timing.range', TIMING_LIMITS[name]);
            return (
              <TextField
                ref={field.ref}
                label={t(`timing.${name}`)}
                hint={range}
                error={fieldState.invalid ? range : undefined}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={onSubmit}
                inputMode="numeric"
                selectTextOnFocus
                containerClassName={fitsTwoColumns ? 'min-w-0 flex-1' : undefined}
              />
            );
          }}
        />
      ))}
    </View>
  );
}
