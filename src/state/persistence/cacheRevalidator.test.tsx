import { screen } from '@testing-library/react-native';
import { openArchive } from '../../../dev/testing/archiveSteps';
import { createTestDocument } from '../../../dev/testing/factories/archive';
import {
  createTestSubmission,
  createTestTemplate,
  editTestTemplate,
} from '../../../dev/testing/factories/forms';
import { advanceTime, applyChange, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const REVALIDATION_DURATION_MS = 32_000;

/** Staff open a document from its folder, which caches both and downloads the file. */
async function openDocument() {
  const { admin, staff } = createTestCompany();
  const { id, fileRef } = createTestDocument(admin);
  const device = await openArchive(staff);
  const { fileStorage, keyValueStorage } = device.services;
  await press(/^Contracts/);
  await press(/Warehouse lease/);
  return {
    device,
    restrictDocument: () =>
      admin.call('updateDocument', { id, updateDocumentInput: { restricted: true } }),
    deleteDocument: () => admin.call('deleteDocumentFile', { fileRef }),
    getStoredParts: async () => ({
      hasFile: fileStorage.listPaths().some(path => path.includes(fileRef)),
      hasTitle: JSON.stringify(
        await keyValueStorage.getMany(await keyValueStorage.getAllKeys()),
      ).includes('Warehouse lease'),
    }),
  };
}

async function cacheDocument() {
  const setup = await openDocument();
  await press('Back');
  await press('Back');
  return setup;
}

it.each(['restrictDocument', 'deleteDocument'])(
  'removes the title and the file from the phone after %s',
  async change => {
    const setup = await cacheDocument();

    await applyChange(setup[change]);
    await advanceTime(REVALIDATION_DURATION_MS);

    expect(await setup.getStoredParts()).toEqual({ hasFile: false, hasTitle: false });
  },
);

it.each([true, false])('keeps an unchanged document when isOnline is %s', async isOnline => {
  const { device, getStoredParts } = await cacheDocument();

  await applyChange(() => device.setOnline(isOnline));
  await advanceTime(REVALIDATION_DURATION_MS);

  expect(await getStoredParts()).toEqual({ hasFile: true, hasTitle: true });
});

it('does not show a rejected document again when a later refetch fails', async () => {
  const { device, restrictDocument } = await openDocument();
  await applyChange(restrictDocument);
  device.faults.status = 503;

  await applyChange(restrictDocument);

  expect(screen.queryByRole('button', { name: 'Send a copy' })).toBeNull();
});

it("removes a colleague's submission once its form is no longer open to everyone", async () => {
  const { admin, staff } = createTestCompany();
  const template = createTestTemplate(admin, { everyoneSeesSubmissions: true });
  createTestSubmission(admin, template, { vehicle: 'Blue van' });
  const { keyValueStorage } = (await renderApp(staff, 'Forms')).services;
  await press(/^Van check/);
  await screen.findByText('Blue van');
  await press('Back');

  await applyChange(() => editTestTemplate(admin, template, { everyoneSeesSubmissions: false }));
  await advanceTime(REVALIDATION_DURATION_MS);

  const storedValues = await keyValueStorage.getMany(await keyValueStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toContain('Blue van');
});
