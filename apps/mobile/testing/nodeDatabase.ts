import { DatabaseSync } from 'node:sqlite';
import { createSqliteClient } from '../dev/sqliteClient';

/** Real SQLite behind the phone's Drizzle driver. `executedSql` records every statement. */
export function createNodeDatabase(path = ':memory:') {
  const connection = new DatabaseSync(path);
  const executedSql: string[] = [];
  const client = createSqliteClient((sql, parameters, rowFormat) => {
    executedSql.push(sql);
    const statement = connection.prepare(sql);
    statement.setReturnArrays(rowFormat === 'array');
    return statement.all(...parameters);
  });

  /** Makes every insert into `tableName` fail, until the returned function is called. */
  function failInserts(tableName: string) {
    connection.exec(
      `CREATE TRIGGER fail_${tableName} BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );
    return () => connection.exec(`DROP TRIGGER fail_${tableName}`);
  }

  return { client, connection, executedSql, failInserts };
}
