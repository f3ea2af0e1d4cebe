import { TEST_PASSWORD } from '../../dev/testLogins';
import { generateEmail } from '../support/backend';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a first sign-up shows zero tiles and every empty state', async ({
  openApp,
}) => {
  const app = await openApp();

  await app.press('Create an account');
  await app.fillField('Name', 'Ada Lindqvist');
  await app.fillField('E-mail', generateEmail());
  await app.press('Use a password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Create account');

  await app.fillField('Company name', 'Test Ltd');
  await app.press(/^Currency/);
  await app.fillField('Search', 'EUR');
  await app.press('EUR · Euro');
  await app.press('Create company');

  for (const tileName of [
    'My open tasks, 0, none overdue',
    'Low stock, 0, no items yet',
    'Leave to approve, 0, nothing waiting',
    'Net balance, €0.00, settled',
  ]) {
    await expect(app.getByRole('button', tileName)).toBeVisible();
  }

  for (const [tabName, expectedTitle] of [
    ['Stock', 'Know what’s on the shelf'],
    ['Tasks', 'Nothing on your list'],
    ['Finance', 'No accounts yet'],
    ['Insights', 'No entries yet'],
    ['Forms', 'No forms yet'],
  ]) {
    await app.openTab(tabName);
    await app.waitForText(expectedTitle);
  }

  await app.openTab('More');
  await app.press(/^Leave/);
  await app.waitForText('No leave yet');
  await app.openTab('Approvals');
  await app.waitForText('Nothing to approve');
  await app.press('Back');
  await app.press(/^Archive/);
  await app.waitForText('Keep every paper in one place');
});
