import { Button, ListGroup, Notice, SwitchRow, Text } from '@repless/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupPreview } from '@/application/backup/importBackup';
import { hasChanges } from '@/domain/backup/merge';
import { useBackupImport } from '@/hooks/backup/useBackupImport';
import { BackupContents } from './BackupContents';

type BackupConfirmationProps = { preview: BackupPreview; onClose: () => void };

export function BackupConfirmation({ preview, onClose }: BackupConfirmationProps) {
  const { t } = useTranslation();
  const { backup, plan, storedSettings } = preview;
  const { isImporting, hasFailed, startImport } = useBackupImport(backup, onClose);
  const [shouldReplaceSettings, setShouldReplaceSettings] = useState(false);
  const isOnboarding = storedSettings === 'absent';
  const canImport = isOnboarding || hasChanges(plan) || shouldReplaceSettings;
  const replacedCount = plan.customWorkouts.updated.length;
  const mergeMessage = hasChanges(plan) ? t('backup.mergeMessage') : t('backup.upToDate');

  return (
    <>
      <BackupContents preview={preview} />
      {replacedCount > 0 && (
        <Notice
          icon={CircleAlert}
          message={t('backup.replacedWorkouts', { count: replacedCount })}
        />
      )}
      {storedSettings === 'different' && (
        <ListGroup>
          <SwitchRow
            label={t('backup.useSettings')}
            description={t('backup.useSettingsDescription')}
            isOn={shouldReplaceSettings}
            onChange={setShouldReplaceSettings}
          />
        </ListGroup>
      )}
      {hasFailed ? (
        <Notice icon={CircleAlert} message={t('backup.importFailed')} isError />
      ) : (
        <Text variant="caption" tone="muted" className="text-center">
          {isOnboarding ? t('backup.restoreMessage') : mergeMessage}
        </Text>
      )}
      {canImport ? (
        <Button
          label={t('backup.confirm')}
          isBusy={isImporting}
          onPress={() => startImport({ shouldReplaceSettings })}
        />
      ) : (
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      )}
    </>
  );
}
