import { createTestDocument } from '../../server/test/factories/archive.ts';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { drawTestPdf, openArchive, pickPdf, saveInFolder } from '../support/archiveSteps';
import { addTestMember, createTestCompany, runQuery, signInUser } from '../support/backend';
import { expect, test } from '../support/fixtures';

test('acceptance 12: with the camera denied, Scan points to the settings and a picked PDF uploads', async ({
  openApp,
}) => {
  const admin = await createTestCompany();
  const buffer = await drawTestPdf();
  const app = await openArchive(await openApp(admin));

  await app.press('Add document');
  await app.press(/^Scan/);
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();
  await pickPdf(app, 'Lease.pdf', { buffer, buttonName: 'Choose a file instead' });
  await saveInFolder(app);

  await expect(app.getText('Done')).toBeVisible();
  const [document] = (await admin.get('/archive/documents')).body.items;
  expect((await admin.get(`/archive/files/${document.fileRef}`)).body).toEqual(buffer);
});

test('scans two pages into one PDF and shows it', async ({ openApp }) => {
  const app = await openArchive(await openApp(await createTestCompany()));
  await app.page.context().grantPermissions(['camera']);

  for (const name of [
    'Add document',
    /^Scan/,
    'Take picture',
    'Add page',
    'Take picture',
    'Done',
  ]) {
    await app.press(name);
  }
  await app.fillField('Title', 'Delivery note');
  await saveInFolder(app);
  await app.press(/Delivery note/);

  await expect(app.getText('Page 1 of 2')).toBeVisible();
});

test('uploads a document that was added offline, after a restart', async ({ openApp }) => {
  const app = await openArchive(await openApp(await createTestCompany()));
  await app.waitForText('No documents yet');
  await app.setOnline(false);
  await app.press('Add document');
  await pickPdf(app, 'Lease.pdf');
  await saveInFolder(app);
  await app.waitForText('Queued');

  await app.restart();
  await openArchive(app);
  await app.setOnline(true);

  await expect(app.getText('Done')).toBeVisible();
});

test('finds a document by the text inside its PDF', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createTestDocument(admin, { title: 'Letter', bytes: await drawTestPdf() });
  await createTestDocument(admin, { title: 'Receipt' });
  await expect
    .poll(async () => (await admin.get('/archive/documents?search=forklift')).body.items)
    .toHaveLength(1);
  const app = await openArchive(await openApp(admin));
  await app.waitForText('Receipt');

  await app.fillField('Search title, tag or text', 'forklift');

  await expect(app.getText('Receipt')).toBeHidden();
  await expect(app.getText('Letter')).toBeVisible();
});

test('opens a shared link after a sign-in', async ({ openApp }) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const { id } = await createTestDocument(admin, { title: 'Lease' });
  const { shareUrl } = (await admin.get(`/archive/documents/${id}`)).body;
  const app = await openApp(undefined, { link: shareUrl });

  await app.fillField('E-mail', staff.email);
  await app.press('Use a password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.press('Sign in');

  await expect(app.getByRole('heading', 'Lease')).toBeVisible();
});

test("opens a link of the user's other company after switching to it", async ({ openApp }) => {
  const user = await createTestCompany({ name: 'Alder Ltd' });
  const otherAdmin = await createTestCompany({ name: 'Birch Ltd' });
  await runQuery("insert into memberships (company_id, user_id, role) values ($1, $2, 'staff')", [
    otherAdmin.companyId,
    user.userId,
  ]);
  const { id } = await createTestDocument(otherAdmin, { title: 'Lease' });
  const app = await openApp(await signInUser(user), { link: `/links/document/${id}` });

  await app.press(/^Look in Birch Ltd/);

  await expect(app.getByRole('heading', 'Lease')).toBeVisible();
});
