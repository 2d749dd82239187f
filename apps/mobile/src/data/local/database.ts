import { sql } from 'drizzle-orm';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';
import migrations from './migrations/migrations';

/** The database or one of its transactions. Every query is synchronous. */
export type Database = Pick<
  ExpoSQLiteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'transaction'
>;

/** Brings the database behind `client` to the current schema. A failed migration changes nothing. */
export async function prepareDatabase(client: SQLiteDatabase): Promise<Database> {
  const database = drizzle(client);
  database.run(sql`PRAGMA foreign_keys = ON`);
  await migrate(database, migrations);
  return database;
}
