import { BACKUP_TEXT, pickFile } from '../support/backup';
import { expect, test } from '../support/test';

test('restoring a backup', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open();
  await pickFile(app, t('backup.restore'), BACKUP_TEXT.slice(0, 500));
  await expect(app.getHeading(t('backup.errorTitle'))).toBeVisible();
  await capture('backup-refused');
  await pickFile(app, t('backup.chooseAnother'), BACKUP_TEXT);
  await expect(app.getButton(t('backup.confirm'))).toBeVisible();
  await capture('backup-restore');
  await app.pressButton(t('backup.confirm'));
  await expect(page.getByText(t('backup.imported'))).toBeVisible();
  await capture('backup-restored');
  await app.advanceSeconds(6);

  await app.openTab('settings');
  await app.scrollToTop(app.getHeading(t('settings.data')));
  await capture('backup-settings');
  await pickFile(app, t('backup.import'), BACKUP_TEXT);
  await expect(page.getByText(t('backup.upToDate')).filter({ visible: true })).toBeVisible();
  await capture('backup-up-to-date');
  await app.pressButton(t('common.done'));

  const laterBackup = JSON.parse(BACKUP_TEXT);
  laterBackup.settings.level = 'beginner';
  laterBackup.customWorkouts[0].updatedAt = laterBackup.exportedAt;
  laterBackup.favourites.push({ exerciseId: 'push_up', createdAt: laterBackup.exportedAt });
  await pickFile(app, t('backup.import'), JSON.stringify(laterBackup));
  await app.getButton(t('backup.confirm')).scrollIntoViewIfNeeded();
  await capture('backup-merge');
});
