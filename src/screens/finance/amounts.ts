import { requireDecimal } from '../../components/forms/validators';
import type { FinanceEntryType } from '../../state/api/generated/endpoints';
import { formatDecimalInput, getDecimalValue } from '../../utils/decimalInput';

/** The largest amount of one entry, in major units. */
const MAX_AMOUNT = 1_000_000_000;

/** Returns true, or the message to show beside the field. An optional amount may be blank or 0. */
export function validateAmountInput(
  text: string,
  currencyExponent: number,
  { isOptional = false } = {},
): true | string {
  return requireDecimal({
    maxDecimals: currencyExponent,
    max: MAX_AMOUNT,
    sign: isOptional ? 'nonNegative' : 'positive',
    requiredMessage: isOptional ? undefined : 'Enter an amount',
  })(text);
}

/** Converts validated text to minor units by moving its digits, so that nothing is rounded. */
export function parseAmountInput(text: string, currencyExponent: number): number {
  const [integerPart, fractionPart = ''] = getDecimalValue(text).split('.');
  return Number(`${integerPart}${fractionPart.padEnd(currencyExponent, '0')}`);
}

export function formatEditableAmount(amountMinor: number, currencyExponent: number): string {
  return formatDecimalInput((amountMinor / 10 ** currencyExponent).toFixed(currencyExponent));
}

export function hasMethod(type: FinanceEntryType): boolean {
  return type === 'payment' || type === 'collection';
}

/** Returns what an entry adds to the amount that its account owes the company. */
export function getBalanceChange(type: FinanceEntryType, amountMinor: number): number {
  return type === 'collection' || type === 'purchase' ? -amountMinor : amountMinor;
}
