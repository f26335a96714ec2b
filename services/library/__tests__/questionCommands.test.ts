import { findResumePoint } from '@/services/practice/resumeSession';
import { loadRecentTotals } from '@/services/stats/loadStatistics';
import { getQuestion, listQuestions } from '@/services/storage/questionRepository';
import {
  buildQuestion,
  buildQuestions,
  CORRECT_OPTION,
  countRows,
  listSessionQuestions,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';
import { pickQuestionContent } from '@/utils/questionContent';

import { deleteQuestion, editQuestion } from '../questionCommands';

let context;
let bankId;
let question;

beforeEach(async () => {
  ({ context } = await createFakeDevice());
  bankId = await seedBank(context, buildQuestions(3));
  [question] = await listQuestions(context.database, bankId);
});

function applyEdit(changes) {
  return editQuestion(context, question.id, { ...pickQuestionContent(question), ...changes });
}

async function getOptionOrders(sessionId) {
  const entries = await listSessionQuestions(context, sessionId);
  return Object.fromEntries(entries.map((entry) => [entry.question.id, entry.optionOrder]));
}

describe('editQuestion', () => {
  it.each([
    ['stem', { stem: 'Reworded?' }, 1],
    ['explanation', { explanation: 'Because.' }, 1],
    ['answer', { correct: [2] }, 2],
    ['options', { options: ['Earth', 'Jupiter'] }, 2],
  ])('sets the revision after a change of the %s', async (_, changes, revision) => {
    await applyEdit(changes);
    expect(await getQuestion(context.database, question.id)).toMatchObject({ ...changes, revision });
  });

  it('clears needsReview', async () => {
    [question] = await listQuestions(
      context.database,
      await seedBank(context, [buildQuestion({ stem: '[image]' })]),
    );
    await applyEdit({});
    expect(await getQuestion(context.database, question.id)).toMatchObject({ needsReview: false });
  });

  it('keeps the option order when only the answer changes', async () => {
    const sessionId = await seedSession(context, bankId, [], 'shuffled');
    const expectedOrders = await getOptionOrders(sessionId);
    await applyEdit({ correct: [2] });
    expect(await getOptionOrders(sessionId)).toEqual(expectedOrders);
  });

  it('gives only the edited question an order that fits its new text', async () => {
    const sessionId = await seedSession(context, bankId, [], 'shuffled');
    const previousOrders = await getOptionOrders(sessionId);
    await applyEdit({ options: [...question.options, 'Both A and B'] });
    expect(await getOptionOrders(sessionId)).toEqual({ ...previousOrders, [question.id]: [0, 1, 2, 3, 4] });
  });

  it('does not shuffle edited options in a Sequential session', async () => {
    const sessionId = await seedSession(context, bankId, []);
    await applyEdit({ options: [...question.options, 'Earth', 'Neptune'] });
    expect((await getOptionOrders(sessionId))[question.id]).toEqual([0, 1, 2, 3, 4, 5]);
  });
});

describe('deleteQuestion', () => {
  it('shrinks the open session', async () => {
    await seedSession(context, bankId, [CORRECT_OPTION, CORRECT_OPTION]);
    await deleteQuestion(context, question.id);
    expect(await findResumePoint(context.database, bankId)).toMatchObject({
      questionNumber: 2,
      questionCount: 2,
    });
  });

  it('finishes a session that has no question left', async () => {
    await seedSession(context, bankId, [WRONG_OPTION]);
    await seedSession(context, bankId, [], 'mistakes');
    await deleteQuestion(context, question.id);
    expect(await findResumePoint(context.database, bankId)).toBeNull();
  });

  it('removes the mistake entry', async () => {
    await seedSession(context, bankId, [WRONG_OPTION]);
    await deleteQuestion(context, question.id);
    expect(await countRows(context.database, 'mistake_entries')).toBe(0);
  });

  it('keeps past statistics', async () => {
    await seedSession(context, bankId, [CORRECT_OPTION]);
    await deleteQuestion(context, question.id);
    expect(await loadRecentTotals(context, 1)).toMatchObject([{ answerCount: 1, correctCount: 1 }]);
  });
});
