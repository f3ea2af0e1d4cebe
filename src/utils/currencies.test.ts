import { suggestCurrency } from './currencies';

it.each([
  ['en-US', 'America/Chicago', 'USD'],
  ['en-SE', 'Europe/Stockholm', 'SEK'],
  ['da-DK', 'Europe/Berlin', 'DKK'],
  ['en-IN', 'Asia/Calcutta', 'INR'],
  ['zh-Hant-TW', 'Asia/Taipei', 'TWD'],
  ['ar-EG-u-nu-latn', 'Africa/Cairo', 'EGP'],
])('suggests for %s in %s the currency %s', (locale, timeZone, expectedCurrency) => {
  expect(suggestCurrency(locale, timeZone)).toBe(expectedCurrency);
});

it.each([
  ['the time zone is in another country', 'en-US', 'Europe/Istanbul'],
  ['the locale has no region', 'de', 'Europe/Berlin'],
  ['the region is not a country', 'es-419', 'America/Bogota'],
  ['the time zone has no country', 'en-US', 'UTC'],
  ['the time zone is unknown', 'en-US', 'GMT+03:00'],
])('suggests no currency when %s', (_, locale, timeZone) => {
  expect(suggestCurrency(locale, timeZone)).toBeUndefined();
});
