import { fireEvent, screen } from '@testing-library/react-native';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { applyChange, pickDate, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

/** Opens the form and picks Monday 18 to Wednesday 20 January. */
async function fillPeriod(companyValues?) {
  const { staff } = createTestCompany(companyValues);
  await openLeave(staff);
  await press('Request leave');
  await pickDate('First day', '2027-01-18');
  await pickDate('Last day', '2027-01-20');
  return () => staff.call('listLeaveRequests').items;
}

it('shows the days and what remains before the request is sent', async () => {
  await fillPeriod();

  expect(screen.getByText('3 working days')).toBeOnTheScreen();
  expect(screen.getByText('11 days left')).toBeOnTheScreen();
});

it('sends a half day at the end', async () => {
  const listRequests = await fillPeriod();
  await applyChange(() => fireEvent(screen.getByLabelText('End at midday'), 'valueChange', true));

  await press('Send request');

  expect(listRequests()).toMatchObject([{ days: 2.5, endsAtMidday: true }]);
});

it('moves the last day along with a later first day', async () => {
  const listRequests = await fillPeriod();
  await pickDate('First day', '2027-01-25');

  await press('Send request');

  expect(listRequests()).toMatchObject([{ start: '2027-01-25', end: '2027-01-25' }]);
});

it('marks a last day that is before the first', async () => {
  await fillPeriod();
  await pickDate('Last day', '2027-01-15');

  await press('Send request');

  expect(screen.getByText('The last day can’t be before the first')).toBeOnTheScreen();
});

it('shows the remaining days of a rejected request until the period changes', async () => {
  await fillPeriod({ defaultLeaveDays: 2 });

  await press('Send request');
  expect(screen.getByText('2 days remaining')).toBeOnTheScreen();

  await pickDate('First day', '2027-01-19');
  expect(screen.queryByText('2 days remaining')).toBeNull();
});
