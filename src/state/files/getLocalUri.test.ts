import { createMemoryFileStorage } from '../../../dev/fakeServices/memoryStorage';
import { getLocalUri } from './getLocalUri';

function setUpDownload() {
  const fileStorage = createMemoryFileStorage();
  const download = jest.fn(({ path }) => fileStorage.writeBytes(path, new Uint8Array(1)));
  return {
    download,
    load: () =>
      getLocalUri({ api: { download }, fileStorage }, { path: 'a.pdf', url: '/a' }, () => {}),
  };
}

it('shares one download between simultaneous views', async () => {
  const { download, load } = setUpDownload();
  expect(await Promise.all([load(), load()])).toEqual(['memory://a.pdf', 'memory://a.pdf']);
  expect(download).toHaveBeenCalledTimes(1);
});

it('does not download a cached file again', async () => {
  const { download, load } = setUpDownload();
  await load();
  await load();
  expect(download).toHaveBeenCalledTimes(1);
});

it('downloads again after a failure', async () => {
  const { download, load } = setUpDownload();
  download.mockRejectedValueOnce(new Error('offline'));
  await expect(load()).rejects.toThrow('offline');
  expect(await load()).toBe('memory://a.pdf');
});
