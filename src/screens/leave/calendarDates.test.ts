import { listMonthWeeks } from './calendarDates';

it.each([
  ['2027-02', 0],
  ['2027-01', 4],
  ['2027-08', 6],
])('puts the first of %s in the column with index %i', (month, expectedIndex) => {
  expect(listMonthWeeks(month)[0].indexOf(`${month}-01`)).toBe(expectedIndex);
});
