import type { SqlConnection } from '@/types/services';

import { createDatabase, readRequiredRow, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { NewerSchemaError } from './storageErrors';

/** secure_delete overwrites deleted rows, so that a deleted bank's text does not stay in the file. */
const CONNECTION_SETTINGS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

async function applyMigrations(connection: SqlConnection, database: Database): Promise<void> {
  const { user_version: storedVersion } = await readRequiredRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(storedVersion, MIGRATIONS.length);
  // Makes the file shrink when a bank is deleted. It can be set only before the first table exists.
  if (storedVersion === 0) await connection.runScript('PRAGMA auto_vacuum = FULL');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction((transaction) =>
      transaction.runScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/** Opens the database at the current schema version. On failure it closes the connection and resets nothing. */
export async function openDatabase(openConnection: () => Promise<SqlConnection>): Promise<Database> {
  const connection = await openConnection();
  try {
    await connection.runScript(CONNECTION_SETTINGS);
    const database = createDatabase(connection);
    await applyMigrations(connection, database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
