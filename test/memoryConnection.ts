import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/services';

/** Real SQLite in memory. close keeps the data, so reopening the connection is a relaunch. */
export async function createMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function readRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    readRows,
    runStatement: async (sql, parameters) => void (await readRows(sql, parameters)),
    runScript: async (sql) => void database.exec(sql),
    close: async () => undefined,
  };
}

/** Stops the file from growing, so that a write which needs a new page fails with a real SQLITE_FULL. */
export function limitDiskSpace(connection: SqlConnection): Promise<void> {
  return connection.runScript('PRAGMA max_page_count = 1');
}

export function restoreDiskSpace(connection: SqlConnection): Promise<void> {
  return connection.runScript('PRAGMA max_page_count = 1000000');
}
