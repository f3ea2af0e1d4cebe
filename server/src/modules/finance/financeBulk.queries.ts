import type { CompanyScope } from '../../context.ts';
import { writeInBatches } from '../../db/batches.ts';
import type { EntryValues } from './finance.rules.ts';
import type { CurrentAccount, FinanceEntry } from './finance.schemas.ts';
import { ACCOUNT_COLUMNS, buildAccountSearchText } from './financeAccounts.queries.ts';

/** Lists every account, archived ones too. A transaction locks them. */
export function findAllAccounts({ db, companyId }: CompanyScope): Promise<CurrentAccount[]> {
  return db
    .selectFrom('financeAccounts')
    .select(ACCOUNT_COLUMNS)
    .where('companyId', '=', companyId)
    .$if(db.isTransaction, select => select.forNoKeyUpdate())
    .execute();
}

/** Leaves the balances to the trigger on entries. */
export async function upsertAccounts(
  { db }: CompanyScope,
  accounts: CurrentAccount[],
): Promise<void> {
  await writeInBatches(db, accounts, batch =>
    db
      .insertInto('financeAccounts')
      .values(
        batch.map(({ balanceMinor, ...account }) => ({
          ...account,
          searchText: buildAccountSearchText(account),
        })),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(builder => ({
          name: builder.ref('excluded.name'),
          kind: builder.ref('excluded.kind'),
          taxId: builder.ref('excluded.taxId'),
          phone: builder.ref('excluded.phone'),
          searchText: builder.ref('excluded.searchText'),
        })),
      )
      .execute(),
  );
}

export async function insertEntries(
  { db, companyId }: CompanyScope,
  entries: EntryValues[],
  origin: Pick<FinanceEntry, 'userId' | 'createdAt'>,
): Promise<void> {
  await writeInBatches(db, entries, batch =>
    db
      .insertInto('financeEntries')
      .values(batch.map(entry => ({ ...entry, ...origin, companyId })))
      .execute(),
  );
}
