import { calculateAxisMaximum, formatAxisLabel } from './chartScale';

it.each([
  [0, '10'],
  [40, '40'],
  [18_920.5, '20k'],
  [810_000, '1M'],
  [1e9, '1B'],
])('ends the axis for a largest value of %d at %s', (value, expectedLabel) => {
  expect(formatAxisLabel(calculateAxisMaximum(value))).toBe(expectedLabel);
});
