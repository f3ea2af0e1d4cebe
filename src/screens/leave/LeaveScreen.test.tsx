import { screen } from '@testing-library/react-native';
import { createTestLeave } from '../../../dev/testing/factories/leave';
import { createTestTask } from '../../../dev/testing/factories/tasks';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { applyChange, fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function createPendingRequest() {
  const company = createTestCompany();
  const { id } = createTestLeave(company.staff);
  return { ...company, id, getRequest: () => company.admin.call('getLeaveRequest', { id }) };
}

it('opens on the leave year that holds today', async () => {
  await openLeave(createTestCompany({ leaveYearStartMonth: 4 }).staff);

  expect(screen.getByText('2026/27')).toBeOnTheScreen();
});

it("steps to the next year's balance", async () => {
  const { staff } = createTestCompany();
  createTestLeave(staff, { start: '2028-01-03', end: '2028-01-05' });
  await openLeave(staff);

  await press('Next year');

  expect(screen.getByText('11 days remaining')).toBeOnTheScreen();
});

it("shows an admin's approval as it happens", async () => {
  const { admin, staff, id } = createPendingRequest();
  await openLeave(staff);

  await applyChange(() => admin.call('approveLeaveRequest', { id }));

  expect(screen.getByLabelText('Used: 5')).toBeOnTheScreen();
});

it('offers staff neither approvals nor the calendar', async () => {
  await openLeave(createTestCompany().staff);

  expect(screen.getByText('No leave yet')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Approvals/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Who’s away' })).toBeNull();
});

it('takes an approved request out of the queue', async () => {
  const { admin, getRequest } = createPendingRequest();
  await openLeave(admin, 'Approvals · 1');

  await press('Approve');

  expect(getRequest().status).toBe('approved');
  expect(screen.getByText('Nothing to approve')).toBeOnTheScreen();
});

it('requires a reason for a rejection', async () => {
  await openLeave(createPendingRequest().admin, /Approvals/);
  await press('Reject');

  await press('Reject request');

  expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
});

it('rejects a request with the typed reason', async () => {
  const { admin, getRequest } = createPendingRequest();
  await openLeave(admin, /Approvals/);
  await press('Reject');
  await fillField('Reason', 'Stocktake');

  await press('Reject request');

  expect(getRequest()).toMatchObject({ status: 'rejected', decisionReason: 'Stocktake' });
});

it('does not queue a decision made offline', async () => {
  const { admin, getRequest } = createPendingRequest();
  const device = await openLeave(admin, /Approvals/);
  await applyChange(() => device.setOnline(false));

  await press('Approve');
  await applyChange(() => device.setOnline(true));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getRequest().status).toBe('pending');
});

it('says so when the request was cancelled just before the approval', async () => {
  const { backend, admin, staff, id } = createPendingRequest();
  await openLeave(admin, /Approvals/);
  backend.subscriptions.clear();
  staff.call('cancelLeaveRequest', { id });

  await press('Approve');

  expect(screen.getByText(/already decided or cancelled/)).toBeOnTheScreen();
});

it("lists the member's open tasks that fall due during the leave", async () => {
  const { admin, staff } = createPendingRequest();
  createTestTask(admin, {
    title: 'Count pallets',
    assigneeId: staff.userId,
    dueDate: '2027-01-22',
  });
  createTestTask(admin, { assigneeId: staff.userId, dueDate: '2027-01-23' });
  createTestTask(admin, { assigneeId: admin.userId, dueDate: '2027-01-20' });

  await openLeave(admin, /Approvals/);

  expect(screen.getByText('1 task due in these days')).toBeOnTheScreen();
  expect(screen.getByText(/Count pallets/)).toBeOnTheScreen();
});

it('names who else is away', async () => {
  const { backend, admin, finance, getRequest } = createPendingRequest();
  const approval = { ...getRequest(), otherAbsences: [createTestLeave(finance)] };
  backend.handlers.listLeaveApprovals = () => ({
    items: [approval],
    nextCursor: null,
    totalCount: 1,
  });

  await openLeave(admin, /Approvals/);

  expect(screen.getByText(/Farah Haddad · pending/)).toBeOnTheScreen();
});
