import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestTemplate,
  ODOMETER_FIELD,
  publishNextVersion,
  VEHICLE_FIELD,
} from '../../../dev/testing/factories/forms';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const PHOTO_FIELD = { key: 'damage', label: 'Damage', type: 'photo' };

async function openForm(fields) {
  const { admin, staff } = createTestCompany();
  const template = createTestTemplate(admin, { fields });
  const device = await renderApp(staff, 'Forms');
  await press(/Van check/);
  await press('Fill in form');
  return {
    device,
    listSubmissions: () => admin.call('listFormSubmissions', { id: template.id }).items,
    publishFields: nextFields => applyChange(() => publishNextVersion(admin, template, nextFields)),
    listDraftFiles: () =>
      device.services.fileStorage.listPaths().filter(path => path.includes('/drafts/')),
  };
}

async function takePhoto() {
  await press('Take photo: Damage');
  await press('Take picture');
  await press('Use photo');
}

it('marks every missing required field and submits nothing', async () => {
  const types = ['text', 'number', 'date', 'choice', 'checkbox', 'photo'];
  const { listSubmissions } = await openForm(
    types.map(type => ({ key: type, label: type, type, required: true })),
  );

  await press('Submit');

  expect(screen.getAllByText(/^(Enter an?|Choose an?|Tick this|Add a) /)).toHaveLength(6);
  expect(listSubmissions()).toEqual([]);
});

it('gives a number field a keyboard with a minus sign on an iPhone', async () => {
  await openForm([ODOMETER_FIELD]);

  expect(screen.getByLabelText('Odometer')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});

it('submits and shows answers keyed __proto__ and constructor', async () => {
  await openForm([
    { ...VEHICLE_FIELD, key: '__proto__' },
    { key: 'constructor', label: 'Notes', type: 'text' },
  ]);
  await fillField('Vehicle', 'Van 2');
  await press('Submit');

  await press(/Van 2/);

  expect(screen.getByText('Van 2')).toBeOnTheScreen();
  expect(screen.getByText('No answer')).toBeOnTheScreen();
});

describe('draft', () => {
  it('survives a restart with its photo', async () => {
    const { device, listSubmissions } = await openForm([VEHICLE_FIELD, PHOTO_FIELD]);
    await fillField('Vehicle', 'Van 2');
    await takePhoto();

    await restartApp(device);
    await press('Forms', 'tab');
    await press(/Van check/);
    await press('Continue filling in');
    await press('Submit');

    expect(listSubmissions()).toMatchObject([
      { values: { vehicle: 'Van 2', damage: expect.any(String) } },
    ]);
  });

  it('is removed with its photo once submitted', async () => {
    const { listDraftFiles } = await openForm([PHOTO_FIELD]);
    await takePhoto();

    await press('Submit');

    expect(screen.getByRole('button', { name: 'Fill in form' })).toBeOnTheScreen();
    expect(listDraftFiles()).toEqual([]);
  });

  it('is removed with its photo when the answers are cleared', async () => {
    const { listDraftFiles } = await openForm([PHOTO_FIELD]);
    await takePhoto();
    expect(listDraftFiles()).toHaveLength(1);

    await press('Clear answers');
    await press('Clear');

    expect(screen.getByText('Version 1')).toBeOnTheScreen();
    expect(listDraftFiles()).toEqual([]);
  });

  it('survives the late response to the previous submission', async () => {
    const { device } = await openForm([VEHICLE_FIELD]);
    Object.assign(device.faults, { delayMs: 9000, appliesTo: ({ body }) => !!body });
    await fillField('Vehicle', 'Van 2');
    await applyChange(() => void fireEvent.press(screen.getByRole('button', { name: 'Submit' })));
    await press('Close');
    await press('Fill in form');
    await fillField('Vehicle', 'Van 3');
    await press('Close');

    await advanceTime(9000);

    expect(screen.getByRole('button', { name: 'Continue filling in' })).toBeOnTheScreen();
  });

  it('carries its answers over to a newer version', async () => {
    const { publishFields } = await openForm([VEHICLE_FIELD]);
    await fillField('Vehicle', 'Van 2');
    await press('Close');
    await publishFields([ODOMETER_FIELD, VEHICLE_FIELD]);

    await press('Continue filling in');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Vehicle')).toHaveDisplayValue('Van 2');
  });
});

it('keeps its version when another is published while it is open', async () => {
  const { publishFields, listSubmissions } = await openForm([VEHICLE_FIELD]);
  await publishFields([ODOMETER_FIELD]);

  await press('Submit');

  expect(listSubmissions()).toMatchObject([{ templateVersion: 1 }]);
});

it('holds a submission back while its photo cannot be uploaded', async () => {
  const { device, listSubmissions } = await openForm([PHOTO_FIELD]);
  Object.assign(device.faults, { status: 503, appliesTo: ({ url }) => url === '/archive/uploads' });
  await takePhoto();

  await press('Submit');

  expect(screen.getByText('pending sync')).toBeOnTheScreen();
  expect(listSubmissions()).toEqual([]);
});

describe('the correction of a rejected submission', () => {
  async function submitRejectedForm() {
    const fixture = await openForm([VEHICLE_FIELD, PHOTO_FIELD]);
    Object.assign(fixture.device.faults, {
      status: 422,
      appliesTo: ({ body }) => body?.values?.vehicle === 'Van 2',
    });
    await fillField('Vehicle', 'Van 2');
    await takePhoto();
    const submittedAt = new Date().toISOString();
    await press('Submit');
    return { ...fixture, submittedAt };
  }

  async function openCorrection() {
    await press(/Not synced/);
    await press('Review');
    await press('Edit');
  }

  it('has the fields of its own version', async () => {
    const { publishFields, listSubmissions } = await submitRejectedForm();
    await publishFields([ODOMETER_FIELD]);

    await openCorrection();
    await fillField('Vehicle', 'Van 3');
    await press('Submit');

    expect(listSubmissions()).toMatchObject([
      { templateVersion: 1, values: { vehicle: 'Van 3', damage: expect.any(String) } },
    ]);
  });

  it('keeps the time at which the form was filled in', async () => {
    const { submittedAt, listSubmissions } = await submitRejectedForm();

    await openCorrection();
    await fillField('Vehicle', 'Van 3');
    await press('Submit');

    expect(listSubmissions()).toMatchObject([{ at: submittedAt }]);
  });

  it('leaves only the original photo at the next start if it is discarded', async () => {
    const { device, listDraftFiles } = await submitRejectedForm();
    const [originalPath] = listDraftFiles();
    await openCorrection();
    await press('Remove photo: Damage');
    await takePhoto();

    await press('Close');
    await press('Discard');
    await restartApp(device);

    expect(listDraftFiles()).toEqual([originalPath]);
  });
});
