import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTableName } from 'drizzle-orm';
import * as schema from '@/data/local/schema';

export const FIXTURE_DIRECTORY = join(__dirname, '../src/data/local/__fixtures__');

export function readFixture(fileName: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

export const FORMAT_1_TEXT = readFixture('backup-format-1.json');

/** Returns the format 1 fixture after `edit` has mutated its parsed form. */
export function editBackup(edit) {
  const backup = JSON.parse(FORMAT_1_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

/** Makes the fake document picker return a file with `text`. */
export function setPickedFile({ backupFiles }, text: string, sizeBytes = Buffer.byteLength(text)) {
  const file = { sizeBytes, readText: jest.fn(async () => text) };
  backupFiles.pickFile.mockResolvedValue(file);
  return file;
}

/** Returns the rows of every table by table name, independent of the insertion order. */
export function dumpTables(connection) {
  return Object.fromEntries(
    Object.values(schema)
      .map(getTableName)
      .map(name => [name, connection.prepare(`SELECT * FROM ${name} ORDER BY 1`).all()]),
  );
}
