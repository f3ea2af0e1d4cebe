import { randomUUID } from 'node:crypto';
import { getCompanyToday, getTimestamp } from '../../clock.ts';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/apiError.ts';
import type { Page } from '../../http/pagination.ts';
import { getRoleRooms } from '../../realtime/realtime.ts';
import { FINANCE_ROLES } from '../members/roles.ts';
import { buildEntryValues, getBalanceChange, requireAmountInRange } from './finance.rules.ts';
import type {
  CreateCurrentAccountInput,
  CreateFinanceEntryInput,
  CurrentAccount,
  CurrentAccountDetail,
  CurrentAccountQuery,
  FinanceEntryDetail,
  FinanceInsights,
  StatementEntry,
  StatementQuery,
  UpdateCurrentAccountInput,
  VoidFinanceEntryInput,
} from './finance.schemas.ts';
import {
  deleteAccount,
  findAccount,
  findAccountDetail,
  findAccountPage,
  findTopDebtors,
  insertAccount,
  lockAccount,
  updateAccount,
} from './financeAccounts.queries.ts';
import {
  findEntry,
  findStatementPage,
  insertEntry,
  lockCurrency,
  markEntryVoided,
} from './financeEntries.queries.ts';
import {
  findAccountPositions,
  findMonthTotals,
  hasFinanceEntries,
} from './financeInsights.queries.ts';
import {
  listBucketStartDates,
  listChartMonths,
  summarizeBalances,
  TOP_DEBTOR_COUNT,
} from './financeInsights.rules.ts';

export { findAccountPage } from './financeAccounts.queries.ts';
export { getNetBalance, hasFinanceEntries } from './financeInsights.queries.ts';
export { findLedgerPage, getBalanceBroughtForward } from './financeLedger.queries.ts';

export function emitFinanceChanged({ realtime, companyId }: MemberContext): void {
  realtime.emit(getRoleRooms(companyId, FINANCE_ROLES), {
    name: 'refetch',
    payload: { tag: 'Finance' },
  });
}

/** Locks the currency, and throws unless it is the one that the request's amounts are in. */
export async function requireUnchangedCurrency(
  transaction: MemberContext,
  expectedCurrency = transaction.company.currency,
): Promise<void> {
  const currency = requireFound(
    await lockCurrency(transaction),
    `companyId ${transaction.companyId}`,
  );
  if (currency !== expectedCurrency || currency !== transaction.company.currency) {
    throw new ApiError('currency_changed', `the company's currency has changed to ${currency}`);
  }
}

async function requireAccount(scope: CompanyScope, accountId: string): Promise<CurrentAccount> {
  return requireFound(await findAccount(scope, accountId), `accountId ${accountId}`);
}

/** Writes an entry on `account`, which the caller has locked or just created. */
async function applyEntry(
  transaction: MemberContext,
  account: CurrentAccount,
  input: CreateFinanceEntryInput,
): Promise<FinanceEntryDetail> {
  const entry = await insertEntry(transaction, {
    ...buildEntryValues(account, input),
    userId: transaction.userId,
    createdAt: getTimestamp(transaction.clock),
  });
  const balanceMinor = account.balanceMinor + getBalanceChange(entry);
  return { ...entry, account: { ...account, balanceMinor } };
}

export function listCurrentAccounts(
  context: MemberContext,
  { overdue, ...query }: CurrentAccountQuery,
): Promise<Page<CurrentAccount>> {
  const overdueOn = overdue ? getCompanyToday(context) : undefined;
  return findAccountPage(context, { ...query, overdueOn });
}

export async function getCurrentAccount(
  context: MemberContext,
  accountId: string,
): Promise<CurrentAccountDetail> {
  const account = await findAccountDetail(context, accountId, getCompanyToday(context));
  return requireFound(account, `accountId ${accountId}`);
}

