import type { SQLiteDatabase } from 'expo-sqlite';

export type SqlParameters = (string | number | null)[];

/** One SQLite engine's way to execute a statement. `rowFormat` selects the shape of each row. */
export type ExecuteQuery = (
  sql: string,
  parameters: SqlParameters,
  rowFormat: 'object' | 'array',
) => unknown[];

/** Implements the part of expo-sqlite that Drizzle calls, so that the phone's driver runs anywhere. */
export function createSqliteClient(executeQuery: ExecuteQuery): SQLiteDatabase {
  const createResult = (rows: unknown[]) => ({
    getAllSync: () => rows,
    getFirstSync: () => rows[0] ?? null,
  });
  const prepareSync = (sql: string) => ({
    executeSync: (parameters: SqlParameters) =>
      createResult(executeQuery(sql, parameters, 'object')),
    executeForRawResultSync: (parameters: SqlParameters) =>
      createResult(executeQuery(sql, parameters, 'array')),
  });
  return { prepareSync } as unknown as SQLiteDatabase;
}
