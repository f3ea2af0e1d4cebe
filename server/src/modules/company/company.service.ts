import { getTimestamp } from '../../clock.ts';
import type { UserContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import { admitMember } from '../members/members.service.ts';
import { findCompany, insertCompany } from './company.queries.ts';
import type { Company, CreateCompanyInput } from './company.schemas.ts';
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
    read: async transaction =>
      requireFound(await findCompany(transaction), `companyId ${input.id}`),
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