export function createCurrentAccount(
  context: MemberContext,
  input: CreateCurrentAccountInput,
): Promise<WriteResult<CurrentAccount>> {
  const { id, name, kind, taxId = null, phone = null, openingBalanceMinor: amountMinor } = input;
  return runIdempotentWrite(context, {
    id,
    request: ['createCurrentAccount', input],
    read: transaction => requireAccount(transaction, id),
    write: async transaction => {
      let account = await insertAccount(transaction, id, {
        name,
        kind,
        taxId,
        phone,
        archived: false,
      });
      if (amountMinor) {
        await requireUnchangedCurrency(transaction, input.currency);
        requireAmountInRange('openingBalanceMinor', amountMinor, context.company.currencyExponent);
        const date = input.openingDate ?? getCompanyToday(context);
        const opening = { id: randomUUID(), type: 'opening', amountMinor, date } as const;
        account = (await applyEntry(transaction, account, opening)).account;
      }
      emitFinanceChanged(transaction);
      return account;
    },
  });
}

export function updateCurrentAccount(
  context: MemberContext,
  accountId: string,
  changes: UpdateCurrentAccountInput,
): Promise<CurrentAccount> {
  return runInTransaction(context, async transaction => {
    const account = requireFound(
      await lockAccount(transaction, accountId),
      `accountId ${accountId}`,
    );
    const { id, companyId, balanceMinor, ...values } = account;
    emitFinanceChanged(transaction);
    return updateAccount(transaction, accountId, { ...values, ...changes });
  });
}

export function deleteCurrentAccount(context: MemberContext, accountId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    // The read follows the lock, so that it sees an entry that was being recorded.
    await lockAccount(transaction, accountId);
    if ((await getCurrentAccount(transaction, accountId)).hasEntries) {
      throw new ApiError('account_has_entries', `accountId ${accountId} has entries`);
    }
    await deleteAccount(transaction, accountId);
    emitFinanceChanged(transaction);
  });
}

export async function listStatementEntries(
  scope: CompanyScope,
  accountId: string,
  query: StatementQuery,
): Promise<Page<StatementEntry>> {
  await requireAccount(scope, accountId);
  return findStatementPage(scope, accountId, query);
}

export async function getFinanceEntry(
  scope: CompanyScope,
  entryId: string,
): Promise<FinanceEntryDetail> {
  const entry = requireFound(await findEntry(scope, entryId), `entryId ${entryId}`);
  return { ...entry, account: await requireAccount(scope, entry.accountId) };
}

export function createFinanceEntry(
  context: MemberContext,
  accountId: string,
  input: CreateFinanceEntryInput,
): Promise<WriteResult<FinanceEntryDetail>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createFinanceEntry', accountId, input],
    read: transaction => getFinanceEntry(transaction, input.id),
    write: async transaction => {
      await requireUnchangedCurrency(transaction, input.currency);
      requireAmountInRange('amountMinor', input.amountMinor, context.company.currencyExponent);
      const account = requireFound(
        await lockAccount(transaction, accountId),
        `accountId ${accountId}`,
      );
      emitFinanceChanged(transaction);
      return applyEntry(transaction, account, input);
    },
  });
}

/** Voiding again succeeds and keeps the first void's user, time and reason. */
export async function voidFinanceEntry(
  context: MemberContext,
  entryId: string,
  { reason = null }: VoidFinanceEntryInput,
): Promise<FinanceEntryDetail> {
  await markEntryVoided(context, entryId, {
    voidedBy: context.userId,
    voidedAt: getTimestamp(context.clock),
    voidReason: reason,
  });
  const entry = await getFinanceEntry(context, entryId);
  emitFinanceChanged(context);
  return entry;
}

export async function getFinanceInsights(context: MemberContext): Promise<FinanceInsights> {
  const today = getCompanyToday(context);
  const [positions, months, topDebtors, hasEntries] = await Promise.all([
    findAccountPositions(context, listBucketStartDates(today)),
    findMonthTotals(context, listChartMonths(today)),
    findTopDebtors(context, TOP_DEBTOR_COUNT),
    hasFinanceEntries(context),
  ]);
  return { hasEntries, months, topDebtors, ...summarizeBalances(positions) };
}
