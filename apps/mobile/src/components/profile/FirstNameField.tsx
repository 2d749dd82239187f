import { TextField } from '@repless/ui';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_FIRST_NAME_LENGTH, firstNameSchema } from '@/domain/firstName';

export const nameFormSchema = z.object({ firstName: firstNameSchema });

type FirstNameFieldProps = {
  control: Control<z.input<typeof nameFormSchema>, unknown, z.output<typeof nameFormSchema>>;
  autoFocus?: boolean;
  onSubmit: () => void;
};

export function FirstNameField({ control, autoFocus, onSubmit }: FirstNameFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'firstName' });
  return (
    <TextField
      label={t('name.label')}
      hint={t('name.hint')}
      error={fieldState.invalid ? t('name.tooLong', { max: MAX_FIRST_NAME_LENGTH }) : undefined}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmit}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
