import { Asset } from 'expo-asset';
import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { createSqliteClient } from '../sqliteClient';

const STORAGE_KEY = 'repless.database';

function persistDatabase(database: Database): void {
  const binaryText = Array.from(database.export(), byte => String.fromCharCode(byte)).join('');
  localStorage.setItem(STORAGE_KEY, btoa(binaryText));
  // export() reopens the connection, which resets this setting.
  database.run('PRAGMA foreign_keys = ON');
}

function readPersistedBytes(): Uint8Array | undefined {
  const base64Text = localStorage.getItem(STORAGE_KEY);
  return base64Text
    ? Uint8Array.from(atob(base64Text), character => character.charCodeAt(0))
    : undefined;
}

/** SQLite in WebAssembly, kept in localStorage between page loads. */
export async function openPreviewDatabase(): Promise<SQLiteDatabase> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const database = new sqlite.Database(readPersistedBytes());
  window.addEventListener('pagehide', () => persistDatabase(database));

  return createSqliteClient((sql, parameters, rowFormat) => {
    const statement = database.prepare(sql, parameters);
    const rows: unknown[] = [];
    try {
      while (statement.step())
        rows.push(rowFormat === 'array' ? statement.get() : statement.getAsObject());
    } finally {
      statement.free();
    }
    return rows;
  });
}
