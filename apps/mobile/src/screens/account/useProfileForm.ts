import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updatePublicProfile } from '@/application/account/account';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { hasErrorCode } from '@/data/api/apiError';
import { DISPLAY_NAME_LENGTH, displayNameSchema } from '@/domain/account/inputs';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';
import { useInvalidateLeaderboard } from '@/hooks/account/useLeaderboard';
import { useLocale } from '@/hooks/app/useLocale';
import { useProfile } from '@/hooks/profile/useProfile';
import { loadCountryNames } from '@/i18n/countries/countryNames';

const formSchema = z.object({ displayName: displayNameSchema, countryCode: z.string().nullable() });

type ProfileForm = z.input<typeof formSchema> & {
  setDisplayName: (displayName: string) => void;
  setCountryCode: (countryCode: string | null) => void;
  displayNameError: string | undefined;
  /** A failed save that the display name did not cause. */
  requestError: Error | null;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  save: () => void;
};

/** A new profile starts with the device's region, if that is a country (`419` is not). */
function useDefaultValues(): z.input<typeof formSchema> {
  const { displayName, countryCode } = useProfile();
  const { language, regionCode } = useLocale();
  if (displayName !== null) return { displayName, countryCode };
  const isCountry = regionCode !== null && regionCode in loadCountryNames(language);
  return { displayName: '', countryCode: isCountry ? regionCode : null };
}

export function useProfileForm(): ProfileForm {
  const { t } = useTranslation();
  const request = useAccountRequest(updatePublicProfile);
  const invalidateLeaderboard = useInvalidateLeaderboard();
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(formSchema),
    defaultValues: useDefaultValues(),
  });
  const name = useController({ control, name: 'displayName' });
  const country = useController({ control, name: 'countryCode' });

  function getDisplayNameError(): string | undefined {
    if (name.fieldState.invalid) return t('leaderboardProfile.lengthError', DISPLAY_NAME_LENGTH);
    if (hasErrorCode(request.error, 'display_name_taken')) return t('leaderboardProfile.nameTaken');
    if (hasErrorCode(request.error, 'validation_failed'))
      return t('leaderboardProfile.nameInvalid');
    return undefined;
  }
  const displayNameError = getDisplayNameError();

  return {
    displayName: name.field.value,
    countryCode: country.field.value,
    setDisplayName: displayName => {
      name.field.onChange(displayName);
      if (request.isError) request.reset();
    },
    setCountryCode: country.field.onChange,
    displayNameError,
    requestError: displayNameError === undefined ? request.error : null,
    hasChanges: formState.isDirty,
    isSaving: request.isPending,
    isSaved: request.isSuccess,
    save: () => {
      if (request.isPending) return;
      void handleSubmit(values => request.mutate(values, { onSuccess: invalidateLeaderboard }))();
    },
  };
}
