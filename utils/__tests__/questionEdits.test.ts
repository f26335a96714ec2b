import { buildQuestion } from '@/test/builders';

import {
  changeQuestionType,
  markCorrectOption,
  removeOption,
  toggleAnswerAndInferType,
} from '../questionEdits';

const SINGLE = buildQuestion();
const MULTIPLE = buildQuestion({ type: 'multiple', correct: [1, 3] });
const TRUE_FALSE = buildQuestion({ type: 'truefalse', options: ['True', 'False'] });

it('keeps the marks on the same options when an earlier option is removed', () => {
  expect(removeOption(MULTIPLE, 0)).toMatchObject({
    options: ['Jupiter', 'Venus', 'Saturn'],
    correct: [0, 2],
  });
});

it('drops the mark of a removed option', () => {
  expect(removeOption(SINGLE, 1).correct).toEqual([]);
});

it('clears several answers when the type becomes single', () => {
  expect(changeQuestionType(MULTIPLE, 'single').correct).toEqual([]);
});

it('keeps the answer when the type becomes multiple', () => {
  expect(changeQuestionType(SINGLE, 'multiple').correct).toEqual([1]);
});

it('replaces the options and the answer when the type becomes true/false', () => {
  expect(changeQuestionType(SINGLE, 'truefalse')).toMatchObject({ options: ['True', 'False'], correct: [] });
});

it.each([
  ['single', SINGLE, [0]],
  ['multiple', MULTIPLE, [0, 1, 3]],
])('marks an option of a %s question', (_, question, expectedCorrect) => {
  expect(markCorrectOption(question, 0).correct).toEqual(expectedCorrect);
});

it.each([
  ['multiple after a second mark', SINGLE, 0, { type: 'multiple', correct: [0, 1] }],
  ['single with one mark left', MULTIPLE, 3, { type: 'single', correct: [1] }],
  ['true/false with one mark', TRUE_FALSE, 0, { type: 'truefalse', correct: [0] }],
])('infers %s', (_, question, optionIndex, expectedFields) => {
  expect(toggleAnswerAndInferType(question, optionIndex)).toMatchObject(expectedFields);
});
