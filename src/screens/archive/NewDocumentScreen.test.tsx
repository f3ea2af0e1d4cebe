import { screen } from '@testing-library/react-native';
import { openArchive, pickFile, saveInFolder } from '../../../dev/testing/archiveSteps';
import { createTestDocument } from '../../../dev/testing/factories/archive';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openForm(member, fileValues = {}) {
  const device = await openArchive(member);
  await press('Add document');
  await pickFile(device, fileValues);
  return device;
}

function failRequests(device, url, faults) {
  Object.assign(device.faults, faults, {
    appliesTo: request => request.method === 'POST' && request.url === url,
  });
}

it('uploads a picked file under its name and shows it as done', async () => {
  const { staff } = createTestCompany();
  await openForm(staff, { name: 'Angebot Müller.pdf' });

  await saveInFolder();

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(staff.call('listDocuments').items).toMatchObject([
    { title: 'Angebot Müller', fileName: 'Angebot Müller.pdf' },
  ]);
});

it('rejects a file over 25 MB before the form opens', async () => {
  await openForm(createTestCompany().staff, { sizeBytes: 26_214_401 });

  expect(screen.getByText('Files can be at most 25 MB.')).toBeOnTheScreen();
  expect(screen.queryByText('New document')).toBeNull();
});

it('saves a scan of two pages as one PDF', async () => {
  const { staff } = createTestCompany();
  await openArchive(staff);
  for (const name of [
    'Add document',
    /^Scan/,
    'Take picture',
    'Add page',
    'Take picture',
    'Done',
  ]) {
    await press(name);
  }
  await fillField('Title', 'Delivery note');

  await saveInFolder();

  expect(staff.call('listDocuments').items).toMatchObject([
    { fileName: 'Delivery note.pdf', mimeType: 'application/pdf' },
  ]);
});

it('marks a missing folder', async () => {
  await openForm(createTestCompany().staff);

  await press('Save document');

  expect(screen.getByText('Choose or name a folder')).toBeOnTheScreen();
});

it("suggests the company's folders and tags regardless of letter case", async () => {
  const { staff } = createTestCompany();
  createTestDocument(staff, { folder: 'Tax office', tags: ['VAT'] });
  await openForm(staff);

  await fillField('Folder', 'TAX');
  await press('Tax office', 'radio');
  await fillField('Tags (optional)', 'va');
  await press('Add tag VAT');
  await press('Save document');

  expect(staff.call('listDocuments').items[0]).toMatchObject({
    title: 'Invoice',
    folder: 'Tax office',
    tags: ['VAT'],
  });
});

it("saves tags that were typed but not added, in the company's spelling", async () => {
  const { staff } = createTestCompany();
  createTestDocument(staff, { tags: ['VAT'] });
  await openForm(staff);
  await fillField('Tags (optional)', 'vat, paid,');

  await saveInFolder();

  expect(staff.call('listDocuments').items[0].tags).toEqual(['VAT', 'paid']);
});

it('marks a tag that is too long', async () => {
  await openForm(createTestCompany().staff);
  await fillField('Tags (optional)', 'x'.repeat(41));

  await saveInFolder();

  expect(screen.getByText('A tag can have at most 40 characters')).toBeOnTheScreen();
});

it.each([
  ['staff', 0],
  ['finance', 1],
])('shows %s %i Restricted switches', async (role, expectedCount) => {
  await openForm(createTestCompany()[role]);

  expect(screen.queryAllByLabelText('Restricted')).toHaveLength(expectedCount);
});

it('uploads a document that was queued offline after a restart', async () => {
  const { staff } = createTestCompany();
  const device = await openForm(staff);
  await applyChange(() => device.setOnline(false));
  await saveInFolder();
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await restartApp(device);
  await applyChange(() => device.setOnline(true));

  expect(staff.call('listDocuments').items).toHaveLength(1);
});

it('shows the progress of an upload', async () => {
  const device = await openForm(createTestCompany().staff);
  failRequests(device, '/archive/documents', { delayMs: 5000 });

  await saveInFolder();

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 100,
  });
});

describe('an upload that has failed three times', () => {
  async function failUpload() {
    const device = await openForm(createTestCompany().staff);
    failRequests(device, '/archive/uploads', { status: 500 });
    await saveInFolder();
    await advanceTime(30_000);
    return device;
  }

  it('shows the reason', async () => {
    await failUpload();

    expect(screen.getByText('The server had a problem.')).toBeOnTheScreen();
  });

  it('is sent on Retry', async () => {
    const device = await failUpload();
    device.faults.status = undefined;

    await press('Retry');

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});

it('creates one document when a response is lost', async () => {
  const { staff } = createTestCompany();
  const device = await openForm(staff);
  failRequests(device, '/archive/documents', { dropsResponse: true });
  await saveInFolder();

  device.faults.dropsResponse = false;
  await advanceTime(30_000);

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(staff.call('listDocuments').items).toHaveLength(1);
});

it('sends a rejected upload with its file once it is edited', async () => {
  const { staff } = createTestCompany();
  const device = await openForm(staff);
  failRequests(device, '/archive/documents', { status: 422 });
  await saveInFolder();
  device.faults.status = undefined;

  await press(/Upload failed/);
  await press('Edit');
  await fillField('Title', 'Corrected');
  await press('Save document');

  expect(staff.call('listDocuments').items).toMatchObject([
    { title: 'Corrected', fileName: 'Invoice.pdf' },
  ]);
});
