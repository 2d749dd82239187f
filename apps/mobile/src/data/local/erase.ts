import type { Database } from './database';
import * as schema from './schema';

export function deleteAllRows(database: Database): void {
  for (const table of Object.values(schema)) database.delete(table).run();
}
