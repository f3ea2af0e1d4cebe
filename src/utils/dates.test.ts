import { addDays, formatShortDate, getDateInTimeZone } from './dates';

it.each([
  ['Pacific/Auckland', '2027-01-01'],
  ['America/Los_Angeles', '2026-12-31'],
])('gives the date in %s', (timeZone, expectedDate) => {
  expect(getDateInTimeZone(new Date('2026-12-31T20:00:00Z'), timeZone)).toBe(expectedDate);
});

it('adds days across the end of a leap February', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each([
  ['2027-01-08', false],
  ['2026-12-18', true],
])('shows the year of %s in January 2027: %s', (date, expected) => {
  expect(/20\d\d/.test(formatShortDate(date, '2027-01-11'))).toBe(expected);
});
