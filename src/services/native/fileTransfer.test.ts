import { files, resetFakeBlobUtil, transfers } from '../../../dev/testing/fakeBlobUtil';
import { nativeFileTransfer } from './fileTransfer';

jest.mock('react-native-blob-util', () => require('../../../dev/testing/fakeBlobUtil'));

const STORAGE_DIRECTORY = '/App Data/Documents/storage';

beforeEach(resetFakeBlobUtil);

function buildOptions(values = {}) {
  return {
    url: 'https://firmhand.example/file',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    path: 'cache/a.pdf',
    ...values,
  };
}

describe('downloads', () => {
  it.each(['X-Request-Id', 'x-request-id'])(
    'stores a whole response that carries %s',
    async header => {
      const result = nativeFileTransfer.download(buildOptions());
      transfers[0].respond(200, { [header]: 'r1', 'Content-Length': '5' }, 'bytes');
      expect(await result).toEqual({ status: 200, requestId: 'r1', text: '' });
      expect([...files]).toEqual([[`${STORAGE_DIRECTORY}/cache/a.pdf`, 'bytes']]);
    },
  );

  it.each([
    ['an error', 404, { 'X-Request-Id': 'r1' }],
    ['a Wi-Fi login page', 200, {}],
  ])('returns the body of %s and stores nothing', async (_, status, headers) => {
    const result = nativeFileTransfer.download(buildOptions());
    transfers[0].respond(status, headers, 'body');
    expect(await result).toMatchObject({ status, text: 'body' });
    expect(files.size).toBe(0);
  });

  it('keeps nothing of an interrupted response', async () => {
    const result = nativeFileTransfer.download(buildOptions());
    transfers[0].fail('by');
    await expect(result).rejects.toThrow();
    expect(files.size).toBe(0);
  });

  it('cancels the native request when the signal is aborted', async () => {
    const controller = new AbortController();
    const result = nativeFileTransfer.download(buildOptions({ signal: controller.signal }));
    controller.abort();
    await expect(result).rejects.toThrow();
    expect(transfers[0].isCancelled).toBe(true);
  });

  it('keeps nothing of a cancelled response', async () => {
    const controller = new AbortController();
    const result = nativeFileTransfer.download(buildOptions({ signal: controller.signal }));
    controller.abort();
    await expect(result).rejects.toThrow();
    expect(files.size).toBe(0);
  });

  it('reports a storage error when fewer bytes reached the disk than were sent', async () => {
    const result = nativeFileTransfer.download(buildOptions());
    transfers[0].respond(200, { 'X-Request-Id': 'r1', 'Content-Length': '5' }, 'by');
    await expect(result).rejects.toMatchObject({ failure: { code: 'storage_error' } });
    expect(files.size).toBe(0);
  });

  it('reports 0 while the size is unknown', () => {
    const options = buildOptions();
    nativeFileTransfer.download(options);
    transfers[0].reportDownloadProgress(0, -1);
    expect(options.onProgress).toHaveBeenCalledWith(0);
  });
});

describe('uploads', () => {
  const file = { uri: 'file:///tmp/a%20b.csv', name: 'a "b".csv', mimeType: 'text/csv' };

  it('sends the file from its decoded path', () => {
    nativeFileTransfer.upload(buildOptions({ file }));
    expect(transfers[0].parts).toEqual([
      { name: 'file', filename: 'upload', type: 'text/csv', data: 'wrapped:/tmp/a b.csv' },
    ]);
  });

  it('reports the sent fraction', () => {
    const options = buildOptions({ file });
    nativeFileTransfer.upload(options);
    transfers[0].reportUploadProgress(25, 100);
    expect(options.onProgress).toHaveBeenCalledWith(0.25);
  });

  it('ends when the signal is aborted', async () => {
    const controller = new AbortController();
    const result = nativeFileTransfer.upload(buildOptions({ file, signal: controller.signal }));
    controller.abort();
    await expect(result).rejects.toThrow();
  });
});
