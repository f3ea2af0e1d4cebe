import { readFile } from 'node:fs/promises';
import { createRecord, createTestCompany, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { choosePhoto, openBuilder, openTemplate, publishTemplate } from '../support/formSteps';
import { captureScreen } from './capture';

test('forms and submissions', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('Forms');
  await app.waitForText('Vehicle check');
  await captureScreen(app, 'forms-list');
  await app.press(/Vehicle check/);
  await app.waitForText('Submissions');
  await captureScreen(app, 'forms-template');
  await app.getByRole('button', /Van 2/).first().click();
  await app.waitForText('Answers');
  await captureScreen(app, 'forms-submission');
  await app.press('Back');
  await app.press('Manage form');
  await app.press('Retire form');
  await app.waitForText('Retire Vehicle check?');
  await captureScreen(app, 'forms-retire');
});

test('form builder', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await openTemplate(app, /Vehicle check/);
  await openBuilder(app);
  await app.waitForText('Fields');
  await captureScreen(app, 'forms-builder');
  await app.press('Preview');
  await captureScreen(app, 'forms-preview');
  await app.press('Back to editing');
  await app.press(/^Vehicle/);
  await captureScreen(app, 'forms-field');
});

test('filling a form', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('driver'));
  await openTemplate(app, /Vehicle check/);
  await app.press('Fill in form');
  await app.selectOption('Vehicle', 'Van 2');
  await app.press('Lights work', 'checkbox');
  await app.press('Submit');
  await captureScreen(app, 'forms-fill-invalid');
  await app.setOnline(false);
  await app.fillField('Odometer (km)', '48210');
  await choosePhoto(app, 'Damage', await readFile('dev/seed/van-damage.jpg'));
  await captureScreen(app, 'forms-fill-photo');
  await app.press('Submit');
  await app.waitForText('pending sync');
  await captureScreen(app, 'forms-template-pending');
});

test('no forms', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await app.openTab('Forms');
  await app.waitForText('No forms yet');
  await captureScreen(app, 'forms-empty');
  await app.press('Add form');
  await app.press('Publish version 1');
  await captureScreen(app, 'forms-builder-new');
});

test('a form with long names and large values', async ({ openApp }) => {
  const admin = await createTestCompany();
  const path = await publishTemplate(admin, {
    name: 'Quarterly inspection of refrigerated containers and their backup generators',
    fields: [
      {
        key: 'site',
        label: 'Container, its position on the quay and the name of the person who opened it',
        type: 'text',
        required: true,
      },
      { key: 'meter', label: 'Meter reading', type: 'number' },
    ],
  });
  await createRecord(admin, `${path}/submissions`, {
    templateVersion: 1,
    values: {
      site: 'Forty-foot reefer at the far end of the north quay, opened by the night shift supervisor',
      meter: -999999999999999,
    },
  });
  const app = await openApp(admin);
  await openTemplate(app, /Quarterly/);
  await app.press(/Forty-foot/);
  await captureScreen(app, 'forms-submission-long');
  await app.press('Back');
  await openBuilder(app);
  await app.waitForText('Fields');
  await captureScreen(app, 'forms-builder-long');
});
