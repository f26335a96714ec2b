import { getAccuracyPercent, getMasteryPercent } from '../metrics';

it.each([
  [1499, 1500, 99],
  [29, 100, 29],
  [3, 3, 100],
  [0, 0, 0],
])('gives %i mastered of %i a mastery of %i', (masteredCount, questionCount, expectedPercent) => {
  expect(getMasteryPercent({ masteredCount, questionCount })).toBe(expectedPercent);
});

it.each([
  [2, 3, 67],
  [999, 1000, 99],
  [4, 4, 100],
  [0, 4, 0],
  [0, 0, null],
])('gives %i correct of %i an accuracy of %p', (correctCount, answerCount, expectedPercent) => {
  expect(getAccuracyPercent({ correctCount, answerCount })).toBe(expectedPercent);
});
