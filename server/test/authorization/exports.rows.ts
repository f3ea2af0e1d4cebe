import { createTestAccount, createTestEntry } from '../factories/finance.ts';
import { createPublishedTemplate, postSubmission } from '../factories/forms.ts';
import { ADMIN_ONLY, EVERY_ROLE, FINANCE_AND_ADMIN } from './roles.ts';

export default {
  exportStockItems: { allowed: EVERY_ROLE },
  exportStockMovements: { allowed: EVERY_ROLE },
  exportStockLabels: { allowed: EVERY_ROLE },
  exportBalances: { allowed: FINANCE_AND_ADMIN },
  exportStatement: {
    allowed: FINANCE_AND_ADMIN,
    prepare: async ({ admin }) => ({ params: await createTestAccount(admin) }),
  },
  exportReceipt: {
    allowed: FINANCE_AND_ADMIN,
    prepare: async ({ admin }) => ({
      params: await createTestEntry(admin, await createTestAccount(admin)),
    }),
  },
  exportFormSubmissions: {
    allowed: EVERY_ROLE,
    prepare: async ({ admin }) => ({ params: await createPublishedTemplate(admin) }),
  },
  exportFormSubmission: {
    allowed: EVERY_ROLE,
    prepare: async ({ admin, caller }) => ({
      params: (await postSubmission(caller, await createPublishedTemplate(admin))).body,
    }),
  },
  exportLeave: { allowed: EVERY_ROLE },
  exportCompany: { allowed: ADMIN_ONLY },
};
