import { expect, it } from 'vitest';
import { buildEntryValues } from './finance.rules.ts';

it.each([
  ['sale', 999_999_999_999_999],
  ['purchase', -999_999_999_999_999],
])('rejects a %s that takes a balance of %i past 15 digits', (type, balanceMinor) => {
  expect(() => buildEntryValues({ balanceMinor }, { type, amountMinor: 1 })).toThrow(
    expect.objectContaining({ code: 'balance_limit_exceeded' }),
  );
});
