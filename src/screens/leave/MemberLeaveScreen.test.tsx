import { screen } from '@testing-library/react-native';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openMemberLeave() {
  const { backend, admin, staff } = createTestCompany();
  const handlers = Object.assign(backend.handlers, {
    listLeaveBalances: () => ({ items: [staff.call('getLeaveBalance')], nextCursor: null }),
    setLeaveEntitlement: jest.fn(),
    recordLeave: jest.fn(),
  });
  await openLeave(admin, 'Team');
  await press(/Ben Okafor/);
  return { handlers, userId: staff.userId };
}

async function saveEntitlement(text) {
  await press(/^Entitlement/);
  await fillField('Entitled days', text);
  await press('Save entitlement');
}

it('sets the entitlement of the shown year', async () => {
  const { handlers, userId } = await openMemberLeave();
  await press('Next year');

  await saveEntitlement('17,5');

  expect(handlers.setLeaveEntitlement.mock.lastCall[0]).toEqual({
    userId,
    year: '2028',
    setLeaveEntitlementInput: { entitledDays: 17.5 },
  });
});

it('marks an entitlement that is not in half days', async () => {
  await openMemberLeave();

  await saveEntitlement('17.3');

  expect(screen.getByText('Enter whole or half days')).toBeOnTheScreen();
});

it('records sick leave for today by default', async () => {
  const { handlers, userId } = await openMemberLeave();

  await press('Record leave');
  await press('Record as approved');

  expect(handlers.recordLeave.mock.lastCall[0]).toMatchObject({
    userId,
    createLeaveRequestInput: { type: 'sick', start: '2027-01-11', end: '2027-01-11' },
  });
});
