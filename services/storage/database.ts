import type { SqlConnection, SqlValue } from '@/types/services';

/** What a repository needs in order to read. Both Database and Transaction satisfy it. */
export type RowReader = Pick<SqlConnection, 'readRows'>;

export type Transaction = Omit<SqlConnection, 'close'>;

/** Every write goes through runTransaction. */
export interface Database extends RowReader {
  /** Commits when operation resolves. Otherwise rolls back and rethrows the error from operation. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already. ROLLBACK then fails, and must not hide error.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Queues reads and transactions on one connection, so that no caller sees another's uncommitted rows. */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    readRows: <Row>(sql: string, parameters: SqlValue[]) =>
      enqueueTask(() => connection.readRows<Row>(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runInTransaction(connection, operation)),
  };
}

/** Returns the first row of a query that must match one. */
export async function readRequiredRow<Row>(
  reader: RowReader,
  sql: string,
  parameters: SqlValue[],
): Promise<Row> {
  const [row] = await reader.readRows<Row>(sql, parameters);
  if (!row) throw new Error(`No row matches parameters=${JSON.stringify(parameters)} in: ${sql}`);
  return row;
}
