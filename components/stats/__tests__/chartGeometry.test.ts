import { createChartScale, getAxisMaximum } from '../chartGeometry';

const SCALE = createChartScale(320, 30, 100);

it.each([
  [1, 4],
  [7, 10],
  [92, 100],
  [101, 200],
  [1800, 2000],
])('rounds an axis for %i up to %i', (largestValue, expectedMaximum) => {
  expect(getAxisMaximum(largestValue)).toBe(expectedMaximum);
});

it.each([
  ['on a bar', SCALE.getCenterX(12), 12],
  ['on the axis labels', 0, 0],
  ['at the right edge', 320, 29],
])('selects the nearest day for a tap %s', (_, x, expectedIndex) => {
  expect(SCALE.getNearestDayIndex(x)).toBe(expectedIndex);
});
