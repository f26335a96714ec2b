import { openDatabaseAsync } from 'expo-sqlite';

import { openConnection } from '../openConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let database;
let connection;

beforeEach(async () => {
  database = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn(), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  connection = await openConnection();
});

it('opens a connection that no earlier call shares', () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('quizleaf.db', { useNewConnection: true });
});

it('runs a script with execAsync, which accepts several statements', async () => {
  await connection.runScript('BEGIN; COMMIT;');
  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

it('binds the parameters of a statement by position', async () => {
  await connection.runStatement('UPDATE banks SET name = ? WHERE id = ?', [null, 'bank-1']);
  expect(database.runAsync).toHaveBeenCalledWith('UPDATE banks SET name = ? WHERE id = ?', [null, 'bank-1']);
});

it('returns the rows of a query', async () => {
  database.getAllAsync.mockImplementation(async (_sql, [value]) => [{ value }]);
  expect(await connection.readRows('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});

it('rejects with the native error, whose message identifies a full disk', async () => {
  const error = new Error('Error code 13: database or disk is full');
  database.runAsync.mockRejectedValue(error);
  await expect(connection.runStatement('DELETE FROM banks', [])).rejects.toBe(error);
});

it('closes the native connection', async () => {
  await connection.close();
  expect(database.closeAsync).toHaveBeenCalled();
});
