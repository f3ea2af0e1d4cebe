import { ApiError, createFieldError } from '../../http/apiError.ts';
import type { CreateFinanceEntryInput, CurrentAccount, FinanceEntry } from './finance.schemas.ts';

/** The largest amount of one entry, in major units. */
export const MAX_AMOUNT = 1_000_000_000;
/** A double holds 15 decimal digits exactly, also after division into major units. */
const MAX_BALANCE_MINOR = 999_999_999_999_999;

export type EntryValues = Pick<
  FinanceEntry,
  'id' | 'accountId' | 'type' | 'amountMinor' | 'date' | 'dueDate' | 'method' | 'description'
>;

export function hasMethod(type: FinanceEntry['type']): boolean {
  return type === 'payment' || type === 'collection';
}

export function hasDueDate(type: FinanceEntry['type']): boolean {
  return type === 'sale' || type === 'purchase';
}

/** Balance = opening + payments + sales − collections − purchases. */
export function getBalanceChange({
  type,
  amountMinor,
}: Pick<FinanceEntry, 'type' | 'amountMinor'>): number {
  return type === 'collection' || type === 'purchase' ? -amountMinor : amountMinor;
}

export function requireAmountInRange(
  field: string,
  amountMinor: number,
  currencyExponent: number,
): void {
  const maxAmountMinor = MAX_AMOUNT * 10 ** currencyExponent;
  if (Math.abs(amountMinor) > maxAmountMinor) {
    throw createFieldError(
      'invalid_value',
      field,
      `${field} ${amountMinor} exceeds ${maxAmountMinor} in magnitude`,
    );
  }
}

/** Returns the values that `input` stores on `account`, or throws the reason to reject it. */
export function buildEntryValues(
  account: CurrentAccount,
  input: CreateFinanceEntryInput,
): EntryValues {
  const { id, type, amountMinor, date, dueDate = null, method = null, description = null } = input;
  if (account.archived) {
    throw new ApiError('account_archived', `accountId ${account.id} is archived`);
  }
  if (Math.abs(account.balanceMinor + getBalanceChange(input)) > MAX_BALANCE_MINOR) {
    const message = `amountMinor ${amountMinor} takes accountId ${account.id} past ${MAX_BALANCE_MINOR}`;
    throw createFieldError('balance_limit_exceeded', 'amountMinor', message);
  }
  return {
    id,
    accountId: account.id,
    type,
    amountMinor,
    date,
    dueDate,
    method: hasMethod(type) ? method : null,
    description,
  };
}
