import { files, resetFakeBlobUtil } from '../../../dev/testing/fakeBlobUtil';
import { nativeFileStorage } from './fileStorage';

jest.mock('react-native-blob-util', () => require('../../../dev/testing/fakeBlobUtil'));

const STORAGE_DIRECTORY = '/App Data/Documents/storage';

beforeEach(resetFakeBlobUtil);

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
  expect(files.get(`${STORAGE_DIRECTORY}/queue/a.pdf`)).toBe('bytes');
});

it('replaces a file that was copied before', async () => {
  files.set('/old', 'old').set('/new', 'new');
  await nativeFileStorage.copyFile('file:///old', 'queue/a.pdf');
  await nativeFileStorage.copyFile('file:///new', 'queue/a.pdf');
  expect(files.get(`${STORAGE_DIRECTORY}/queue/a.pdf`)).toBe('new');
});

it('returns an encoded URI for a stored file', async () => {
  files.set(`${STORAGE_DIRECTORY}/a.pdf`, 'bytes');
  expect(await nativeFileStorage.getUri('a.pdf')).toBe(
    'file:///App%20Data/Documents/storage/a.pdf',
  );
});

it('returns no URI for a missing file', async () => {
  expect(await nativeFileStorage.getUri('b.pdf')).toBeNull();
});

it('removes a missing path without an error', async () => {
  await expect(nativeFileStorage.remove('user')).resolves.toBeUndefined();
});
