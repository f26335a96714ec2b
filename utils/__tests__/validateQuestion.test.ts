import { validateQuestion } from '../validateQuestion';

const VALID_QUESTION = {
  type: 'single',
  stem: 'Which planet is the largest?',
  options: ['Mars', 'Jupiter', 'Venus'],
  correct: [1],
  explanation: null,
};

it.each([
  ['single choice', {}],
  ['multiple choice', { type: 'multiple', correct: [0, 2] }],
  ['true/false', { type: 'truefalse', options: ['True', 'False'] }],
  ['eight options', { options: [...'abcdefgh'] }],
])('accepts %s', (_, overrides) => {
  expect(validateQuestion({ ...VALID_QUESTION, ...overrides })).toEqual([]);
});

it.each([
  ['a blank stem', { stem: ' \n' }, 'stem'],
  ['one option', { options: ['Mars'], correct: [0] }, 'options'],
  ['nine options', { options: [...'abcdefghi'] }, 'options'],
  ['a blank option', { options: ['Mars', ' '] }, 'options'],
  ['true/false with other options', { type: 'truefalse', options: ['False', 'True'] }, 'options'],
  ['no answer', { correct: [] }, 'correct'],
  ['an index past the options', { correct: [3] }, 'correct'],
  ['a negative index', { correct: [-1] }, 'correct'],
  ['a fractional index', { correct: [0.5] }, 'correct'],
  ['a repeated index', { type: 'multiple', correct: [1, 1] }, 'correct'],
  ['single choice with two answers', { correct: [0, 1] }, 'correct'],
  ['multiple choice with one answer', { type: 'multiple' }, 'correct'],
])('rejects %s', (_, overrides, expectedField) => {
  const errors = validateQuestion({ ...VALID_QUESTION, ...overrides });
  expect(errors.map((error) => error.field)).toEqual([expectedField]);
});
