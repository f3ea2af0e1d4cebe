import { listPresetPeriods } from './periods';

it.each([
  ['This month', '2028-03-01', '2028-03-31'],
  ['Last month', '2028-02-01', '2028-02-29'],
  ['Last 3 months', '2028-01-01', '2028-03-31'],
  ['This year', '2028-01-01', '2028-12-31'],
  ['Last year', '2027-01-01', '2027-12-31'],
])('on 31 March 2028, "%s" runs from %s to %s', (label, from, to) => {
  expect(listPresetPeriods('2028-03-31')).toContainEqual({ label, from, to });
});
