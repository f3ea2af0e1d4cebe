import { fireEvent, screen } from '@testing-library/react-native';
import { createTestSubmission, createTestTemplate } from '../../../dev/testing/factories/forms';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openTemplate() {
  const { admin, staff, finance } = createTestCompany();
  const template = createTestTemplate(admin);
  createTestSubmission(staff, template, { vehicle: 'Van 2' });
  const device = await renderApp(admin, 'Forms');
  await press(/Van check/);
  return {
    device,
    listAsColleague: () => finance.call('listFormSubmissions', { id: template.id }).items,
  };
}

function getVisibilitySwitch() {
  return screen.getByLabelText('Everyone can see submissions');
}

it('shows submissions to everyone once the switch is on', async () => {
  const { listAsColleague } = await openTemplate();

  await applyChange(() => fireEvent(getVisibilitySwitch(), 'valueChange', true));

  expect(listAsColleague()).toHaveLength(1);
});

it('turns the switch back when its change cannot be saved', async () => {
  const { device } = await openTemplate();
  device.faults.status = 500;

  await applyChange(() => fireEvent(getVisibilitySwitch(), 'valueChange', true));

  expect(getVisibilitySwitch()).toHaveProp('value', false);
});

it('no longer offers a retired form for filling', async () => {
  await openTemplate();

  await press('Manage form');
  await press('Retire form');
  await press('Retire');

  expect(screen.getByText('This form is retired.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fill in form' })).toBeNull();
});

it('opens a listed submission offline', async () => {
  const { device } = await openTemplate();
  await applyChange(() => device.setOnline(false));

  await press(/Van 2/);

  expect(screen.getByText('Submission · version 1')).toBeOnTheScreen();
});

it('lists a submission once when it is stored and its response is lost', async () => {
  const { device } = await openTemplate();
  Object.assign(device.faults, {
    dropsResponse: true,
    appliesTo: ({ method }) => method === 'POST',
  });

  await press('Fill in form');
  await fillField('Vehicle', 'Van 3');
  await press('Submit');

  expect(screen.getAllByText('Van 3')).toHaveLength(1);
});
