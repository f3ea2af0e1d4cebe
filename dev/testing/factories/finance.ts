import { v4 as generateUuid } from 'uuid';

export function createTestAccount(member, values = {}) {
  return member.call('createCurrentAccount', {
    createCurrentAccountInput: {
      id: generateUuid(),
      name: 'Cedar Workshop',
      kind: 'customer',
      openingBalanceMinor: 10_000,
      ...values,
    },
  });
}

export function createTestEntry(member, account, values = {}) {
  return member.call('createFinanceEntry', {
    id: account.id,
    createFinanceEntryInput: {
      id: generateUuid(),
      type: 'collection',
      amountMinor: 4000,
      date: '2027-01-11',
      method: 'bank',
      ...values,
    },
  });
}
