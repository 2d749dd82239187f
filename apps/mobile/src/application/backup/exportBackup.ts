import { readCollections } from '@/data/local/backup';
import type { Database } from '@/data/local/database';
import { getProfile } from '@/data/local/profiles';
import { BACKUP_FORMAT, BACKUP_VERSION, settingsSchema, type Backup } from '@/domain/backup/schema';
import { getLocalDate } from '@/domain/history/localDate';
import type { AppContext } from '../context';

const JSON_INDENTATION = 2;

/** Returns the contents of a backup file. */
export function serializeBackup(database: Database, exportedAt: number): string {
  const profile = getProfile(database);
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    profileId: profile.id,
    settings: settingsSchema.parse(profile),
    ...readCollections(database),
  };
  return JSON.stringify(backup, null, JSON_INDENTATION);
}

/** Offers a backup file through the share sheet. */
export async function exportBackup({ database, backupFiles }: AppContext): Promise<void> {
  const exportedAt = Date.now();
  await backupFiles.shareFile(
    `${BACKUP_FORMAT}-${getLocalDate(exportedAt)}.json`,
    serializeBackup(database, exportedAt),
  );
}
