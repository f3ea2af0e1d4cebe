import type { Company } from '../modules/company/company.schemas.ts';

const FONT_SCRIPTS = ['Latn', 'Grek', 'Cyrl'];
const DATE_OPTIONS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  calendar: 'gregory',
  numberingSystem: 'latn',
} as const;

export interface Formats {
  formatDate: (date: string) => string;
  formatTimestamp: (timestamp: string) => string;
  formatNumber: (value: number) => string;
  /** Without the currency. */
  formatAmount: (amountMinor: number) => string;
  formatMoney: (amountMinor: number) => string;
}

/** Uses international English for a locale whose month names and digits the PDF font lacks. */
export function createFormats(
  { timeZone, currency, currencyExponent }: Company,
  requestedLocale: string,
): Formats {
  const { script = '' } = new Intl.Locale(requestedLocale).maximize();
  const locale = FONT_SCRIPTS.includes(script) ? requestedLocale : 'en-001';
  const createNumberFormat = (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...options });
  const decimals = {
    minimumFractionDigits: currencyExponent,
    maximumFractionDigits: currencyExponent,
  };
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const timestampFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
  const numberFormat = createNumberFormat({ maximumFractionDigits: 6 });
  const amountFormat = createNumberFormat(decimals);
  const moneyFormat = createNumberFormat({ ...decimals, style: 'currency', currency });
  return {
    formatDate: date => dateFormat.format(new Date(date)),
    formatTimestamp: timestamp => timestampFormat.format(new Date(timestamp)),
    formatNumber: value => numberFormat.format(value),
    formatAmount: amountMinor => amountFormat.format(amountMinor / 10 ** currencyExponent),
    formatMoney: amountMinor => moneyFormat.format(amountMinor / 10 ** currencyExponent),
  };
}

/** Returns a function that converts a timestamp to `YYYY-MM-DD HH:mm:ss` in `timeZone`. */
export function createLocalTimeConverter(timeZone: string): (timestamp: string) => string {
  // The Swedish locale formats times in that form.
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return timestamp => format.format(new Date(timestamp));
}
