import { openDatabase } from '@/services/storage/openDatabase';
import { getSession } from '@/services/storage/sessionRepository';
import {
  answerByText,
  buildQuestions,
  CORRECT_OPTION,
  listSessionQuestions,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { finishSession, pauseSession } from '../endSession';
import { moveToQuestion } from '../moveToQuestion';
import { findResumePoint, resumeSession } from '../resumeSession';

let context;
let services;
let bankId;

beforeEach(async () => {
  ({ context, services } = await createFakeDevice());
  bankId = await seedBank(context, buildQuestions(4));
});

it.each([
  ['the stored question when it is unanswered', [], 2, 3],
  ['the next question when the stored one is answered', [0, 1], 1, 3],
  ['the next unanswered question after going back', [0, 1, 2], 0, 4],
  ['an earlier question when the rest are answered', [0, 2, 3], 3, 2],
])('resumes at %s', async (_, answeredIndexes, storedIndex, expectedNumber) => {
  const sessionId = await seedSession(context, bankId, []);
  for (const questionIndex of answeredIndexes)
    await answerByText(context, sessionId, questionIndex, CORRECT_OPTION);
  await moveToQuestion(context, sessionId, storedIndex);
  const { position } = await resumeSession(context, sessionId);
  expect(position).toEqual({ questionNumber: expectedNumber, questionCount: 4 });
});

it('has no question to resume at when all are answered', async () => {
  const sessionId = await seedSession(context, bankId, Array(4).fill(CORRECT_OPTION));
  expect(await resumeSession(context, sessionId)).toBeNull();
});

it('reads the same shuffled order after the database is reopened', async () => {
  const sessionId = await seedSession(context, bankId, [WRONG_OPTION], 'shuffled');
  const expectedOrder = await listSessionQuestions(context, sessionId);
  const relaunchedContext = { ...services, database: await openDatabase(services.openConnection) };
  await resumeSession(relaunchedContext, sessionId);
  expect(await listSessionQuestions(relaunchedContext, sessionId)).toEqual(expectedOrder);
});

it('keeps the resume point of a paused session', async () => {
  const sessionId = await seedSession(context, bankId, [CORRECT_OPTION]);
  await pauseSession(context, sessionId);
  expect(await findResumePoint(context.database, bankId)).toEqual({
    sessionId,
    mode: 'sequential',
    questionNumber: 2,
    questionCount: 4,
  });
});

it('has no resume point after the session finishes', async () => {
  await finishSession(context, await seedSession(context, bankId, [CORRECT_OPTION]));
  expect(await findResumePoint(context.database, bankId)).toBeNull();
});

it('does not reopen a finished session by pausing it', async () => {
  const sessionId = await seedSession(context, bankId, []);
  await finishSession(context, sessionId);
  await pauseSession(context, sessionId);
  expect(await getSession(context.database, sessionId)).toMatchObject({ state: 'finished' });
});
