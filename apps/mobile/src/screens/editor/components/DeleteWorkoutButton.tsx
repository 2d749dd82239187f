import { Button, ConfirmDialog } from '@repless/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

type DeleteWorkoutButtonProps = { name: string; onDelete: () => void };

export function DeleteWorkoutButton({ name, onDelete }: DeleteWorkoutButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('editor.delete')}
        icon={Trash}
        variant="destructiveLink"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('editor.deleteTitle', { name })}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
