import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { DateSchema } from '../../http/schemas.ts';
import { FinanceEntrySchema, type StatementEntry, type StatementQuery } from './finance.schemas.ts';

/** The last entry's date and sequence, and the balance after it. */
const LedgerCursorSchema = z.tuple([DateSchema, z.int(), z.int()]);

function selectAccountEntries({ db, companyId }: CompanyScope, accountId: string) {
  return db
    .selectFrom('financeEntries')
    .where('companyId', '=', companyId)
    .where('accountId', '=', accountId);
}

/** Returns the balance of the entries dated before `from`. */
export async function getBalanceBroughtForward(
  scope: CompanyScope,
  accountId: string,
  from: string | undefined,
): Promise<number> {
  if (!from) {
    return 0;
  }
  const { balanceMinor } = await selectAccountEntries(scope, accountId)
    .select(sql<number>`coalesce(sum(change_minor), 0)::bigint`.as('balanceMinor'))
    .where('date', '<', from)
    .executeTakeFirstOrThrow();
  return balanceMinor;
}

/** Lists the entries that are not voided, oldest first, with balances from `broughtForwardMinor`. */
export async function findLedgerPage(
  scope: CompanyScope,
  accountId: string,
  broughtForwardMinor: number,
  query: StatementQuery,
): Promise<Page<StatementEntry>> {
  const [
    lastDate = query.from ?? '-infinity',
    lastSequence = 0,
    lastBalanceMinor = broughtForwardMinor,
  ] = decodeCursor(query.cursor, LedgerCursorSchema) ?? [];
  const rows = await selectAccountEntries(scope, accountId)
    .select([...FinanceEntrySchema.keyof().options, 'sequence'])
    .select(
      sql<number>`(${lastBalanceMinor} + sum(change_minor) over (order by date, sequence))::bigint`.as(
        'runningBalanceMinor',
      ),
    )
    .where('voided', '=', false)
    .where(sql<boolean>`(date, sequence) > (${lastDate}, ${lastSequence})`)
    .where('date', '<=', query.to ?? 'infinity')
    .orderBy('date')
    .orderBy('sequence')
    .limit(query.limit + 1)
    .execute();
  return buildPage(rows, query.limit, row => [row.date, row.sequence, row.runningBalanceMinor]);
}
