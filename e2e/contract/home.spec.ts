import { expect, test } from './fixtures';

test('summarises tasks, stock, leave and finance', async ({ admin }) => {
  await admin.create('/tasks', { title: 'Count aisle B', assigneeId: admin.userId });
  await admin.create('/stock/items', {
    name: 'Packing tape',
    sku: 'PK-1',
    unit: 'rolls',
    minQuantity: '5',
  });
  await admin.create('/finance/accounts', {
    name: 'Delta Freight',
    kind: 'supplier',
    openingBalanceMinor: -2500,
  });
  for (const month of ['2024-03', '2024-06']) {
    await admin.create('/leave/requests', {
      type: 'unpaid',
      start: `${month}-01`,
      end: `${month}-07`,
    });
  }

  expect(await admin.get('/home')).toEqual({
    openTaskCount: 1,
    lowStockCount: 1,
    pendingLeaveCount: 2,
    nextPendingLeaveStart: '2024-03-01',
    netBalanceMinor: -2500,
  });
});
