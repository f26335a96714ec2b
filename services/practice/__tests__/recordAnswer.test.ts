import { getBank } from '@/services/storage/bankRepository';
import { listMistakes } from '@/services/storage/mistakeRepository';
import {
  answerByText,
  buildQuestions,
  CORRECT_OPTION,
  countRows,
  injectWriteFailure,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { recordAnswer } from '../recordAnswer';
import { startSession } from '../startSession';

let device;
let context;
let bankId;

beforeEach(async () => {
  device = await createFakeDevice();
  context = device.context;
  bankId = await seedBank(context, buildQuestions(1));
});

async function listWrongCounts() {
  return (await listMistakes(context.database, [bankId])).map((entry) => entry.wrongCount);
}

it('adds a mistake entry after a wrong answer', async () => {
  await seedSession(context, bankId, [WRONG_OPTION]);
  expect(await listWrongCounts()).toEqual([1]);
});

it('increments wrongCount after a second wrong answer', async () => {
  await seedSession(context, bankId, [WRONG_OPTION]);
  await seedSession(context, bankId, [WRONG_OPTION]);
  expect(await listWrongCounts()).toEqual([2]);
});

it.each(['sequential', 'shuffled', 'mistakes'])(
  'removes the mistake entry after a correct answer in %s mode',
  async (mode) => {
    await seedSession(context, bankId, [WRONG_OPTION]);
    await seedSession(context, bankId, [CORRECT_OPTION], mode);
    expect(await listWrongCounts()).toEqual([]);
  },
);

it('stores chosen as stored option indexes under every shuffle', async () => {
  for (let round = 0; round < 5; round += 1) await seedSession(context, bankId, ['Saturn'], 'shuffled');
  expect(await device.connection.readRows('SELECT DISTINCT chosen FROM attempts', [])).toEqual([
    { chosen: '[3]' },
  ]);
});

it('records one attempt for two concurrent calls', async () => {
  const sessionId = await startSession(context, bankId, 'sequential');
  await Promise.all([recordAnswer(context, sessionId, 0, [0]), recordAnswer(context, sessionId, 0, [0])]);
  expect(await countRows(device.connection, 'attempts')).toBe(1);
});

it('never re-grades an answered question', async () => {
  const sessionId = await seedSession(context, bankId, [WRONG_OPTION]);
  const { sessionQuestion } = await answerByText(context, sessionId, 0, CORRECT_OPTION);
  expect(sessionQuestion.attempt).toMatchObject({ chosen: [0], isCorrect: false });
});

it('writes nothing when the last statement fails', async () => {
  const sessionId = await startSession(context, bankId, 'sequential');
  await injectWriteFailure(device.connection, 'UPDATE ON sessions');
  await expect(answerByText(context, sessionId, 0, WRONG_OPTION)).rejects.toThrow();
  expect(await getBank(context.database, bankId)).toMatchObject({ attemptedCount: 0, mistakeCount: 0 });
});

it('bases mastery on the last attempt inserted, even after the clock moves back', async () => {
  await seedSession(context, bankId, [CORRECT_OPTION]);
  device.currentTime -= 86_400_000;
  await seedSession(context, bankId, [WRONG_OPTION]);
  expect(await getBank(context.database, bankId)).toMatchObject({ masteredCount: 0 });
});
