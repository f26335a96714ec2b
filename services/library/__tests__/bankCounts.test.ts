import * as fc from 'fast-check';

import { getBank } from '@/services/storage/bankRepository';
import { listQuestions } from '@/services/storage/questionRepository';
import {
  answerByText,
  buildQuestions,
  CORRECT_OPTION,
  seedBank,
  seedSession,
  WRONG_OPTION,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { removeMistake } from '../mistakeBook';
import { deleteQuestion } from '../questionCommands';

const QUESTION_COUNT = 5;

/** What each operation does to a question in the reference model. */
const MODEL_CHANGES = {
  answerCorrectly: { isAttempted: true, isMastered: true, isMistake: false },
  answerWrongly: { isAttempted: true, isMastered: false, isMistake: true },
  removeMistake: { isMistake: false },
  deleteQuestion: { exists: false },
};

const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(MODEL_CHANGES)), fc.nat(QUESTION_COUNT - 1));

it('keeps the stored counts equal to a reference model under any sequence of operations', async () => {
  const { context } = await createFakeDevice();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }),
    async (steps) => {
      const bankId = await seedBank(context, buildQuestions(QUESTION_COUNT));
      let model = (await listQuestions(context.database, bankId)).map(({ id }) => ({ id, exists: true }));
      const answerInNewSession = async (index, text) =>
        answerByText(context, await seedSession(context, bankId, []), index, text);
      const operations = {
        answerCorrectly: (index) => answerInNewSession(index, CORRECT_OPTION),
        answerWrongly: (index) => answerInNewSession(index, WRONG_OPTION),
        removeMistake: (index) => removeMistake(context, model[index].id),
        deleteQuestion: (index) => deleteQuestion(context, model[index].id),
      };

      for (const [operationName, index] of steps) {
        if (index >= model.length) continue;
        await operations[operationName](index);
        Object.assign(model[index], MODEL_CHANGES[operationName]);
        model = model.filter((question) => question.exists);
      }

      expect(await getBank(context.database, bankId)).toMatchObject({
        questionCount: model.length,
        attemptedCount: model.filter((question) => question.isAttempted).length,
        masteredCount: model.filter((question) => question.isMastered).length,
        mistakeCount: model.filter((question) => question.isMistake).length,
      });
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
