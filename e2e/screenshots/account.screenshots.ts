import { TEST_PASSWORD } from '../../dev/testLogins';
import { addVirtualAuthenticator, openSettingsRow } from '../support/accountSteps';
import { createRecord, createTestCompany, runQuery, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONG_EMAIL = 'maximiliane.featherstonehaugh@northern-harbor-supply.example';

test('account sign-in', async ({ openApp }) => {
  const app = await openApp();
  await app.waitForText('Sign in with a passkey');
  await captureScreen(app, 'account-sign-in');
  await app.fillField('E-mail', LONG_EMAIL);
  await app.press('Use a password');
  await app.fillField('Password', 'wrong password');
  await app.press('Sign in');
  await app.waitForText('Wrong e-mail or password');
  await captureScreen(app, 'account-sign-in-rejected');
  await app.press('Forgot password?');
  await captureScreen(app, 'account-password-forgotten');
  await app.press('Send code');
  await app.waitForText('Check your e-mail');
  await captureScreen(app, 'account-password-reset');
});

test('account sign-in after expiry', async ({ openApp }) => {
  const admin = await createTestCompany();
  await runQuery('delete from session_tokens where user_id = $1', [admin.userId]);
  const app = await openApp(admin);
  await app.waitForText(/Your sign-in has ended/);
  await captureScreen(app, 'account-sign-in-expired');
});

test('account sign-up', async ({ openApp }) => {
  const app = await openApp();
  await app.press('Create an account');
  await captureScreen(app, 'account-sign-up');
  const invitedApp = await openApp(undefined, { link: '/links/invite/7K3QD-M9XWA', offline: '' });
  await invitedApp.waitForText('Join your company');
  await invitedApp.press('Use a password');
  await invitedApp.press('Create account');
  await captureScreen(invitedApp, 'account-sign-up-invited-invalid');
});

test('account profile', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('finance'));
  await openSettingsRow(app, /^Profile/);
  await captureScreen(app, 'account-profile');
  await app.press(/^Change e-mail/);
  await app.fillField('New e-mail', LONG_EMAIL);
  await captureScreen(app, 'account-email-change');
  await app.press('Continue');
  await app.fillField('Password', TEST_PASSWORD);
  await captureScreen(app, 'account-email-reauthentication');
  await app.press('Send code');
  await app.waitForText('Check your e-mail');
  await captureScreen(app, 'account-email-code');
});

test('account security', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin);
  await addVirtualAuthenticator(app);
  await openSettingsRow(app, /^Security/);
  await app.waitForText('No passkeys yet');
  await captureScreen(app, 'account-security-empty');
  await app.press('Add a passkey');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Continue');
  await app.press('Remove Passkey');
  await captureScreen(app, 'account-security-remove');
  await runQuery('update users set password_hash = null where id = $1', [admin.userId]);
  await app.restart();
  await openSettingsRow(app, /^Security/);
  await app.waitForText(/your only way in/);
  await captureScreen(app, 'account-security-last-credential');
  await app.press(/^Set a password/);
  await captureScreen(app, 'account-password-set');
});

test('account deletion', async ({ openApp }) => {
  const admin = await createTestCompany({ name: 'Harbor Supply' });
  await createRecord(admin, '/companies', {
    name: 'Northern Harbor Chandlery and Marine Engineering Cooperative',
    currency: 'EUR',
    leaveYearStartMonth: 1,
    timeZone: 'UTC',
  });
  const app = await openApp(admin);
  await openSettingsRow(app, /^Delete account/);
  await captureScreen(app, 'account-delete');
  await app.press('Delete my account');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Delete for good');
  await app.getByRole('button', /^Transfer admin/).waitFor();
  await captureScreen(app, 'account-delete-sole-admin');
});

test('account crash', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  // React logs the rendering error that the unreadable date causes.
  await app.page.evaluate('console.error = () => {}');
  await app.page.route('**/me/passkeys', route =>
    route.fulfill({
      headers: { 'X-Request-Id': 'crash' },
      json: { items: [{ id: 'passkey', createdAt: 'unreadable' }] },
    }),
  );
  const report = app.page.waitForResponse(
    response => response.url().endsWith('/diagnostics') && response.ok(),
    { timeout: 0 },
  );
  await openSettingsRow(app, /^Security/);
  await report;
  await captureScreen(app, 'account-crash');
});
