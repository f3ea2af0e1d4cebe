import { v4 as generateUuid } from 'uuid';

export function createTestItem(member, values = {}) {
  const id = generateUuid();
  return member.call('createStockItem', {
    createStockItemInput: {
      id,
      name: 'Packing tape',
      sku: id.slice(0, 8),
      unit: 'rolls',
      quantity: '10',
      ...values,
    },
  });
}

export function createTestMovement(member, item, values) {
  return member.call('createStockMovement', {
    id: item.id,
    createStockMovementInput: { id: generateUuid(), ...values },
  });
}
