import { createAttachmentTarget, createTestDocument } from '../../server/test/factories/archive.ts';
import { openArchive, pickPdf, saveInFolder } from '../support/archiveSteps';
import { createTestCompany, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('archive list and viewer', async ({ openApp }) => {
  const app = await openArchive(await openApp(await signInSeededUser('admin')));
  await app.waitForText('Recent');
  await captureScreen(app, 'archive-list');
  await app.press(/^Baltic invoice 2291/);
  await app.page.locator('canvas').first().waitFor();
  await captureScreen(app, 'archive-pdf');
  await app.press('Details', 'tab');
  await app.waitForText('Attached to');
  await captureScreen(app, 'archive-details');
  await app.press(/^Packing tape/);
  await app.waitForText('Attachments');
  await captureScreen(app, 'archive-attachments');
  await app.press('Attach a document');
  await captureScreen(app, 'archive-sources');
  await app.press(/^Choose from the archive/);
  await app.waitForText('Fire inspection');
  await captureScreen(app, 'archive-picker');
});

test('archive folder and form', async ({ openApp }) => {
  const app = await openArchive(await openApp(await signInSeededUser('admin')));
  await app.press(/^Receipts/);
  await app.getField('Search this folder').waitFor();
  await captureScreen(app, 'archive-folder');
  await app.getByRole('button', /^Fuel/).first().click();
  await captureScreen(app, 'archive-image');
  await app.press('Edit document');
  await captureScreen(app, 'archive-edit');
});

test('archive uploads', async ({ openApp }) => {
  const app = await openArchive(await openApp(await createTestCompany()));
  async function addDocument(name, options?) {
    await app.press('Add document');
    await pickPdf(app, name, options);
    await saveInFolder(app);
  }
  await app.waitForText('No documents yet');
  await captureScreen(app, 'archive-empty');
  await addDocument('Supply agreement.pdf');
  await app.waitForText('Done');
  await addDocument('Price list.pdf', { buffer: Buffer.from('plain text') });
  await app.waitForText('Upload failed');
  // Unanswered requests occupy both upload slots, so that the third document stays queued.
  await app.page.route(
    '**/archive/documents',
    route => route.request().method() === 'GET' && route.continue(),
  );
  for (const name of ['Warehouse lease.pdf', 'Cleaning contract.pdf', 'Fire inspection.pdf']) {
    await addDocument(name);
  }
  await captureScreen(app, 'archive-uploads');
  await app.press(/^Price list/);
  await app.press('Edit');
  await captureScreen(app, 'archive-upload-edit');
});

test('archive with long names', async ({ openApp }) => {
  const admin = await createTestCompany();
  const title =
    'Framework agreement on the supply of marine-grade fasteners with Baltic Packaging, second amendment';
  for (const folder of ['Bank', 'Customs', 'Permits', 'Receipts', 'Staff', 'Vehicles']) {
    await createTestDocument(admin, { folder });
  }
  await createTestDocument(admin, {
    title,
    fileName: `${title.replaceAll(' ', '_')}.jpg`,
    folder: 'Agreements with suppliers and freight forwarders abroad',
    tags: ['countersigned by both managing directors', 'supplier', 'fasteners'],
    restricted: true,
    expiryDate: '2020-01-31',
    attachTo: await createAttachmentTarget(admin, 'task', title),
  });
  const app = await openArchive(await openApp(admin));
  await app.waitForText('Recent');
  await captureScreen(app, 'archive-list-long');
  await app.press(/^Framework/);
  await app.press('Details', 'tab');
  await captureScreen(app, 'archive-details-long');
  await app.press('Delete document');
  await captureScreen(app, 'archive-delete');
});

test('archive link to a missing document', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin, { link: `/links/document/${admin.userId}` });
  await app.waitForText('Can’t find this document');
  await captureScreen(app, 'archive-not-found');
});
