import { Button } from '@repless/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { BackupImportSheet } from '@/components/backup/BackupImportSheet';
import { useBackupPicker } from '@/hooks/backup/useBackupPicker';

export function RestoreBackupButton() {
  const { t } = useTranslation();
  const picker = useBackupPicker();
  return (
    <>
      <Button
        label={t('backup.restore')}
        icon={FileDown}
        variant="link"
        size="medium"
        isBusy={picker.isPicking}
        onPress={picker.openPicker}
      />
      <BackupImportSheet picker={picker} />
    </>
  );
}
