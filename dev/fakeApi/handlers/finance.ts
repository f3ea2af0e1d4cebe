import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { v4 as generateUuid } from 'uuid';
import { ApiError, requireFound } from '../../../server/src/http/apiError.ts';
import {
  buildEntryValues,
  getBalanceChange,
} from '../../../server/src/modules/finance/finance.rules.ts';
import {
  listBucketStartDates,
  listChartMonths,
  summarizeBalances,
  TOP_DEBTOR_COUNT,
} from '../../../server/src/modules/finance/financeInsights.rules.ts';
import type {
  CreateFinanceEntryInput,
  CurrentAccount,
  CurrentAccountDetail,
  FinanceEntryDetail,
  FinanceInsights,
} from '../../../src/state/api/generated/endpoints';
import { normalizeSearchText } from '../../../src/utils/search';
import {
  getRecord,
  getTimestamp,
  getToday,
  listRecords,
  searchRecords,
  slicePage,
} from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';

type Entry = Omit<FinanceEntryDetail, 'account'>;

const NOT_VOIDED = { voided: false, voidedBy: null, voidedAt: null, voidReason: null };

function getEffectiveChange(entry: Entry): number {
  return entry.voided ? 0 : getBalanceChange(entry);
}

function sumDebtsDueFrom(entries: Entry[], startDate: string): number {
  const dueEntries = entries.filter(({ date, dueDate }) => (dueDate ?? date) >= startDate);
  return sumBy(dueEntries, entry => Math.max(0, getEffectiveChange(entry)));
}

function buildInsights(
  accounts: CurrentAccount[],
  listEntries: (accountId: string) => Entry[],
  today: string,
): FinanceInsights {
  const entries = accounts.flatMap(({ id }) => listEntries(id));
  const sumMonth = (month: string, type: Entry['type']) =>
    sumBy(
      entries.filter(entry => entry.type === type && !entry.voided && entry.date.startsWith(month)),
      'amountMinor',
    );
  const debtors = accounts.filter(({ balanceMinor }) => balanceMinor > 0);
  const positions = accounts.map(({ id, balanceMinor }) => ({
    balanceMinor,
    recentDebtsMinor: listBucketStartDates(today).map(date =>
      sumDebtsDueFrom(listEntries(id), date),
    ),
  }));
  return {
    ...summarizeBalances(positions),
    hasEntries: entries.length > 0,
    topDebtors: sortBy(debtors, ({ balanceMinor }) => -balanceMinor).slice(0, TOP_DEBTOR_COUNT),
    months: listChartMonths(today).map(month => ({
      month,
      collectionsMinor: sumMonth(month, 'collection'),
      paymentsMinor: sumMonth(month, 'payment'),
    })),
  };
}

