import { useState } from 'react';
import { pickBackup, type BackupPreview } from '@/application/backup/importBackup';
import type { BackupError } from '@/domain/backup/parseBackup';
import { useExclusiveOperation } from './useExclusiveOperation';

export type BackupPicker = {
  /** What the last picked file holds, or why it is refused. */
  result: BackupPreview | BackupError | null;
  isPicking: boolean;
  openPicker: () => void;
  clearResult: () => void;
};

export function useBackupPicker(): BackupPicker {
  const [result, setResult] = useState<BackupPicker['result']>(null);
  const { isRunning, startOperation } = useExclusiveOperation();
  return {
    result,
    isPicking: isRunning,
    openPicker: () => startOperation(async context => setResult(await pickBackup(context))),
    clearResult: () => setResult(null),
  };
}
