import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXERCISES } from '@/catalog';
import { expect } from './test';
import type { AppDriver } from './AppDriver';

const FIXTURE_PATH = '../../apps/mobile/src/data/local/__fixtures__/backup-format-1.json';

export const BACKUP_TEXT = readFileSync(join(__dirname, FIXTURE_PATH), 'utf8');

/** Presses the button that opens the file picker, and picks a file with `contents`. */
export async function pickFile(app: AppDriver, buttonName: string, contents: string) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  const buffer = Buffer.from(contents);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** Exports from Settings and returns the file's contents. */
export async function exportBackup(app: AppDriver) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(app.t('backup.export')),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

/** Leaves onboarding through a backup that excludes every exercise but the jumping ones. */
export async function restoreJumpingOnlyProfile(app: AppDriver, preferences: string[]) {
  const backup = JSON.parse(BACKUP_TEXT);
  backup.settings.preferences = preferences;
  backup.excludedExercises = EXERCISES.filter(({ tags }) => !tags.includes('jumping')).map(
    ({ id }) => ({ exerciseId: id, createdAt: backup.exportedAt }),
  );
  await pickFile(app, app.t('backup.restore'), JSON.stringify(backup));
  await app.pressButton(app.t('backup.confirm'));
  await expect(app.getHeading(app.t('train.title'))).toBeVisible();
}
