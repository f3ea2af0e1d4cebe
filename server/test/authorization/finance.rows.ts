import {
  buildAccountInput,
  buildEntryInput,
  createTestAccount,
  createTestEntry,
} from '../factories/finance.ts';
import { FINANCE_AND_ADMIN as allowed } from './roles.ts';

async function prepareAccount({ admin }, body?) {
  return { params: await createTestAccount(admin), body };
}

async function prepareEntry({ admin }) {
  return { params: await createTestEntry(admin, await createTestAccount(admin)) };
}

export default {
  listCurrentAccounts: { allowed },
  createCurrentAccount: { allowed, prepare: () => ({ body: buildAccountInput() }) },
  getCurrentAccount: { allowed, prepare: prepareAccount },
  updateCurrentAccount: { allowed, prepare: fixture => prepareAccount(fixture, { kind: 'both' }) },
  deleteCurrentAccount: { allowed, prepare: prepareAccount },
  listStatementEntries: { allowed, prepare: prepareAccount },
  createFinanceEntry: { allowed, prepare: fixture => prepareAccount(fixture, buildEntryInput()) },
  getFinanceEntry: { allowed, prepare: prepareEntry },
  voidFinanceEntry: { allowed, prepare: prepareEntry },
  getFinanceInsights: { allowed },
};
