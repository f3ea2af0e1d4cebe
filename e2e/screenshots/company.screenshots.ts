import { openMoreRow } from '../support/accountSteps';
import {
  addTestMember,
  createRecord,
  createTestCompany,
  getEnvironment,
  runQuery,
  signInSeededUser,
  signInUser,
  signUpUser,
} from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONG_COMPANY_NAME =
  'Northumberland Marine Engineering and Harbour Supplies Cooperative Limited';
const LONG_MEMBER_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollern';

async function dismissModal(app) {
  await app.page.keyboard.press('Escape');
  await app.page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

test('company setup', async ({ openApp }) => {
  const user = await signUpUser();
  await createRecord(await createTestCompany(), '/invites', { email: user.email, role: 'staff' });
  const app = await openApp(user);
  await app.waitForText('You’ve been invited');
  await captureScreen(app, 'company-join');
  await app.press('Skip for now');
  await captureScreen(app, 'company-create');
  await app.press('Create company');
  await captureScreen(app, 'company-create-invalid');
  await app.press(/^Time zone/);
  await app.fillField('Search', 'central euro');
  await captureScreen(app, 'company-time-zones');
});

test.describe(() => {
  test.use({ timezoneId: 'Europe/London' });

  test('company with a suggested currency', async ({ openApp }) => {
    const app = await openApp(await signUpUser());
    await app.waitForText('GBP · Pound Sterling');
    await captureScreen(app, 'company-create-suggested-currency');
  });
});

test('company settings', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('More');
  await captureScreen(app, 'company-more');
  await app.press(/^Settings/);
  await captureScreen(app, 'company-settings');
  await app.press(/^Theme/);
  await captureScreen(app, 'company-theme');
  await dismissModal(app);
  await app.press(/^Company details/);
  await app.waitForText('EUR · Euro');
  await captureScreen(app, 'company-edit');
  await app.press('Close');
  await app.press('Leave company');
  await captureScreen(app, 'company-sole-admin');
  await app.press('Delete the company');
  await app.waitForText('What is deleted');
  await captureScreen(app, 'company-delete');
});

test('company members', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await openMoreRow(app, /^Members/);
  await app.waitForText('4 people');
  await captureScreen(app, 'members-list');
  for (const [action, expectedText, name] of [
    ['Change role', 'Save role', 'members-role'],
    [/^Transfer admin/, 'Cancel', 'members-transfer'],
    ['Remove from company', 'Remove member', 'members-remove'],
  ]) {
    await app.press(/^Ben Okafor/);
    await app.press(action);
    await app.waitForText(expectedText);
    await captureScreen(app, name);
    await dismissModal(app);
  }
  await app.press('Invite member');
  await captureScreen(app, 'members-invite');
});

test('company tasks of former members', async ({ openApp }) => {
  const admin = await createTestCompany({ name: 'Harbor Supply' });
  await addTestMember(admin, 'finance', 'Farah Haddad');
  for (const [displayName, titles] of [
    ['Ben Okafor', ['Count aisle B', 'Service the forklift']],
    [LONG_MEMBER_NAME, ['Order packing tape']],
  ]) {
    const member = await addTestMember(admin, 'staff', displayName);
    for (const title of titles) {
      await createRecord(admin, '/tasks', { title, assigneeId: member.userId });
    }
    await member.delete(`/members/${member.userId}`);
  }
  const app = await openApp(admin);
  await app.waitForText(/^Ben Okafor has left/);
  await captureScreen(app, 'home-reassign');
  await openMoreRow(app, /^Members/);
  await app.waitForText('2 people');
  await captureScreen(app, 'members-reassign');
  await app.getByRole('button', 'Reassign').first().click();
  await app.waitForText(/^Reassign .* to$/);
  await captureScreen(app, 'members-reassign-sheet');
});

test('company invitations', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin);
  await openMoreRow(app, /^Members/);
  await app.press(/^Invitations/);
  await app.waitForText('Bring your team in');
  await captureScreen(app, 'invites-empty');
  const createInvite = email => createRecord(admin, '/invites', { email, role: 'staff' });
  await runQuery('update invites set expires_at = now() where id = $1', [
    (await createInvite('lena@harbor.example')).id,
  ]);
  await admin.post(`/invites/${(await createInvite('tom@harbor.example')).id}/revoke`);
  await createInvite('maximiliane.featherstonehaugh@northumberland-marine.example');
  await createInvite('ines@harbor.example');
  await app.waitForText('ines@harbor.example');
  await captureScreen(app, 'invites-list');
  await app.press(/^ines@/);
  await captureScreen(app, 'invites-actions');
  await app.press(/^Share a code/);
  await app.waitForText('Invitation code');
  await captureScreen(app, 'invites-code');
  await app.page.goto(`${getEnvironment().apiUrl}/links/invite/7K3QD-M9XWA`);
  await captureScreen(app, 'invites-link-page');
});

test('company with long names', async ({ openApp }) => {
  const admin = await createTestCompany({ name: LONG_COMPANY_NAME });
  const member = await addTestMember(admin, 'finance', LONG_MEMBER_NAME);
  await createRecord(member, '/companies', {
    name: 'Berg Tools',
    currency: 'SEK',
    timeZone: 'UTC',
    leaveYearStartMonth: 4,
  });
  const app = await openApp(await signInUser(member));
  await app.openTab('More');
  await captureScreen(app, 'company-more-long');
  await app.press(/^Settings/);
  await app.getByRole('button', 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(app, 'company-settings-long');
  await app.press('Leave company');
  await captureScreen(app, 'company-leave-long');
});
