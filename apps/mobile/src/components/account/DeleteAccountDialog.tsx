import { ConfirmDialog, useToast } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/application/account/account';
import { hasErrorCode } from '@/data/api/apiError';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';
import { useErrorMessage } from '@/hooks/account/useErrorMessage';

type DeleteAccountDialogProps = { onCancel: () => void };

/** Its parent unmounts it once the user is signed out, so those outcomes are shown as toasts. */
export function DeleteAccountDialog({ onCancel }: DeleteAccountDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const request = useAccountRequest(deleteAccount);
  const errorMessage = useErrorMessage(request.error);

  function confirmDeletion(): void {
    request.mutateAsync().then(
      () => showToast(t('account.deleted')),
      error => {
        if (hasErrorCode(error, 'unauthorized')) showToast(t('account.notDeleted'));
      },
    );
  }

  return (
    <ConfirmDialog
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      confirmLabel={t('account.delete')}
      isBusy={request.isPending}
      error={errorMessage}
      onConfirm={confirmDeletion}
      // A request that has been sent cannot be cancelled, and its failure must be seen.
      onCancel={() => {
        if (!request.isPending) onCancel();
      }}
    />
  );
}
