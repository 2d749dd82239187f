import { Button, Text, useToast } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { requestSignInCode } from '@/application/account/account';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';
import { useCountdown } from '@/hooks/account/useCountdown';
import { RequestErrorNotice } from './RequestErrorNotice';

const RESEND_DELAY_SEC = 30;

type ResendButtonProps = { email: string; onResent: () => void };

export function ResendButton({ email, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const request = useAccountRequest(requestSignInCode);
  const { remainingSec, restart } = useCountdown(RESEND_DELAY_SEC);

  function confirmResend(): void {
    restart();
    showToast(t('signIn.resent'));
    onResent();
  }

  if (remainingSec > 0)
    return (
      <Text variant="caption" tone="muted" isTabular className="py-3 text-center">
        {t('signIn.resendCountdown', { count: remainingSec })}
      </Text>
    );
  return (
    <>
      <Button
        label={t('signIn.resend')}
        variant="link"
        size="medium"
        isBusy={request.isPending}
        onPress={() => request.mutate(email, { onSuccess: confirmResend })}
      />
      <RequestErrorNotice error={request.error} />
    </>
  );
}
