import * as fc from 'fast-check';

import { editQuestion } from '@/services/library/questionCommands';
import { findOpenSession } from '@/services/storage/sessionRepository';
import {
  answerByText,
  buildQuestion,
  buildQuestions,
  CORRECT_OPTION,
  countRows,
  injectWriteFailure,
  listSessionQuestions,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { startSession } from '../startSession';

const STEMS = buildQuestions(6).map((question) => question.stem);

let context;
let connection;
let bankId;

beforeEach(async () => {
  ({ context, connection } = await createFakeDevice());
  bankId = await seedBank(context, buildQuestions(6));
});

async function listStems(sessionId) {
  return (await listSessionQuestions(context, sessionId)).map(({ question }) => question.stem);
}

async function startWithSeed(seed) {
  return listSessionQuestions(
    context,
    await startSession({ ...context, createSeed: () => seed }, bankId, 'shuffled'),
  );
}

function assertForAnySeed(assertOrder) {
  const property = fc.asyncProperty(fc.nat(2 ** 32 - 1), async (seed) =>
    assertOrder(await startWithSeed(seed)),
  );
  return fc.assert(property, { seed: 7, numRuns: 40 });
}

it('keeps bank order in Sequential mode', async () => {
  expect(await listStems(await startSession(context, bankId, 'sequential'))).toEqual(STEMS);
});

it.each(['sequential', 'mistakes'])('keeps the stored option order in %s mode', async (mode) => {
  await seedSession(context, bankId, [WRONG_OPTION]);
  const [{ optionOrder }] = await listSessionQuestions(context, await startSession(context, bankId, mode));
  expect(optionOrder).toEqual([0, 1, 2, 3]);
});

it('stores a permutation of the questions for any seed', () =>
  assertForAnySeed((entries) => {
    expect(entries.map(({ question }) => question.stem).sort()).toEqual(STEMS);
  }));

it('stores a permutation of every option list for any seed', () =>
  assertForAnySeed((entries) => {
    for (const { optionOrder } of entries) expect([...optionOrder].sort()).toEqual([0, 1, 2, 3]);
  }));

it('keeps a pinned option last for any seed', async () => {
  bankId = await seedBank(context, [
    buildQuestion({ options: ['Mars', 'Venus', 'Earth', 'All of the above'] }),
  ]);
  await assertForAnySeed(([{ optionOrder }]) => {
    expect(optionOrder[3]).toBe(3);
  });
});

it('locks a question whose edited options cite letters', async () => {
  bankId = await seedBank(context, [buildQuestion()]);
  const [{ question }] = await startWithSeed(1);
  await editQuestion(context, question.id, buildQuestion({ options: ['Mars', 'Venus', 'Both A and B'] }));
  await assertForAnySeed(([{ optionOrder }]) => {
    expect(optionOrder).toEqual([0, 1, 2]);
  });
});

it('gives the same order for the same seed', async () => {
  expect(await startWithSeed(42)).toEqual(await startWithSeed(42));
});

it('draws a new seed for each shuffled session', async () => {
  const firstStems = await listStems(await startSession(context, bankId, 'shuffled'));
  expect(await listStems(await startSession(context, bankId, 'shuffled'))).not.toEqual(firstStems);
});

it('covers only unattempted questions when asked to', async () => {
  await seedSession(context, bankId, [CORRECT_OPTION, WRONG_OPTION]);
  expect(await listStems(await startSession(context, bankId, 'sequential', 'unattempted'))).toEqual(
    STEMS.slice(2),
  );
});

it('keeps its snapshot of the mistakes after one is cleared', async () => {
  await seedSession(context, bankId, [WRONG_OPTION, CORRECT_OPTION, WRONG_OPTION]);
  const sessionId = await startSession(context, bankId, 'mistakes');
  await answerByText(context, sessionId, 0, CORRECT_OPTION);
  expect(await listStems(sessionId)).toEqual(['Stem 1?', 'Stem 3?']);
});

it('deletes the order of the session that it replaces', async () => {
  await startSession(context, bankId, 'sequential');
  await startSession(context, bankId, 'shuffled');
  expect(await countRows(connection, 'session_questions')).toBe(STEMS.length);
});

it('leaves the open session of another bank', async () => {
  const sessionId = await startSession(context, bankId, 'sequential');
  await startSession(context, await seedBank(context, buildQuestions(1)), 'sequential');
  expect(await findOpenSession(context.database, bankId)).toMatchObject({ id: sessionId });
});

it('keeps the open session when the new one cannot be written', async () => {
  const sessionId = await startSession(context, bankId, 'sequential');
  await injectWriteFailure(connection, 'INSERT ON session_questions');
  await expect(startSession(context, bankId, 'shuffled')).rejects.toThrow();
  expect(await listStems(sessionId)).toEqual(STEMS);
});

it('refuses to start without questions', async () => {
  await expect(startSession(context, bankId, 'mistakes')).rejects.toThrow(/no questions/);
});
