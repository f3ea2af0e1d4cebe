import type { LocalFile } from '../../../src/services/files';
import { convertToLocalFile } from './fileStorage';

const JPEG_QUALITY = 0.8;

export function drawImage(
  image: CanvasImageSource,
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return context;
}

export async function encodeJpeg(
  { canvas }: OffscreenCanvasRenderingContext2D,
  name: string,
): Promise<LocalFile> {
  return convertToLocalFile(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    name,
  );
}
