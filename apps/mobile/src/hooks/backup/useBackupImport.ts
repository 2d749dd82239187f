import { useToast } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importBackup, type ImportOptions } from '@/application/backup/importBackup';
import type { Backup } from '@/domain/backup/schema';
import { useExclusiveOperation } from './useExclusiveOperation';

type BackupImport = {
  isImporting: boolean;
  hasFailed: boolean;
  startImport: (options: ImportOptions) => void;
};

export function useBackupImport(backup: Backup, onImported: () => void): BackupImport {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isRunning, startOperation } = useExclusiveOperation();
  const [hasFailed, setHasFailed] = useState(false);

  function startImport(options: ImportOptions): void {
    startOperation(async context => {
      try {
        await importBackup(context, backup, options);
      } catch (error) {
        console.warn('Failed to import the backup', error);
        setHasFailed(true);
        return;
      }
      onImported();
      showToast(t('backup.imported'));
    });
  }

  return { isImporting: isRunning, hasFailed, startImport };
}
