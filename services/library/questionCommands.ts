import { createOptionOrder } from '@/services/practice/createOptionOrder';
import { createSeededRandom } from '@/services/practice/createSeededRandom';
import { closeSession } from '@/services/practice/endSession';
import type { ServiceContext } from '@/services/serviceContext';
import { updateBankTimestamp } from '@/services/storage/bankRepository';
import { deleteQuestionRows, getQuestion, updateQuestion } from '@/services/storage/questionRepository';
import { hasSessionQuestions, updateOptionOrder } from '@/services/storage/sessionOrderRepository';
import { findOpenSession } from '@/services/storage/sessionRepository';
import type { Question, QuestionContent } from '@/types/question';
import { hasSameOptionsAndAnswer, hasSameTextAndType } from '@/utils/compareQuestions';
import { createRange } from '@/utils/createRange';

/**
 * Saves valid content over a question and clears needsReview. Changed text can change which options
 * may move, so the question then gets a new option order in the open session.
 */
export function editQuestion(
  { database, createSeed, getCurrentTime }: ServiceContext,
  questionId: string,
  content: QuestionContent,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const original = await getQuestion(transaction, questionId);
    const revision = hasSameOptionsAndAnswer(original, content) ? original.revision : original.revision + 1;
    const edited: Question = { ...original, ...content, needsReview: false, revision };
    await updateQuestion(transaction, edited);
    await updateBankTimestamp(transaction, edited.bankId, getCurrentTime());

    const session = await findOpenSession(transaction, edited.bankId);
    if (session && !hasSameTextAndType(original, edited)) {
      const optionOrder =
        session.mode === 'shuffled'
          ? createOptionOrder(edited, createSeededRandom(createSeed()))
          : createRange(edited.options.length);
      await updateOptionOrder(transaction, session.id, { questionId, optionOrder });
    }
  });
}

/** Deletes a question. An open session that has no other question is finished. */
export function deleteQuestion(
  { database, getCurrentTime }: ServiceContext,
  questionId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { bankId } = await getQuestion(transaction, questionId);
    await deleteQuestionRows(transaction, questionId);
    await updateBankTimestamp(transaction, bankId, getCurrentTime());

    const session = await findOpenSession(transaction, bankId);
    if (session && !(await hasSessionQuestions(transaction, session.id))) {
      await closeSession(transaction, session.id, getCurrentTime());
    }
  });
}
