import { TEST_PASSWORD } from '../../dev/testLogins';
import { openMoreRow, openSettingsRow } from '../support/accountSteps';
import {
  addTestMember,
  createTestCompany,
  generateEmail,
  signUpUser,
  waitForMail,
} from '../support/backend';
import { expect, test } from '../support/fixtures';

test('creates Test Ltd in EUR and opens Home', async ({ openApp }) => {
  const user = await signUpUser();
  const app = await openApp(user);

  await app.fillField('Company name', 'Test Ltd');
  await app.press(/^Currency/);
  await app.fillField('Search', 'eur');
  await app.press('EUR · Euro');
  await app.selectOption('Leave year starts in', 'April');
  await app.press('Create company');

  await app.waitForText('My open tasks');
  expect((await user.get('/company')).body).toMatchObject({
    name: 'Test Ltd',
    currency: 'EUR',
    leaveYearStartMonth: 4,
  });
});

test('acceptance 6: staff have no Finance tab and no form builder', async ({ openApp }) => {
  const admin = await createTestCompany();
  const adminApp = await openApp(admin);
  const staffApp = await openApp(await addTestMember(admin, 'staff'));

  for (const [app, expectedCount] of [
    [adminApp, 1],
    [staffApp, 0],
  ]) {
    await app.openTab('Forms');
    await app.waitForText('No forms yet');
    await expect(app.getByRole('tab', 'Finance')).toHaveCount(expectedCount);
    await expect(app.getByRole('button', 'Add form')).toHaveCount(expectedCount);
  }
});

test('an invited person signs up from the mail and joins with that role', async ({ openApp }) => {
  const email = generateEmail();
  const adminApp = await openApp(await createTestCompany());
  await openMoreRow(adminApp, /^Members/);
  await adminApp.press('Invite member');
  await adminApp.fillField('E-mail', email);
  await adminApp.selectOption('Role', 'Finance');
  await adminApp.press('Send invitation');
  const [link] = /http\S+/.exec((await waitForMail(email)).text);

  const app = await openApp(undefined, { link });
  await app.fillField('Name', 'Farah Haddad');
  await app.fillField('E-mail', email);
  await app.press('Use a password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Create account');

  await app.openTab('More');
  await expect(app.getByRole('button', /^Farah Haddad/)).toContainText('Finance');
  await adminApp.waitForText('Accepted');
});

test("a role change reaches the member's open app", async ({ openApp }) => {
  const admin = await createTestCompany();
  const member = await addTestMember(admin, 'staff');
  const app = await openApp(member);
  await app.waitForText('My open tasks');

  await admin.patch(`/members/${member.userId}`, { role: 'finance' });

  await expect(app.getByRole('tab', 'Finance')).toBeVisible();
});

test("a removal ends access in the member's open app", async ({ openApp }) => {
  const admin = await createTestCompany();
  const memberApp = await openApp(await addTestMember(admin, 'staff'));
  const app = await openApp(admin);
  await openMoreRow(app, /^Members/);

  await app.press(/^Ben Okafor/);
  await app.press('Remove from company');
  await app.press('Remove member');

  await expect(memberApp.getText('Access ended')).toBeVisible();
});

test('deleting the company leads to Create Company', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await openSettingsRow(app, 'Delete company');
  await app.waitForText('What is deleted');

  await app.press('Delete company');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Delete for good');

  await expect(app.getText('Create your company')).toBeVisible();
});
