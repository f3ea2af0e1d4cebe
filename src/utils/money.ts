import memoize from 'lodash/memoize';
import { getSignPrefix } from './numbers';

/** The company's currency. `Intl` and ISO 4217 disagree on some exponents, so ours is used. */
export interface Currency {
  currency: string;
  currencyExponent: number;
}

const getMoneyFormat = memoize(
  ({ currency, currencyExponent }: Currency) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyExponent,
      maximumFractionDigits: currencyExponent,
    }),
  ({ currency, currencyExponent }) => `${currency}${currencyExponent}`,
);

/** Formats the magnitude of `amountMinor`. The caller says in words which way it goes. */
export function formatMoney(amountMinor: number, currency: Currency): string {
  return getMoneyFormat(currency).format(Math.abs(amountMinor) / 10 ** currency.currencyExponent);
}

export function formatSignedMoney(amountMinor: number, currency: Currency): string {
  return getSignPrefix(amountMinor) + formatMoney(amountMinor, currency);
}
