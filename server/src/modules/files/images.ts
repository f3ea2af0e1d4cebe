import { readFile } from 'node:fs/promises';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError.ts';

const THUMBNAIL_SIZE_PIXELS = 480;
const MAX_DECODED_PIXEL_COUNT = 64_000_000;
const A4_LONG_SIDE_POINTS = 842;

// Phones keep the thumbnails, so libvips' cache would only hold memory and deleted files open.
sharp.cache(false);

function createUndecodableError(): ApiError {
  return new ApiError(
    'unsupported_file_type',
    'file is not a JPEG or PNG image that can be decoded',
  );
}

/** Returns an upright JPEG of the image, with the same aspect ratio. */
export async function renderThumbnail(
  imagePath: string,
  sizePixels = THUMBNAIL_SIZE_PIXELS,
): Promise<Buffer> {
  try {
    return await sharp(imagePath, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_DECODED_PIXEL_COUNT,
    })
      .resize(sizePixels, sizePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw createUndecodableError();
  }
}

/** Embeds each JPEG unchanged, on a page with the same aspect ratio. */
export async function renderPagesAsPdf(jpegPaths: string[]): Promise<NodeJS.ReadableStream> {
  const pdf = new PdfDocument({ autoFirstPage: false });
  for (const jpegPath of jpegPaths) {
    const jpeg = await readFile(jpegPath);
    try {
      const pixels = (await sharp(jpeg).metadata()).autoOrient;
      const scale = A4_LONG_SIDE_POINTS / Math.max(pixels.width, pixels.height);
      const size: [number, number] = [pixels.width * scale, pixels.height * scale];
      pdf.addPage({ size, margin: 0 }).image(jpeg, 0, 0, { fit: size });
    } catch {
      throw createUndecodableError();
    }
  }
  pdf.end();
  return pdf;
}
