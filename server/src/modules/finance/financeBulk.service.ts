import { randomUUID } from 'node:crypto';
import { getCompanyToday, getTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { buildEntryValues, type EntryValues } from './finance.rules.ts';
import type { CurrentAccount } from './finance.schemas.ts';
import { emitFinanceChanged, requireUnchangedCurrency } from './finance.service.ts';
import { insertEntries, upsertAccounts } from './financeBulk.queries.ts';

export { findAllAccounts } from './financeBulk.queries.ts';

export type BulkAccountValues = Omit<CurrentAccount, 'id' | 'companyId'>;

interface AccountWrite {
  /** The account to update, which the caller has locked. */
  stored?: CurrentAccount;
  values: BulkAccountValues;
}

function buildRecords(
  companyId: string,
  { stored, values }: AccountWrite,
  date: string,
): { account: CurrentAccount; entry?: EntryValues } {
  const account = { ...values, id: stored?.id ?? randomUUID(), companyId };
  if (stored || values.balanceMinor === 0) {
    return { account };
  }
  const opening = {
    id: randomUUID(),
    type: 'opening',
    amountMinor: values.balanceMinor,
    date,
  } as const;
  return { account, entry: buildEntryValues({ ...account, balanceMinor: 0 }, opening) };
}

/** Creates and updates many accounts. A new account's balance is stored as today's opening entry. */
export async function storeCurrentAccounts(
  transaction: MemberContext,
  writes: AccountWrite[],
): Promise<void> {
  const { clock, companyId, userId } = transaction;
  const today = getCompanyToday(transaction);
  const origin = { userId, createdAt: getTimestamp(clock) };
  const records = writes.map(write => buildRecords(companyId, write, today));
  const accounts = records.map(({ account }) => account);
  const entries = records.flatMap(({ entry }) => entry ?? []);
  await requireUnchangedCurrency(transaction);
  await upsertAccounts(transaction, accounts);
  await insertEntries(transaction, entries, origin);
  emitFinanceChanged(transaction);
}
