import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  addVirtualAuthenticator,
  openSettingsRow,
  waitForMailedCode,
} from '../support/accountSteps';
import {
  addTestMember,
  createRecord,
  createTestCompany,
  generateEmail,
  signInUser,
} from '../support/backend';
import { expect, test } from '../support/fixtures';

async function fillSignUpForm(app) {
  const email = generateEmail();
  await app.press('Create an account');
  await app.fillField('Name', 'Dana Weiss');
  await app.fillField('E-mail', email);
  return email;
}

test('signs up with a password, signs out and signs in again', async ({ openApp }) => {
  const app = await openApp();
  const email = await fillSignUpForm(app);
  await app.press('Use a password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Create account');
  await app.press(/^Sign out/);

  await app.fillField('E-mail', email);
  await app.press('Use a password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Sign in');

  await expect(app.getByRole('button', 'Create company')).toBeVisible();
});

test('signs up with a passkey alone, signs out and signs in with it', async ({ openApp }) => {
  const app = await openApp();
  await addVirtualAuthenticator(app);
  await fillSignUpForm(app);
  await app.press('Sign up with a passkey');
  await app.press(/^Sign out/);

  await app.press('Sign in with a passkey');

  await expect(app.getByRole('button', 'Create company')).toBeVisible();
});

test('adds a passkey with the password, and removes it with the passkey', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await addVirtualAuthenticator(app);
  await openSettingsRow(app, /^Security/);
  await app.press('Add a passkey');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Continue');

  await app.press('Remove Passkey');
  await app.press('Remove');

  await expect(app.getText('No passkeys yet')).toBeVisible();
});

test('resets a forgotten password with the mailed code', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp();
  await app.fillField('E-mail', admin.email);
  await app.press('Use a password');
  await app.press('Forgot password?');
  await app.press('Send code');

  await app.fillField('Code', await waitForMailedCode(admin.email));
  await app.fillField('New password', 'a new password');
  await app.press('Reset password');

  await expect(app.getText('My open tasks')).toBeVisible();
  expect((await admin.get('/me')).status).toBe(401);
});

test('changes the address with the code mailed to the new one', async ({ openApp }) => {
  const admin = await createTestCompany();
  const email = generateEmail();
  const app = await openApp(admin);
  await openSettingsRow(app, /^Profile/);
  await app.press(/^Change e-mail/);
  await app.fillField('New e-mail', email);
  await app.press('Continue');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Send code');

  await app.fillField('Code', await waitForMailedCode(email));
  await app.press('Confirm e-mail');

  await expect(app.getByRole('button', /^Change e-mail/)).toContainText(email);
  expect((await signInUser({ email })).userId).toBe(admin.userId);
});

test('deletes an account, whose records then name a former member', async ({ openApp }) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  await createRecord(staff, '/stock/items', {
    name: 'Packing tape',
    sku: 'PK-1',
    unit: 'rolls',
    quantity: '5',
  });
  const app = await openApp(staff);
  await openSettingsRow(app, /^Delete account/);

  await app.press('Delete my account');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Delete for good');

  await expect(app.getField('E-mail')).toHaveValue('');
  const adminApp = await openApp(admin);
  await adminApp.openTab('Stock');
  await adminApp.press(/Packing tape/);
  await expect(adminApp.getText(/Former member/)).toBeVisible();
});