export function createFinanceHandlers(database: FakeDatabase): FakeHandlers {
  const accounts = new Map<string, CurrentAccount>();
  const entries = new Map<string, Entry>();

  function listEntries(accountId: string): Entry[] {
    return sortBy(
      [...entries.values()].filter(entry => entry.accountId === accountId),
      'date',
    );
  }

  function getAccountDetail(id: string, caller: FakeCaller): CurrentAccountDetail {
    const account = getRecord(accounts, id, caller);
    const history = listEntries(id);
    return {
      ...account,
      overdueMinor: Math.max(
        0,
        account.balanceMinor - sumDebtsDueFrom(history, getToday(database, caller)),
      ),
      hasEntries: history.length > 0,
      hasOpeningBalance: history.some(entry => entry.type === 'opening' && !entry.voided),
    };
  }

  function getEntryDetail(id: string, caller: FakeCaller): FinanceEntryDetail {
    const entry = requireFound(entries.get(id), `entryId ${id}`);
    return { ...entry, account: getRecord(accounts, entry.accountId, caller) };
  }

  function saveAccount(account: CurrentAccount, caller: FakeCaller): CurrentAccount {
    accounts.set(account.id, account);
    caller.emit('refetch', { tag: 'Finance' });
    return account;
  }

  function saveEntry(entry: Entry, caller: FakeCaller) {
    entries.set(entry.id, entry);
    const balanceMinor = sumBy(listEntries(entry.accountId), getEffectiveChange);
    saveAccount({ ...getRecord(accounts, entry.accountId, caller), balanceMinor }, caller);
  }

  function applyEntry(accountId: string, input: CreateFinanceEntryInput, caller: FakeCaller) {
    const account = getAccountDetail(accountId, caller);
    const values = buildEntryValues(account, input);
    if (input.type === 'opening' && account.hasOpeningBalance) {
      throw new ApiError('opening_balance_exists', `accountId ${accountId} has an opening entry`);
    }
    saveEntry(
      { ...values, ...NOT_VOIDED, userId: caller.userId, createdAt: getTimestamp() },
      caller,
    );
  }

  return {
    listCurrentAccounts({ kind, archived = false, overdue, search, ...query }, caller) {
      const listedAccounts = listRecords(accounts, caller)
        .filter(account => account.archived === archived)
        .filter(account => !kind || [kind, 'both'].includes(account.kind))
        .filter(({ id }) => !overdue || getAccountDetail(id, caller).overdueMinor > 0);
      const matches = searchRecords(listedAccounts, search, ({ name, taxId, phone }) => [
        name,
        taxId,
        phone,
      ]);
      return slicePage(
        sortBy(matches, ({ name }) => normalizeSearchText(name)),
        query,
      );
    },
    createCurrentAccount({ createCurrentAccountInput: input }, caller) {
      const {
        id,
        name,
        kind,
        taxId = null,
        phone = null,
        openingBalanceMinor: amountMinor,
      } = input;
      caller.applyOnce(id, () => {
        const defaults = { companyId: caller.companyId, balanceMinor: 0, archived: false };
        saveAccount({ ...defaults, id, name, kind, taxId, phone }, caller);
        if (amountMinor) {
          const date = input.openingDate ?? getToday(database, caller);
          applyEntry(id, { id: generateUuid(), type: 'opening', amountMinor, date }, caller);
        }
      });
      return getRecord(accounts, id, caller);
    },
    getCurrentAccount: ({ id }, caller) => getAccountDetail(id, caller),
    updateCurrentAccount: ({ id, updateCurrentAccountInput: changes }, caller) =>
      saveAccount({ ...getRecord(accounts, id, caller), ...changes }, caller),
    deleteCurrentAccount({ id }, caller) {
      if (getAccountDetail(id, caller).hasEntries) {
        throw new ApiError('account_has_entries', `accountId ${id} has entries`);
      }
      accounts.delete(id);
      caller.emit('refetch', { tag: 'Finance' });
    },
    listStatementEntries({ id, from, to, ...query }, caller) {
      let balanceMinor = 0;
      const statement = listEntries(getRecord(accounts, id, caller).id)
        .map(entry => ({
          ...entry,
          runningBalanceMinor: (balanceMinor += getEffectiveChange(entry)),
        }))
        .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date));
      return slicePage(statement.reverse(), query);
    },
    createFinanceEntry({ id, createFinanceEntryInput: input }, caller) {
      caller.applyOnce(input.id, () => applyEntry(id, input, caller));
      return getEntryDetail(input.id, caller);
    },
    getFinanceEntry: ({ id }, caller) => getEntryDetail(id, caller),
    voidFinanceEntry({ id, voidFinanceEntryInput: input }, caller) {
      const entry = omit(getEntryDetail(id, caller), 'account');
      if (!entry.voided) {
        saveEntry(
          {
            ...entry,
            voided: true,
            voidedBy: caller.userId,
            voidedAt: getTimestamp(),
            voidReason: input?.reason || null,
          },
          caller,
        );
      }
      return getEntryDetail(id, caller);
    },
    getFinanceInsights: (_, caller) =>
      buildInsights(listRecords(accounts, caller), listEntries, getToday(database, caller)),
  };
}
