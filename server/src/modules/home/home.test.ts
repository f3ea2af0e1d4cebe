import { expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { createTestAccount } from '../../../test/factories/finance.ts';
import { createLeaveTeam, createTestLeave } from '../../../test/factories/leave.ts';
import { createTestItem } from '../../../test/factories/stock.ts';
import { createTestTask } from '../../../test/factories/tasks.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

it("counts only the caller's open tasks", async () => {
  const admin = await createTestCompany(server);
  await createTestTask(admin, { assigneeId: admin.userId });
  await createTestTask(admin, { assigneeId: null });
  const cancelledTask = await createTestTask(admin, { assigneeId: admin.userId });
  await admin.patch(`/tasks/${cancelledTask.id}`, { status: 'cancelled' });

  expect((await admin.get('/home')).body.openTaskCount).toBe(1);
});

it('counts the items at or below their minimum that are not archived', async () => {
  const admin = await createTestCompany(server);
  await createTestItem(admin, { quantity: '5', minQuantity: '5' });
  await createTestItem(admin, { quantity: '5.001', minQuantity: '5' });
  const archivedItem = await createTestItem(admin, { minQuantity: '5' });
  await admin.patch(`/stock/items/${archivedItem.id}`, { archived: true });

  expect((await admin.get('/home')).body.lowStockCount).toBe(1);
});

it.each([
  ['admin', { pendingLeaveCount: 2, nextPendingLeaveStart: '2027-01-18', netBalanceMinor: 7000 }],
  ['finance', { pendingLeaveCount: null, nextPendingLeaveStart: null, netBalanceMinor: 7000 }],
  ['staff', { pendingLeaveCount: null, nextPendingLeaveStart: null, netBalanceMinor: null }],
])('returns the leave and finance figures that role %s may see', async (role, expectedFigures) => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(staff, { start: '2027-02-01', end: '2027-02-02' });
  await createTestLeave(staff, { start: '2027-01-18', end: '2027-01-19' });
  await createTestAccount(admin, { openingBalanceMinor: 10_000 });
  await createTestAccount(admin, { openingBalanceMinor: -3000 });
  const member = await addTestMember(server, admin, role);

  expect((await member.get('/home')).body).toMatchObject(expectedFigures);
});
