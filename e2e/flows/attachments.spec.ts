import {
  createAttachmentTarget,
  createTestDocument,
  getAttachmentPath,
  listTitles,
} from '../../server/test/factories/archive.ts';
import { openArchive, pickPdf, saveInFolder } from '../support/archiveSteps';
import { addTestMember, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

/** Opens a new record of `recordType` from the details of its one attachment, Lease. */
async function openRecord(openApp, admin, recordType) {
  const attachTo = await createAttachmentTarget(admin, recordType, 'Quayside');
  await admin.put(getAttachmentPath(attachTo, await createTestDocument(admin, { title: 'Lease' })));
  const app = await openArchive(await openApp(admin));
  await app.press(/^Lease/);
  await app.press('Details', 'tab');
  await app.press(/^Quayside/);
  return {
    app,
    listAttachments: async () => (await admin.get(getAttachmentPath(attachTo))).body.items,
  };
}

test('attaches a document from the archive to a task', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createTestDocument(admin, { title: 'Floor plan' });
  const { app, listAttachments } = await openRecord(openApp, admin, 'task');

  await app.press('Attach a document');
  await app.press(/^Choose from the archive/);
  await app.press(/^Floor plan/);

  await expect(app.getByRole('button', 'Detach Floor plan')).toBeVisible();
  expect(await listAttachments()).toHaveLength(2);
});

test('detaches a document from a stock item', async ({ openApp }) => {
  const { app, listAttachments } = await openRecord(openApp, await createTestCompany(), 'item');

  await app.press('Detach Lease');
  await app.press('Detach');

  await expect(app.getText('Attachments')).toBeHidden();
  expect(await listAttachments()).toEqual([]);
});

test('keeps a file that is added to a finance entry from staff', async ({ openApp }) => {
  const admin = await createTestCompany();
  const { app } = await openRecord(openApp, admin, 'entry');

  await app.press('Attach a document');
  await pickPdf(app, 'Bank slip.pdf');
  await saveInFolder(app);

  await expect(app.getText('Restricted')).toBeVisible();
  expect(await listTitles(await addTestMember(admin, 'staff'))).toEqual(['Lease']);
});
