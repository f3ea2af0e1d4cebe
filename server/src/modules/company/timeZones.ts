import { once } from 'es-toolkit';
import type { CompanyOptions } from './company.schemas.ts';

type TimeZone = CompanyOptions['timeZones'][number];

/** `Intl` keeps the original identifier of a zone whose city has been renamed. */
const RENAMED_CITIES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Faeroe: 'Faroe',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

function describeTimeZone(id: string): TimeZone {
  const city = id.replace(/.*\//, '').replaceAll('_', ' ');
  const parts = new Intl.DateTimeFormat('en', {
    timeZone: id,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  const name = parts.find(part => part.type === 'timeZoneName')?.value ?? id;
  return { id, city: RENAMED_CITIES[city] ?? city, name };
}

export const listTimeZones = once((): TimeZone[] =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]
    .map(describeTimeZone)
    .sort((left, right) => left.city.localeCompare(right.city, 'en')),
);
