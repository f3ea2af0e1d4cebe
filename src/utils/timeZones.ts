import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

/** Each renamed zone's original name, which the server lists, and its current IANA name. */
const TIME_ZONE_ALIASES = [
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Catamarca', 'America/Argentina/Catamarca'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Godthab', 'America/Nuuk'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Jujuy', 'America/Argentina/Jujuy'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
  ['UTC', 'Etc/UTC'],
];

function isSupportedTimeZone(timeZone: string): boolean {
  return !isError(attempt(() => new Intl.DateTimeFormat('en-US', { timeZone })));
}

/**
 * Returns the name under which this phone knows `timeZone`. Hermes throws for a name that the
 * system does not list, and a system may list only one alias. For a zone that is newer than the
 * system, it returns undefined, which selects the phone's own zone.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  const aliases = TIME_ZONE_ALIASES.find(names => names.includes(timeZone)) ?? [];
  return [timeZone, ...aliases].find(isSupportedTimeZone);
}
