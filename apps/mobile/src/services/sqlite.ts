import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'repless.db';

export async function openDeviceDatabase(): Promise<SQLiteDatabase> {
  const client = await openDatabaseAsync(DATABASE_FILE_NAME);
  await client.execAsync('PRAGMA journal_mode = WAL');
  return client;
}
