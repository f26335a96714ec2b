import { buildQuestions, countRows, seedBank, seedSession } from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { insertSession } from '../sessionRepository';
import { NewerSchemaError } from '../storageErrors';

let device;

beforeEach(async () => {
  device = await createFakeDevice();
});

it('records the schema version', async () => {
  expect(await device.connection.readRows('PRAGMA user_version', [])).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('keeps the data of an existing database', async () => {
  await seedBank(device.context, buildQuestions(2));
  const database = await openDatabase(device.services.openConnection);
  expect(await countRows(database, 'questions')).toBe(2);
});

it('refuses a database from a later release', async () => {
  await device.connection.runScript('PRAGMA user_version = 99');
  await expect(openDatabase(device.services.openConnection)).rejects.toThrow(NewerSchemaError);
});

it('closes the connection when opening fails', async () => {
  const closeSpy = jest.spyOn(device.connection, 'close');
  await device.connection.runScript('PRAGMA user_version = 99');
  await openDatabase(device.services.openConnection).catch(() => undefined);
  expect(closeSpy).toHaveBeenCalledTimes(1);
});

it('has an index on every foreign key', async () => {
  const unindexedKeys = await device.connection.readRows(
    `SELECT tables.name, keys."from" FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
     WHERE NOT EXISTS (
       SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
       WHERE NOT indexes.partial AND columns.seqno = 0 AND columns.name = keys."from")`,
    [],
  );
  expect(unindexedKeys).toEqual([]);
});

it('allows one open session per bank', async () => {
  const bankId = await seedBank(device.context, buildQuestions(2));
  await seedSession(device.context, bankId, []);
  await expect(insertSession(device.connection, bankId, 'shuffled', 0)).rejects.toThrow(/UNIQUE/);
});
