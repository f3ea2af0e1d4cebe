import { requireFound } from '../../../server/src/http/apiError.ts';
import { getTimestamp, slicePage } from '../fakeRecords';
import type { FakeDatabase, FakeHandlers } from '../fakeTypes';

export function createCompanyHandlers({
  companies,
  memberships,
  users,
}: FakeDatabase): FakeHandlers {
  const getCompany = (id: string) => requireFound(companies.get(id), `companyId ${id}`);

  return {
    createCompany({ createCompanyInput: input }, { userId, applyOnce }) {
      applyOnce(input.id, () => {
        const format = new Intl.NumberFormat('en', { style: 'currency', currency: input.currency });
        const currencyExponent = format.resolvedOptions().maximumFractionDigits ?? 2;
        companies.set(input.id, {
          defaultLeaveDays: 14,
          ...input,
          currencyExponent,
          createdAt: getTimestamp(),
        });
        memberships.push({ companyId: input.id, userId, role: 'admin', status: 'active' });
      });
      return getCompany(input.id);
    },
    getCompany: (_, { companyId }) => getCompany(companyId),
    listMembers(query, caller) {
      const members = memberships
        .filter(membership => membership.companyId === caller.companyId)
        .map(({ userId, role, status }) => {
          const { displayName, email } = requireFound(users.get(userId), `userId ${userId}`);
          return {
            userId,
            role,
            status,
            displayName,
            email: caller.role === 'admin' ? email : null,
          };
        });
      return slicePage(members, query);
    },
  };
}
