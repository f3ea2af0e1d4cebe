import { formatMoney } from './money';

it.each([
  ['JPY', 0, 500, /^\D*500\D*$/],
  ['EUR', 2, 1999, /19[.,]99/],
  ['KWD', 3, 1234, /1[.,]234/],
  ['HUF', 2, 1050, /10[.,]50/],
])(
  "formats %s with the company's exponent %i",
  (currency, currencyExponent, amountMinor, expectedText) => {
    expect(formatMoney(amountMinor, { currency, currencyExponent })).toMatch(expectedText);
  },
);
