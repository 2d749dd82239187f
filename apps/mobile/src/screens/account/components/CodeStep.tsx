import { Button, NavigationHeader, Screen, Text, TextField } from '@repless/ui';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { signIn } from '@/application/account/account';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { hasErrorCode } from '@/data/api/apiError';
import { CODE_LENGTH, codeSchema, normalizeCode } from '@/domain/account/inputs';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { RequestErrorNotice } from './RequestErrorNotice';
import { ResendButton } from './ResendButton';

const formSchema = z.object({ code: codeSchema });

type CodeStepProps = {
  email: string;
  onSignedIn: (result: { needsDisplayName: boolean }) => void;
  onBack: () => void;
};

export function CodeStep({ email, onSignedIn, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const request = useAccountRequest(signIn);
  const form = useForm({ resolver: createSchemaResolver(formSchema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const isRejected = hasErrorCode(request.error, 'invalid_code');
  const rejectionMessage = isRejected ? t('signIn.codeInvalid') : undefined;

  // Leaving this step during the request would sign in without closing the screen.
  function goBack(): void {
    if (!request.isPending) onBack();
  }
  useBackHandler(goBack);

  function submitCode(): void {
    if (request.isPending) return;
    void form.handleSubmit(({ code }) =>
      request.mutate({ email, code }, { onSuccess: onSignedIn }),
    )();
  }

  function changeCode(text: string): void {
    const code = normalizeCode(text);
    if (code === field.value || request.isPending) return;
    field.onChange(code);
    request.reset();
    if (code.length === CODE_LENGTH) submitCode();
  }

  function clearCode(): void {
    form.reset();
    if (request.isError) request.reset();
  }

  return (
    <Screen
      header={<NavigationHeader onBack={goBack} />}
      footer={
        <>
          <RequestErrorNotice error={isRejected ? null : request.error} />
          <Button label={t('account.signIn')} isBusy={request.isPending} onPress={submitCode} />
        </>
      }
    >
      <Text role="heading" variant="headline">
        {t('signIn.codeTitle')}
      </Text>
      <View className="gap-1">
        <Text tone="muted">{t('signIn.codeMessage')}</Text>
        <Text weight={700} numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      {/* No maxLength: it would cut off a pasted code that contains spaces. */}
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint')}
        error={fieldState.invalid ? t('signIn.codeIncomplete') : rejectionMessage}
        value={field.value}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        className="min-h-13 text-[30px] tracking-[10px]"
      />
      <ResendButton email={email} onResent={clearCode} />
    </Screen>
  );
}
