import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  exponent: number;
}

/** ISO 4217 codes for metals, bond-market units, drawing rights and testing. */
const NON_CURRENCY_CODE = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

export const CURRENCIES: Currency[] = currencyCodes.data
  .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, exponent: digits }));
