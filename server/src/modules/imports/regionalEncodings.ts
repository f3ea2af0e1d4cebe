const CITIES_BY_ENCODING = {
  'windows-1250':
    /Belgrade|Bratislava|Bucharest|Budapest|Chisinau|Ljubljana|Podgorica|Prague|Sarajevo|Tirane|Warsaw|Zagreb/,
  'windows-1251':
    /Almaty|Bishkek|Irkutsk|Kaliningrad|Kiev|Krasnoyarsk|Kyiv|Minsk|Moscow|Novosibirsk|Omsk|Samara|Skopje|Sofia|Vladivostok|Volgograd|Yekaterinburg/,
  'windows-1253': /Athens|Nicosia/,
  'windows-1254': /Baku|Istanbul/,
  'windows-1255': /Jerusalem/,
  'windows-1256': /Amman|Baghdad|Bahrain|Beirut|Cairo|Dubai|Kuwait|Muscat|Qatar|Riyadh|Tehran/,
  'windows-1257': /Riga|Tallinn|Vilnius/,
};

/** Returns the code page in which Windows saves a CSV file in the region of `timeZone`. */
export function getRegionalEncoding(timeZone: string): string {
  const entry = Object.entries(CITIES_BY_ENCODING).find(([, cities]) => cities.test(timeZone));
  return entry?.[0] ?? 'windows-1252';
}
