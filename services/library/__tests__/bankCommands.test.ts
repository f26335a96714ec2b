import { getBank } from '@/services/storage/bankRepository';
import { listQuestions } from '@/services/storage/questionRepository';
import { exportBank } from '@/services/tiku/exportBank';
import {
  buildQuestion,
  buildQuestions,
  countRows,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';
import { limitDiskSpace } from '@/test/memoryConnection';

import { deleteBank, renameBank } from '../bankCommands';

let device;
let context;

beforeEach(async () => {
  device = await createFakeDevice();
  context = device.context;
});

async function countRowsByTable() {
  const tables = await device.connection.readRows("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Promise.all(tables.map(async ({ name }) => [name, await countRows(device.connection, name)]));
}

async function seedPractisedBank() {
  const bankId = await seedBank(context, buildQuestions(3));
  await seedSession(context, bankId, [WRONG_OPTION]);
  return bankId;
}

it('writes nothing when the disk fills during a save', async () => {
  const expectedCounts = await countRowsByTable();
  await limitDiskSpace(device.connection);
  await expect(seedBank(context, buildQuestions(200))).rejects.toThrow('database or disk is full');
  expect(await countRowsByTable()).toEqual(expectedCounts);
});

it('marks only a question with a missing picture for review', async () => {
  const bankId = await seedBank(context, [
    buildQuestion({ stem: 'Name this planet: [image]' }),
    buildQuestion(),
  ]);
  expect(await listQuestions(context.database, bankId)).toMatchObject([
    { needsReview: true },
    { needsReview: false },
  ]);
});

it('stores a name that looks like SQL as text', async () => {
  const name = "'); DROP TABLE banks; --";
  expect(await getBank(context.database, await seedBank(context, [], name))).toMatchObject({ name });
});

it('numbers a new name that another bank has', async () => {
  await seedBank(context, [], 'Moons');
  const bankId = await seedBank(context, []);
  await renameBank(context, bankId, ' Moons ');
  expect(await getBank(context.database, bankId)).toMatchObject({ name: 'Moons (2)' });
});

it('keeps the name of a bank that is renamed to itself', async () => {
  const bankId = await seedBank(context, [], 'Moons');
  await renameBank(context, bankId, 'Moons');
  expect(await getBank(context.database, bankId)).toMatchObject({ name: 'Moons' });
});

it('deletes every row of the bank and no row of another', async () => {
  await seedPractisedBank();
  const expectedCounts = await countRowsByTable();
  await deleteBank(context, await seedPractisedBank());
  expect(await countRowsByTable()).toEqual(expectedCounts);
});

it('returns the space of a deleted bank', async () => {
  const readPageCount = () => device.connection.readRows('PRAGMA page_count', []);
  const expectedPageCount = await readPageCount();
  await deleteBank(context, await seedBank(context, buildQuestions(500)));
  expect(await readPageCount()).toEqual(expectedPageCount);
});

it('deletes the exported files of the bank', async () => {
  const bankId = await seedPractisedBank();
  await exportBank(context, bankId);
  await deleteBank(context, bankId);
  expect(device.cachedExports).toEqual([]);
});
