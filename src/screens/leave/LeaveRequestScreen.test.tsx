import { screen } from '@testing-library/react-native';
import { createTestLeave } from '../../../dev/testing/factories/leave';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { applyChange, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openHistoryWithApprovedLeave(start) {
  const { admin, staff } = createTestCompany();
  const { id } = createTestLeave(staff, { start, note: 'Skiing' });
  admin.call('approveLeaveRequest', { id });
  return {
    device: await openLeave(staff),
    getRequest: () => staff.call('getLeaveRequest', { id }),
  };
}

it('cancels future approved leave after asking', async () => {
  const { getRequest } = await openHistoryWithApprovedLeave('2027-01-12');
  await press(/Annual ·/);

  await press('Cancel leave');
  await press('Yes, cancel it');

  expect(getRequest().status).toBe('cancelled');
});

it('offers no cancelling of leave that has started', async () => {
  await openHistoryWithApprovedLeave('2027-01-11');

  await press(/Annual ·/);

  expect(screen.getByText('Approved by')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel leave' })).toBeNull();
});

it('opens a listed request offline', async () => {
  const { device } = await openHistoryWithApprovedLeave('2027-01-18');
  await applyChange(() => device.setOnline(false));

  await press(/Annual ·/);

  expect(screen.getByText('Skiing')).toBeOnTheScreen();
});
