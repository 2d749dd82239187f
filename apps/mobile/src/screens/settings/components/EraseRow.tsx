import { ConfirmDialog, ListRow } from '@repless/ui';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseLocalData } from '@/application/profile/eraseLocalData';
import { useOperation } from '@/hooks/app/useOperation';

export function EraseRow() {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Eraser}
        label={t('settings.erase')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.eraseTitle')}
          message={t('settings.eraseMessage')}
          confirmLabel={t('settings.eraseConfirm')}
          onConfirm={() => {
            setIsConfirming(false);
            runOperation(eraseLocalData);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
