import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';

export function buildItemInput(values = {}) {
  return {
    id: randomUUID(),
    name: 'Packing tape',
    sku: randomUUID().slice(0, 8),
    unit: 'rolls',
    ...values,
  };
}

export function createTestItem(member, values = {}) {
  return requireSuccess(member.post('/stock/items', buildItemInput(values)));
}

export function postMovement(member, item, values) {
  return member.post(`/stock/items/${item.id}/movements`, { id: randomUUID(), ...values });
}
