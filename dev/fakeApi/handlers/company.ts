import remove from 'lodash/remove';
import { createFieldError } from '../../../server/src/http/apiError.ts';
import type { CompanyOptions } from '../../../src/state/api/generated/endpoints';
import { callHandler } from '../callHandler';
import { getCompany, getTimestamp } from '../fakeRecords';
import type { FakeDatabase, FakeHandlers } from '../fakeTypes';
import { requireReauthentication } from './account';

/** A sample of the server's lists. */
const COMPANY_OPTIONS: CompanyOptions = {
  currencies: [
    { code: 'EUR', name: 'Euro', exponent: 2 },
    { code: 'JPY', name: 'Yen', exponent: 0 },
    { code: 'KWD', name: 'Kuwaiti Dinar', exponent: 3 },
    { code: 'USD', name: 'US Dollar', exponent: 2 },
  ],
  timeZones: [
    { id: 'Europe/Berlin', city: 'Berlin', name: 'Central European Time' },
    { id: 'Asia/Tokyo', city: 'Tokyo', name: 'Japan Standard Time' },
  ],
};

function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

export function createCompanyHandlers(
  database: FakeDatabase,
  handlers: FakeHandlers,
): FakeHandlers {
  const { companies, memberships } = database;

  return {
    createCompany({ createCompanyInput: input }, { userId, applyOnce }) {
      applyOnce(input.id, () => {
        const currencyExponent = getCurrencyExponent(input.currency);
        companies.set(input.id, {
          defaultLeaveDays: 14,
          ...input,
          currencyExponent,
          createdAt: getTimestamp(),
        });
        memberships.push({ companyId: input.id, userId, role: 'admin', status: 'active' });
      });
      return getCompany(database, input.id);
    },
    getCompany: (_, { companyId }) => getCompany(database, companyId),
    getCompanyOptions: () => COMPANY_OPTIONS,
    updateCompany({ updateCompanyInput: input }, caller) {
      const company = getCompany(database, caller.companyId);
      const { currency = company.currency } = input;
      if (
        currency !== company.currency &&
        callHandler(handlers, 'getFinanceInsights', undefined, caller).hasEntries
      ) {
        throw createFieldError(
          'currency_locked',
          'currency',
          `entries exist in currency ${company.currency}`,
        );
      }
      Object.assign(company, input, { currencyExponent: getCurrencyExponent(currency) });
      caller.emit('refetch', { tag: 'Company' });
      return company;
    },
    deleteCompany({ reauthentication }, { userId, companyId, emit }) {
      requireReauthentication(database, userId, reauthentication);
      companies.delete(companyId);
      remove(memberships, { companyId });
      emit('refetch', { tag: 'Company' });
      return null;
    },
  };
}
