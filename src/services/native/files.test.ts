import Share from 'react-native-share';
import { files, resetFakeBlobUtil, transfers } from '../../../dev/testing/fakeBlobUtil';
import { nativeFileStorage } from './fileStorage';
import { nativeFileTransfer } from './fileTransfer';
import { nativeSharing } from './sharing';

jest.mock('react-native-blob-util', () => require('../../../dev/testing/fakeBlobUtil'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const STORAGE = '/App Data/Documents/storage';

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

describe('file storage', () => {
  it.each([
    [
      'a percent-encoded file URI',
      'file:///tmp/Fatura%20%C5%9E%20100%25.pdf',
      '/tmp/Fatura Ş 100%.pdf',
    ],
    [
      'a content URI',
      'content://downloads/document/msf%3A12',
      'content://downloads/document/msf%3A12',
    ],
  ])('copies from %s', async (_, uri, source) => {
    files.set(source, 'bytes');
    await nativeFileStorage.copyFile(uri, 'queue/a.pdf');
    expect(files.get(`${STORAGE}/queue/a.pdf`)).toBe('bytes');
  });

  it('replaces a file that was copied before', async () => {
    files.set('/old', 'old').set('/new', 'new');
    await nativeFileStorage.copyFile('file:///old', 'queue/a.pdf');
    await nativeFileStorage.copyFile('file:///new', 'queue/a.pdf');
    expect(files.get(`${STORAGE}/queue/a.pdf`)).toBe('new');
  });

  it('returns an encoded URI for a stored file only', async () => {
    files.set(`${STORAGE}/a.pdf`, 'bytes');
    expect(await nativeFileStorage.getUri('a.pdf')).toBe(
      'file:///App%20Data/Documents/storage/a.pdf',
    );
    expect(await nativeFileStorage.getUri('b.pdf')).toBeNull();
  });

  it('removes a missing path without an error', async () => {
    await expect(nativeFileStorage.remove('user')).resolves.toBeUndefined();
  });
});

describe('downloads', () => {
  it.each(['X-Request-Id', 'x-request-id'])(
    'stores a whole response that carries %s',
    async header => {
      const result = nativeFileTransfer.download(buildOptions());
      transfers[0].respond(200, { [header]: 'r1', 'Content-Length': '5' }, 'bytes');
      expect(await result).toEqual({ status: 200, requestId: 'r1', text: '' });
      expect([...files]).toEqual([[`${STORAGE}/cache/a.pdf`, 'bytes']]);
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

  it('sends the fields, then the file from its decoded path', () => {
    nativeFileTransfer.upload(buildOptions({ file, fields: { id: '7' } }));
    expect(transfers[0].parts).toEqual([
      { name: 'id', data: '7' },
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

describe('sharing a file', () => {
  async function shareAs(name) {
    files.set('/stored', 'bytes');
    await nativeSharing.shareFile({ uri: 'file:///stored', name, mimeType: 'application/pdf' });
    return Share.open.mock.lastCall[0].url;
  }

  it('offers a copy in the cache directory, under a name without separators', async () => {
    expect(await shareAs('../Lease 1/2 #3.pdf')).toBe(
      'file:///App%20Data/Caches/shared/_._Lease%201_2%20%233.pdf',
    );
    expect(files.get('/App Data/Caches/shared/_._Lease 1_2 #3.pdf')).toBe('bytes');
  });

  it('shortens a name to 255 bytes and keeps its extension', async () => {
    const name = decodeURIComponent((await shareAs(`${'📄'.repeat(120)}.pdf`)).split('/').pop());
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name).toMatch(/📄\.pdf$/);
  });

  it('removes the previous copy', async () => {
    await shareAs('a.pdf');
    await shareAs('b.pdf');
    expect([...files.keys()]).toEqual(['/stored', '/App Data/Caches/shared/b.pdf']);
  });
});
