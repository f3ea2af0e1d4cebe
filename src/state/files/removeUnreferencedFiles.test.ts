import { v4 as generateUuid } from 'uuid';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildUploadWrite } from '../../screens/archive/documentWrites';
import { getDownloadsPath, getStoragePath } from '../persistence/storagePaths';
import { formDraftSaved } from '../slices/draftsSlice';
import { removeUnreferencedDownloads } from './removeUnreferencedFiles';

afterEach(() => jest.clearAllTimers());

async function setUpFile(area = 'drafts') {
  const { backend, admin } = createTestCompany();
  const device = createTestDevice(backend);
  device.setOnline(false);
  const workspace = await openTestWorkspace(device, admin);
  const path = `${getStoragePath(admin, area)}/${generateUuid()}.jpg`;
  await device.services.fileStorage.writeBytes(path, new Uint8Array(1));

  async function listPathsAfterRestart() {
    await workspace.close();
    await openTestWorkspace(device, admin);
    return device.services.fileStorage.listPaths();
  }

  return { ...workspace, ...device.services, path, listPathsAfterRestart };
}

it.each(['drafts', 'queue'])('removes an unreferenced file in %s at the next start', async area => {
  const { listPathsAfterRestart } = await setUpFile(area);

  expect(await listPathsAfterRestart()).toEqual([]);
});

it("keeps a draft's photo", async () => {
  const { store, path, listPathsAfterRestart } = await setUpFile();
  store.dispatch(formDraftSaved({ templateId: 'template', draft: { inputs: [{ path }] } }));

  expect(await listPathsAfterRestart()).toEqual([path]);
});

it("keeps a queued write's file", async () => {
  const { queue, path, listPathsAfterRestart } = await setUpFile();
  await queue.submit(buildUploadWrite({ input: { id: generateUuid() }, files: [{ path }] }));

  expect(await listPathsAfterRestart()).toEqual([path]);
});

it('keeps every file while a write is unreadable', async () => {
  const { scope, keyValueStorage, path, listPathsAfterRestart } = await setUpFile();
  await keyValueStorage.setItem(`${getStoragePath(scope, 'queue')}/damaged`, '{"formatVer');

  expect(await listPathsAfterRestart()).toEqual([path]);
});

it('keeps the temporary file of a running download', async () => {
  const { scope, store, fileStorage } = await setUpFile();
  const path = `${getDownloadsPath(scope)}/${generateUuid()}.part`;
  await fileStorage.writeBytes(path, new Uint8Array(1));

  await removeUnreferencedDownloads(fileStorage, scope, store);

  expect(fileStorage.listPaths()).toContain(path);
});
