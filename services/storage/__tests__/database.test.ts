import { countRows } from '@/test/builders';
import { createMemoryConnection, limitDiskSpace } from '@/test/memoryConnection';

import { createDatabase } from '../database';
import { isDiskFullError } from '../storageErrors';

let connection;
let database;

beforeEach(async () => {
  connection = await createMemoryConnection();
  await connection.runScript('CREATE TABLE notes (text TEXT)');
  database = createDatabase(connection);
});

function insertNote(transaction, text = 'note') {
  return transaction.runStatement('INSERT INTO notes VALUES (?)', [text]);
}

function runFailingTransaction() {
  return database
    .runTransaction(async (transaction) => {
      await insertNote(transaction);
      await new Promise((resolve) => setImmediate(resolve));
      throw new Error('operation failed');
    })
    .catch((error) => error);
}

it('rolls back a transaction that throws', async () => {
  await runFailingTransaction();
  expect(await countRows(database, 'notes')).toBe(0);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const transaction = runFailingTransaction();
  await new Promise((resolve) => setImmediate(resolve));
  expect(await countRows(database, 'notes')).toBe(0);
  await transaction;
});

it('commits a transaction that is queued behind a failing one', async () => {
  await Promise.all([runFailingTransaction(), database.runTransaction(insertNote)]);
  expect(await countRows(database, 'notes')).toBe(1);
});

it('rethrows SQLITE_FULL instead of the failure of its rollback', async () => {
  await limitDiskSpace(connection);
  const error = await database
    .runTransaction((transaction) => insertNote(transaction, 'x'.repeat(100_000)))
    .catch((reason) => reason);
  expect(isDiskFullError(error)).toBe(true);
});
