import { BACKUP_TEXT, exportBackup, pickFile } from '../support/backup';
import { expect, test } from '../support/test';

function omitExportTime(text: string) {
  return { ...JSON.parse(text), exportedAt: null };
}

test('backup, erase and restore bring everything back', async ({ app }) => {
  await app.open({ history: 'sixDayStreak' });
  await app.openTab('settings');
  await pickFile(app, 'Import a backup', BACKUP_TEXT);
  await app.pressButton('Import');
  await app.advanceSeconds(6);
  const exportedText = await exportBackup(app);
  expect(JSON.parse(exportedText).sessions).toHaveLength(11);

  await app.pressButton('Erase local data');
  await app.pressButton('Erase everything');
  await pickFile(app, 'Restore from a backup', exportedText);
  await app.pressButton('Import');
  await expect(app.page.getByText('Good morning, Lena')).toBeVisible();
  // The fixture's last day, 7 January, directly precedes the sample's six days.
  await expect(app.getButton('Streak: 7 days')).toBeVisible();

  await app.relaunch();
  await app.openTab('settings');
  expect(omitExportTime(await exportBackup(app))).toEqual(omitExportTime(exportedText));
});

test('a file of another kind is refused with its cause', async ({ app, page }) => {
  await app.open();
  await pickFile(app, 'Restore from a backup', 'date,minutes\n2027-01-02,10\n');
  await expect(
    page.getByText("This file isn't a Repless backup.").filter({ visible: true }),
  ).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getButton('Restore from a backup')).toBeVisible();
});
