import { getTimestamp } from '../../clock.ts';
import type { MemberContext, UserContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { getCompanyRooms } from '../../realtime/realtime.ts';
import type { Reauthentication } from '../auth/auth.schemas.ts';
import { requireReauthentication } from '../auth/reauthentication.service.ts';
import { hasFinanceEntries } from '../finance/finance.service.ts';
import { applyLeaveSettingsChange } from '../leave/leave.service.ts';
import { admitMember, requireActiveCaller, runAsAdmin } from '../members/members.service.ts';
import { eraseCompanyJob } from './company.jobs.ts';
import {
  deleteInvitesAndMemberships,
  findCompany,
  insertCompany,
  lockCompany,
  updateCompanyRow,
} from './company.queries.ts';
import type { Company, CreateCompanyInput, UpdateCompanyInput } from './company.schemas.ts';
import { CURRENCIES } from './currencies.ts';

function getCurrencyExponent(code: string): number {
  const currency = CURRENCIES.find(candidate => candidate.code === code);
  if (!currency) {
    throw createFieldError('invalid_value', 'currency', `currency ${code} is not an ISO 4217 code`);
  }
  return currency.exponent;
}

export function createCompany(
  context: UserContext,
  input: CreateCompanyInput,
): Promise<WriteResult<Company>> {
  const companyContext = { ...context, companyId: input.id };
  return runIdempotentWrite(companyContext, {
    id: input.id,
    request: ['createCompany', input],
    read: async transaction => {
      await requireActiveCaller(transaction);
      return requireFound(await findCompany(transaction), `companyId ${input.id}`);
    },
    write: async transaction => {
      const company = await insertCompany(transaction.db, {
        ...input,
        currencyExponent: getCurrencyExponent(input.currency),
        createdAt: getTimestamp(context.clock),
      });
      await admitMember(transaction, context.userId, 'admin');
      return company;
    },
  });
}

export function updateCompany(context: MemberContext, input: UpdateCompanyInput): Promise<Company> {
  return runAsAdmin(context, async transaction => {
    const storedCompany = await lockCompany(transaction);
    const company = { ...storedCompany, ...input };
    if (company.currency !== storedCompany.currency) {
      company.currencyExponent = getCurrencyExponent(company.currency);
      if (await hasFinanceEntries(transaction)) {
        throw createFieldError(
          'currency_locked',
          'currency',
          `entries exist in currency ${storedCompany.currency}`,
        );
      }
    }
    await updateCompanyRow(transaction.db, company);
    await applyLeaveSettingsChange(transaction, storedCompany, company);
    transaction.realtime.emit(getCompanyRooms(company.id), {
      name: 'refetch',
      payload: { tag: 'Company' },
    });
    return company;
  });
}

/** Ends all access at once. A job erases the records, which can take longer than a request may. */
export async function deleteCompany(
  context: MemberContext,
  input: Reauthentication,
): Promise<void> {
  await requireReauthentication(context, input);
  await runAsAdmin(context, async transaction => {
    await deleteInvitesAndMemberships(transaction);
    await enqueueJob(transaction, eraseCompanyJob, { companyId: context.companyId });
    transaction.realtime.disconnect(getCompanyRooms(context.companyId));
  });
}
