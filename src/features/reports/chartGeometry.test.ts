import { createScale, getAxisMaximum, toSvgPoints } from './chartGeometry';

const AREA = { left: 20, right: 120, top: 0, bottom: 50 };

test.each([
  [0, 10],
  [3, 10],
  [11, 12],
  [5_204_000, 6_000_000],
  [8001, 10_000],
  [100_000, 100_000],
])('the axis for a largest value of %i ends at %i', (largestValue, expected) => {
  expect(getAxisMaximum(largestValue)).toBe(expected);
});

test('a line spans the plot and leaves out future values', () => {
  expect(toSvgPoints([0, 10, null], createScale(AREA, 3, 10))).toBe('20,50 70,0');
});

test('a single point is centered', () => {
  expect(toSvgPoints([5], createScale(AREA, 1, 10))).toBe('70,25');
});

test('a touch selects the nearest point, also outside the plot', () => {
  const { findNearestIndex } = createScale(AREA, 3, 10);

  expect([-40, 44, 46, 900].map(findNearestIndex)).toEqual([0, 0, 1, 2]);
});
