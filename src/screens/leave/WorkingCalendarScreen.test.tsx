import { screen } from '@testing-library/react-native';
import { openLeave } from '../../../dev/testing/leaveSteps';
import { fillField, pickDate, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openWorkingCalendar() {
  const { backend, admin } = createTestCompany();
  const handlers = Object.assign(backend.handlers, {
    getWorkingCalendar: () => ({
      workingWeekdays: [1],
      holidays: [{ date: '2027-05-01', name: 'May Day' }],
    }),
    setWorkingWeek: jest.fn(),
    setHoliday: jest.fn(),
    removeHoliday: jest.fn(),
  });
  await openLeave(admin, 'Team');
  await press(/^Working days and holidays/);
  return handlers;
}

it('saves an added working day', async () => {
  const { setWorkingWeek } = await openWorkingCalendar();

  await press('Saturday', 'checkbox');
  await press('Save working days');

  expect(setWorkingWeek.mock.lastCall[0].setWorkingWeekInput).toEqual({ workingWeekdays: [1, 6] });
});

it('requires one working day', async () => {
  await openWorkingCalendar();

  await press('Monday', 'checkbox');
  await press('Save working days');

  expect(screen.getByText('Choose at least one working day')).toBeOnTheScreen();
});

it('adds a holiday', async () => {
  const { setHoliday } = await openWorkingCalendar();
  await press('Add holiday');
  await pickDate('Date', '2027-06-24');
  await fillField('Name', 'Midsummer');

  await press('Save holiday');

  expect(setHoliday.mock.lastCall[0]).toEqual({
    date: '2027-06-24',
    setHolidayInput: { name: 'Midsummer' },
  });
});

it('rejects a new holiday on the date of one that the phone has not loaded', async () => {
  const handlers = await openWorkingCalendar();
  await press('Add holiday');
  await pickDate('Date', '2027-06-24');
  await fillField('Name', 'Summer fair');
  handlers.getWorkingCalendar = () => ({
    workingWeekdays: [1],
    holidays: [{ date: '2027-06-24', name: 'Midsummer' }],
  });

  await press('Save holiday');

  expect(screen.getByText('Midsummer is already on this date')).toBeOnTheScreen();
});

it('rejects a new holiday on the date of another', async () => {
  const { setHoliday } = await openWorkingCalendar();
  await press('Add holiday');
  await pickDate('Date', '2027-05-01');
  await fillField('Name', 'Spring fair');

  await press('Save holiday');

  expect(screen.getByText('May Day is already on this date')).toBeOnTheScreen();
  expect(setHoliday).not.toHaveBeenCalled();
});

it('removes a holiday after asking', async () => {
  const { removeHoliday } = await openWorkingCalendar();

  await press('Remove May Day');
  await press('Remove');

  expect(removeHoliday.mock.lastCall[0]).toEqual({ date: '2027-05-01' });
});
