import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';

export function buildAccountInput(values = {}) {
  return { id: randomUUID(), name: 'Cedar Workshop', kind: 'customer', ...values };
}

export function createTestAccount(member, values = {}) {
  return requireSuccess(member.post('/finance/accounts', buildAccountInput(values)));
}

export function buildEntryInput(values = {}) {
  return {
    id: randomUUID(),
    type: 'collection',
    amountMinor: 4000,
    date: '2026-03-10',
    method: 'bank',
    ...values,
  };
}

export function postEntry(member, account, values = {}) {
  return member.post(`/finance/accounts/${account.id}/entries`, buildEntryInput(values));
}

export function createTestEntry(member, account, values = {}) {
  return requireSuccess(postEntry(member, account, values));
}
