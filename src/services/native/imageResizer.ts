import Resizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import type { ImageResizer } from '../files';
import { convertPathToUri } from './fileSystem';

const JPEG_QUALITY = 80;
const WHITE = { r: 1, g: 1, b: 1 };

/** Applies the EXIF orientation and drops all metadata, including the location. */
function resizeImage(uri: string, maxDimension: number, format: 'JPEG' | 'PNG') {
  return Resizer.createResizedImage(
    uri,
    maxDimension,
    maxDimension,
    format,
    JPEG_QUALITY,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
}

/** Android's JPEG encoder turns transparent pixels black, which would hide dark text. */
async function drawOnWhite(uri: string, maxDimension: number): Promise<string> {
  const { path, width, height } = await resizeImage(uri, maxDimension, 'PNG');
  const background = await Images.createBlankImageAsync(width, height, true, WHITE);
  const image = await background.renderIntoAsync(
    await Images.loadFromFileAsync(path),
    0,
    0,
    width,
    height,
  );
  return convertPathToUri(await image.saveToTemporaryFileAsync('png'));
}

export const nativeImageResizer: ImageResizer = {
  async compressImage(image, maxDimension) {
    const needsBackground = Platform.OS === 'android' && /png|webp|gif/.test(image.mimeType);
    const sourceUri = needsBackground ? await drawOnWhite(image.uri, maxDimension) : image.uri;
    const { uri, size } = await resizeImage(sourceUri, maxDimension, 'JPEG');
    return { uri, name: image.name, mimeType: 'image/jpeg', sizeBytes: size };
  },
};
