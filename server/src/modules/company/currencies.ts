import currencyCodes from 'currency-codes';
import type { CompanyOptions } from './company.schemas.ts';

/** ISO 4217 codes for metals, bond-market units, drawing rights and testing. */
const NON_CURRENCY_CODE = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

/** In use since 2025, which is after the list of `currencyCodes` was published. */
const CARIBBEAN_GUILDER = { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 };

export const CURRENCIES: CompanyOptions['currencies'] = [...currencyCodes.data, CARIBBEAN_GUILDER]
  .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, exponent: digits }));
