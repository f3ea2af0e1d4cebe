import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { removeTemporaryFiles } from './temporaryFiles';

jest.mock('react-native-blob-util', () => {
  const entriesByDirectory = {
    '/app/Caches': [
      { path: '/app/Caches/resized.jpg', type: 'file' },
      { path: '/app/Caches/http-cache', type: 'directory' },
    ],
    '/app/tmp': [
      { path: '/app/tmp/photo.jpg', type: 'file' },
      { path: '/app/tmp/Inbox', type: 'directory' },
    ],
  };
  return {
    fs: {
      dirs: { DocumentDir: '/app/Documents', CacheDir: '/app/Caches' },
      lstat: async directory => entriesByDirectory[directory],
      unlink: jest.fn(),
    },
  };
});

beforeEach(() => BlobUtil.fs.unlink.mockReset());

it.each([
  ['android', []],
  ['ios', ['/app/tmp/photo.jpg', '/app/tmp/Inbox']],
])('removes the temporary copies and no library’s directory on %s', async (platform, tmpPaths) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await removeTemporaryFiles();
  expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual([
    '/app/Caches/shared',
    '/app/Caches/resized.jpg',
    ...tmpPaths,
  ]);
});

it('succeeds when a copy is already gone', async () => {
  BlobUtil.fs.unlink.mockRejectedValue(new Error('no such file'));
  await expect(removeTemporaryFiles()).resolves.toBeUndefined();
});
