import { buildJpegBytes } from '../../server/test/factories/files.ts';
import { addTestMember, createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';
import {
  choosePhoto,
  openBuilder,
  openTemplate,
  publishTemplate,
  startFieldDrag,
  waitForFieldOrder,
} from '../support/formSteps';

const VEHICLE = { key: 'vehicle', label: 'Vehicle', type: 'choice', options: ['Van 1', 'Van 2'] };
const ODOMETER = { key: 'odometer', label: 'Odometer', type: 'number', required: true };
const DAMAGE = { key: 'damage', label: 'Damage', type: 'photo' };
const NOTES = Array.from({ length: 24 }, (_, index) => ({
  key: `note${index}`,
  label: `Note ${index}`,
  type: 'text',
}));

async function setUpTemplate(fields) {
  const admin = await createTestCompany();
  const path = await publishTemplate(admin, { fields });
  return {
    admin,
    path,
    listSubmissions: async () => (await admin.get(`${path}/submissions`)).body.items,
  };
}

test('acceptance 7: after version 2 is published, an old submission renders with version 1', async ({
  openApp,
}) => {
  const { admin, path } = await setUpTemplate([VEHICLE]);
  await createRecord(admin, `${path}/submissions`, {
    templateVersion: 1,
    values: { vehicle: 'Van 2' },
  });
  const app = await openApp(admin);
  await openTemplate(app);
  await openBuilder(app);

  await app.press('Add number field');
  await app.fillField('Label', 'Odometer');
  await app.press('Required', 'switch');
  await app.press('Add field');
  await app.press('Publish version 2');

  await expect(app.getText('Version 2 · 2 fields')).toBeVisible();
  expect((await admin.get(path)).body.fields[1]).toMatchObject({
    label: 'Odometer',
    required: true,
  });
  await app.press(/Van 2/);
  await expect(app.getText('Submission · version 1')).toBeVisible();
  await expect(app.getText('Vehicle')).toBeVisible();
  await expect(app.getText('Odometer')).toBeHidden();
});

test('acceptance 8: an empty required number blocks the submit and is marked', async ({
  openApp,
}) => {
  const { admin, listSubmissions } = await setUpTemplate([...NOTES, ODOMETER]);
  const app = await openApp(admin);
  await openTemplate(app);
  await app.press('Fill in form');

  await app.press('Submit');

  await expect(app.getText('Enter a number')).toBeInViewport();
  expect(await listSubmissions()).toEqual([]);
});

test('sends a submission with a photo that was made offline, across a restart', async ({
  openApp,
}) => {
  const { admin, listSubmissions } = await setUpTemplate([
    VEHICLE,
    ODOMETER,
    { key: 'date', label: 'Date', type: 'date' },
    { key: 'lights', label: 'Lights work', type: 'checkbox' },
    DAMAGE,
  ]);
  const app = await openApp(await addTestMember(admin, 'staff'));
  await app.openTab('Forms');
  await app.waitForText('Van check');
  await app.setOnline(false);

  await app.press(/Van check/);
  await app.press('Fill in form');
  await app.selectOption('Vehicle', 'Van 2');
  await app.fillField('Odometer', '-12,5');
  await app.pickDate(/^Date/, '2024-06-10');
  await app.press('Lights work', 'checkbox');
  await choosePhoto(app, 'Damage', await buildJpegBytes());
  await app.press('Submit');
  await app.waitForText('pending sync');
  await app.restart();
  await app.setOnline(true);

  await expect
    .poll(listSubmissions)
    .toMatchObject([
      { values: { vehicle: 'Van 2', odometer: -12.5, date: '2024-06-10', lights: true } },
    ]);
  const [{ values }] = await listSubmissions();
  const photo = await admin.get(`/archive/files/${values.damage}`);
  expect(photo.headers.get('Content-Type')).toBe('image/jpeg');
});

test.describe('dragging a field', () => {
  async function setUpBuilder(openApp, fields) {
    const { admin, path } = await setUpTemplate(fields);
    const app = await openApp(admin);
    await openTemplate(app);
    await openBuilder(app);
    async function saveFields() {
      await app.press('Save draft');
      await app.waitForText('Version 2 is still a draft.');
      return (await admin.get(path)).body.fields;
    }
    return { app, saveFields };
  }

  test('reorders the fields', async ({ openApp }) => {
    const { app, saveFields } = await setUpBuilder(openApp, [VEHICLE, ODOMETER, DAMAGE]);

    await startFieldDrag(app, 'Vehicle', 140);
    await app.page.mouse.up();

    expect(await saveFields()).toMatchObject([ODOMETER, DAMAGE, VEHICLE]);
  });

  test('scrolls to the last field at the bottom edge', async ({ openApp }) => {
    const { app, saveFields } = await setUpBuilder(openApp, [VEHICLE, ...NOTES, DAMAGE]);

    await startFieldDrag(app, 'Vehicle', 500);
    await waitForFieldOrder(app, 'Damage', 'Vehicle');
    await expect(app.getText('Damage')).toBeInViewport();
    await app.page.mouse.up();

    expect(await saveFields()).toMatchObject([...NOTES, DAMAGE, VEHICLE]);
  });

  test('scrolls to the first field at the top edge', async ({ openApp }) => {
    const { app, saveFields } = await setUpBuilder(openApp, [VEHICLE, ...NOTES, DAMAGE]);

    await startFieldDrag(app, 'Damage', -700);
    await waitForFieldOrder(app, 'Damage', 'Vehicle');
    await expect(app.getText('Vehicle')).toBeInViewport();
    await app.page.mouse.up();

    expect(await saveFields()).toMatchObject([DAMAGE, VEHICLE, ...NOTES]);
  });
});
