import { getTimezone } from 'countries-and-timezones';
import currenciesByCountry from 'country-to-currency';

/**
 * Returns the currency of the region of `locale`, if that country uses `timeZone`. Neither is enough
 * alone: phones everywhere are set to en-US, and the time zone changes on a trip.
 */
export function suggestCurrency(locale: string, timeZone: string): string | undefined {
  const subtags = locale.split('-');
  const country = getTimezone(timeZone)?.countries.find(code => subtags.includes(code));
  return country && currenciesByCountry[country];
}
