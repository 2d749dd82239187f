import { Button, EmptyState, Sheet } from '@repless/ui';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/parseBackup';
import type { BackupPicker } from '@/hooks/backup/useBackupPicker';
import { BackupConfirmation } from './BackupConfirmation';

type BackupImportSheetProps = { picker: BackupPicker };

/** Opens once `picker` has a result, and shows the backup or the reason for its refusal. */
export function BackupImportSheet({ picker }: BackupImportSheetProps) {
  const { t } = useTranslation();
  const { result, isPicking, openPicker, clearResult } = picker;
  if (!result) return null;

  if (result.type === 'preview') {
    return (
      <Sheet title={t('backup.import')} onClose={clearResult}>
        <BackupConfirmation preview={result} onClose={clearResult} />
      </Sheet>
    );
  }
  const message = t(`backup.errors.${result.type}`, {
    replace: { ...result, megabytes: MAX_BACKUP_MEGABYTES },
  });
  return (
    <Sheet title={t('backup.import')} onClose={clearResult}>
      <EmptyState icon={FileX} title={t('backup.errorTitle')} message={message} />
      <Button label={t('backup.chooseAnother')} isBusy={isPicking} onPress={openPicker} />
    </Sheet>
  );
}
