import { useNavigation } from '@react-navigation/native';
import { Button, NavigationHeader, Screen, Text, TextField } from '@repless/ui';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestSignInCode } from '@/application/account/account';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { hasErrorCode } from '@/data/api/apiError';
import { emailSchema } from '@/domain/account/inputs';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';
import { RequestErrorNotice } from './RequestErrorNotice';

const formSchema = z.object({ email: emailSchema });

type EmailStepProps = {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
};

export function EmailStep({ defaultEmail, onCodeSent, onBack }: EmailStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useAccountRequest(requestSignInCode);
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const isRejected = hasErrorCode(request.error, 'validation_failed');

  function submitEmail(): void {
    if (request.isPending) return;
    void handleSubmit(({ email }) =>
      request.mutate(email, { onSuccess: () => onCodeSent(email) }),
    )();
  }

  return (
    <Screen
      header={
        <NavigationHeader
          onBack={onBack}
          trailing={
            <Button
              label={t('legal.privacy.title')}
              variant="link"
              size="small"
              onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
            />
          }
        />
      }
      footer={
        <>
          <RequestErrorNotice error={isRejected ? null : request.error} />
          <Button label={t('signIn.sendCode')} isBusy={request.isPending} onPress={submitEmail} />
        </>
      }
    >
      <Text role="heading" variant="headline">
        {t('signIn.emailTitle')}
      </Text>
      <Text tone="muted">{t('signIn.emailMessage')}</Text>
      <TextField
        label={t('signIn.emailLabel')}
        hint={t('signIn.emailHint')}
        error={fieldState.invalid || isRejected ? t('signIn.emailInvalid') : undefined}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          if (request.isError) request.reset();
        }}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        className="text-[17px]"
      />
    </Screen>
  );
}
