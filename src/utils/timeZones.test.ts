import { getDateInTimeZone } from './dates';
import { resolveTimeZone } from './timeZones';

const { DateTimeFormat } = Intl;

function rejectTimeZone(rejectedName) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === rejectedName) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

it('keeps a name that the phone supports', () => {
  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv');
});

it.each([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
])('replaces %s with %s on a phone that rejects it', (timeZone, expected) => {
  rejectTimeZone(timeZone);
  expect(resolveTimeZone(timeZone)).toBe(expected);
});

it('finds the date in a zone that the phone lists under another name', () => {
  rejectTimeZone('Asia/Kolkata');
  expect(getDateInTimeZone(new Date('2027-01-11T20:00:00Z'), 'Asia/Kolkata')).toBe('2027-01-12');
});

it('returns undefined for a zone that is newer than the phone', () => {
  rejectTimeZone('America/Coyhaique');
  expect(resolveTimeZone('America/Coyhaique')).toBeUndefined();
});
