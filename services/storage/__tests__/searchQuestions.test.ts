import { deleteQuestion } from '@/services/library/questionCommands';
import { buildQuestion, seedBank } from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { searchQuestions } from '../questionRepository';

const STEMS = [
  'What is 5% of 40?',
  'Is snake_case valid?',
  'Đâu là thủ đô?',
  'ＣＰＵ的作用是',
  'A cell’s\nnucleus',
];

let context;
let bankId;

beforeEach(async () => {
  ({ context } = await createFakeDevice());
  await seedBank(context, [buildQuestion({ stem: 'Another bank: 5% snake_case' })]);
  bankId = await seedBank(
    context,
    STEMS.map((stem) => buildQuestion({ stem })),
  );
});

async function searchNumbers(query, rowLimit = 100) {
  const questions = await searchQuestions(context.database, bankId, query, rowLimit);
  return questions.map((question) => question.questionNumber);
}

it.each([
  ['an empty query', '', [1, 2, 3, 4, 5]],
  ['a percent sign as text', '%', [1]],
  ['an underscore as text', '_', [2]],
  ['another ASCII case', 'SNAKE', [2]],
  ['another non-ASCII case', 'đâu LÀ', [3]],
  ['another character width', 'cpu的', [4]],
  ['a straight quote for a curly one', "cell's", [5]],
  ['a space for a line break', 's nucleus', [5]],
  ['SQL as text', "' OR 1=1 --", []],
])('matches %s', async (_, query, expectedNumbers) => {
  expect(await searchNumbers(query)).toEqual(expectedNumbers);
});

it('stops at the row limit', async () => {
  expect(await searchNumbers('', 2)).toEqual([1, 2]);
});

it('numbers questions without a gap after a delete', async () => {
  const [firstQuestion] = await searchQuestions(context.database, bankId, '', 1);
  await deleteQuestion(context, firstQuestion.id);
  expect(await searchNumbers('')).toEqual([1, 2, 3, 4]);
});
