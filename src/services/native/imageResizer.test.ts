import Resizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { nativeImageResizer } from './imageResizer';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///resized',
    path: '/resized',
    size: 7,
    width: 4,
    height: 3,
  })),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({}),
    createBlankImageAsync: async () => ({
      renderIntoAsync: async () => ({ saveToTemporaryFileAsync: async () => '/on-white.png' }),
    }),
  },
}));

it('converts HEIC to a JPEG without metadata, and never enlarges it', async () => {
  const image = await nativeImageResizer.compressImage(
    { uri: 'file:///a.heic', name: 'a.heic', mimeType: 'image/heic' },
    2000,
  );
  expect(image).toMatchObject({ uri: 'file:///resized', mimeType: 'image/jpeg', sizeBytes: 7 });
  expect(Resizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///a.heic',
    2000,
    2000,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('draws a PNG on white before Android encodes it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await nativeImageResizer.compressImage(
    { uri: 'content://a', name: 'a.png', mimeType: 'image/png' },
    2000,
  );
  expect(Resizer.createResizedImage.mock.lastCall.slice(0, 4)).toEqual([
    'file:///on-white.png',
    2000,
    2000,
    'JPEG',
  ]);
});
