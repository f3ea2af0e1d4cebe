import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createTestTemplate,
  editTestTemplate,
  ODOMETER_FIELD,
  VEHICLE_FIELD,
} from '../../../dev/testing/factories/forms';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

// The preset's ScrollView mock has no view tag, which `useScrollOffset` requires.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

async function openBuilder(fields = [VEHICLE_FIELD, ODOMETER_FIELD]) {
  const { admin } = createTestCompany();
  const template = createTestTemplate(admin, { fields });
  const device = await renderApp(admin, 'Forms');
  await press(/Van check/);
  await press('Manage form');
  await press(/Edit form/);
  return {
    device,
    getStoredTemplate: () => admin.call('getFormTemplate', { id: template.id }),
    editAsColleague: changes => applyChange(() => editTestTemplate(admin, template, changes)),
  };
}

it('publishes a starter template from the empty list', async () => {
  const { admin, staff } = createTestCompany();
  await renderApp(admin, 'Forms');

  await press(/Incident report/);
  await press('Publish version 1');

  expect(staff.call('listFormTemplates').items).toMatchObject([{ name: 'Incident report' }]);
});

it('offers staff no way to build a form', async () => {
  await renderApp(createTestCompany().staff, 'Forms');

  expect(screen.getByText('Nothing to fill in yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add form' })).toBeNull();
});

it('rejects publishing after the last field is deleted', async () => {
  await openBuilder([VEHICLE_FIELD]);
  await press(/^Vehicle/);
  await press('Delete');
  await press('Delete field');

  await press('Publish version 2');

  expect(screen.getByText('Add at least one field')).toBeOnTheScreen();
});

it('leaves blank options out of a choice field', async () => {
  const { getStoredTemplate } = await openBuilder();
  await press('Add choice field');
  await fillField('Label', 'Fuel');
  await fillField('Option 2', ' Full ');

  await press('Add field');
  await press('Save draft');

  expect(getStoredTemplate().fields.at(-1)).toMatchObject({ label: 'Fuel', options: ['Full'] });
});

it('marks a repeated option', async () => {
  await openBuilder();
  await press('Add choice field');
  await fillField('Option 1', 'Full');
  await fillField('Option 2', 'Full');

  await press('Add field');

  expect(screen.getByText('This option is already in the list')).toBeOnTheScreen();
});

it("reorders fields through a screen reader's action", async () => {
  const { getStoredTemplate } = await openBuilder();

  await applyChange(() =>
    fireEvent(screen.getByLabelText(/Reorder Odometer/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );
  await press('Save draft');

  expect(getStoredTemplate().fields.map(({ key }) => key)).toEqual(['odometer', 'vehicle']);
});

it('offers no further field at 50 fields', async () => {
  await openBuilder(
    Array.from({ length: 50 }, (_, index) => ({ ...VEHICLE_FIELD, key: `field${index}` })),
  );

  expect(screen.getByText('A form can have at most 50 fields.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add text field')).toBeNull();
});

it('publishes one version when Retry follows a lost response', async () => {
  const { device, getStoredTemplate } = await openBuilder();
  await fillField('Form name', 'Car check');
  Object.assign(device.faults, {
    dropsResponse: true,
    appliesTo: ({ url }) => url.endsWith('/publish'),
  });
  await press('Publish version 2');

  await press('Retry');

  expect(screen.getByText('Version 2 published')).toBeOnTheScreen();
  expect(getStoredTemplate()).toMatchObject({ version: 2, status: 'published' });
});

it("replaces a colleague's changes only after a warning", async () => {
  const { getStoredTemplate, editAsColleague } = await openBuilder();
  await fillField('Form name', 'Car check');
  await editAsColleague({ name: 'Truck check' });

  await press('Save draft');
  expect(screen.getByText(/Someone else changed this form/)).toBeOnTheScreen();
  expect(getStoredTemplate().name).toBe('Truck check');

  await press('Save draft');
  expect(getStoredTemplate().name).toBe('Car check');
});

it('discards the draft', async () => {
  const { getStoredTemplate, editAsColleague } = await openBuilder();
  await editAsColleague({ name: 'Truck check' });

  await press('Discard draft');
  await press('Discard');

  expect(getStoredTemplate()).toMatchObject({ name: 'Van check', status: 'published' });
});
