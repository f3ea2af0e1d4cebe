import {
  createMemoryFileStorage,
  createMemoryKeyValueStorage,
} from '../../../dev/fakeServices/memoryStorage';
import { removeRevokedCaches } from './removeRevokedCaches';
import { getDownloadsPath } from './storagePaths';

it('removes the files of a cache whose keys an interrupted removal has deleted', async () => {
  const owner = { userId: 'ada', companyId: 'harbor' };
  const fileStorage = createMemoryFileStorage();
  await fileStorage.writeBytes(`${getDownloadsPath(owner)}/lease.pdf`, new Uint8Array(1));

  await removeRevokedCaches(
    { fileStorage, keyValueStorage: createMemoryKeyValueStorage() },
    { session: { user: null, storedCompanies: [owner] } },
  );

  expect(fileStorage.listPaths()).toEqual([]);
});
