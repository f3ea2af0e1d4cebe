import { createMemoryFileStorage } from '../../../dev/fakeServices/memoryStorage';
import { getLocalUri } from './getLocalUri';

function setUpDownload() {
  const fileStorage = createMemoryFileStorage();
  const download = jest.fn(({ path }) => fileStorage.writeBytes(path, new Uint8Array(1)));
  return {
    download,
    loadUri: () =>
      getLocalUri({ api: { download }, fileStorage }, { path: 'a.pdf', url: '/a' }, () => {}),
  };
}

it('shares one download between simultaneous views', async () => {
  const { download, loadUri } = setUpDownload();
  expect(await Promise.all([loadUri(), loadUri()])).toEqual(['memory://a.pdf', 'memory://a.pdf']);
  expect(download).toHaveBeenCalledTimes(1);
});

it('does not download a cached file again', async () => {
  const { download, loadUri } = setUpDownload();
  await loadUri();
  await loadUri();
  expect(download).toHaveBeenCalledTimes(1);
});

it('downloads again after a failure', async () => {
  const { download, loadUri } = setUpDownload();
  download.mockRejectedValueOnce(new Error('offline'));
  await expect(loadUri()).rejects.toThrow('offline');
  expect(await loadUri()).toBe('memory://a.pdf');
});
