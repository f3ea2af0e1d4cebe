import { screen } from '@testing-library/react-native';
import { createTestLeave } from '../../../dev/testing/factories/leave';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('lists only who is away on the selected day', async () => {
  const { backend, admin, staff, finance } = createTestCompany();
  const absences = [
    { ...createTestLeave(staff, { end: '2027-01-19' }), dates: ['2027-01-18', '2027-01-19'] },
    { ...createTestLeave(finance, { end: '2027-01-18' }), dates: ['2027-01-18'] },
  ];
  backend.handlers.getLeaveMonth = () => ({ workingWeekdays: [1, 2], holidays: [], absences });
  await openLeave(admin);
  await press('Who’s away');

  await press(/19.* · 1 away/, 'checkbox');

  expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Farah Haddad')).toBeNull();
});
