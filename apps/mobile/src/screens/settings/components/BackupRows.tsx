import { ListGroup, ListRow, useColor } from '@repless/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { exportBackup } from '@/application/backup/exportBackup';
import { BackupImportSheet } from '@/components/backup/BackupImportSheet';
import { useBackupPicker } from '@/hooks/backup/useBackupPicker';
import { useExclusiveOperation } from '@/hooks/backup/useExclusiveOperation';

export function BackupRows() {
  const { t } = useTranslation();
  const picker = useBackupPicker();
  const { isRunning: isExporting, startOperation } = useExclusiveOperation();
  const spinner = <ActivityIndicator aria-hidden color={useColor('muted')} />;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileUp}
          label={t('backup.export')}
          description={t('backup.exportDescription')}
          trailing={isExporting && spinner}
          hasChevron={!isExporting}
          onPress={() => startOperation(exportBackup)}
        />
        <ListRow
          icon={FileDown}
          label={t('backup.import')}
          description={t('backup.importDescription')}
          trailing={picker.isPicking && spinner}
          hasChevron={!picker.isPicking}
          onPress={picker.openPicker}
        />
      </ListGroup>
      <BackupImportSheet picker={picker} />
    </>
  );
}
