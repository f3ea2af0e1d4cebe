import { fileTypeFromFile, type Detector } from 'file-type';
import { ApiError } from '../../http/apiError.ts';
import { ACCEPTED_MIME_TYPES } from './files.rules.ts';

/** Variants that users know as PNG and HEIC files. */
const MIME_TYPE_ALIASES: Record<string, string> = {
  'image/apng': 'image/png',
  'image/heif': 'image/heic',
};

/** PDF readers look for the signature in this many leading bytes. */
const PDF_HEADER_BYTES = 1024;

/** Web shops often send a PDF with blank lines before its signature. */
const PADDED_PDF_DETECTOR: Detector = {
  id: 'padded-pdf',
  async detect(tokenizer) {
    const header = Buffer.alloc(PDF_HEADER_BYTES);
    await tokenizer.peekBuffer(header, { mayBeLess: true });
    return /^\s+%PDF-/.test(header.toString())
      ? { ext: 'pdf', mime: 'application/pdf' }
      : undefined;
  },
};

/** Returns the type that the file's bytes show, or throws 415. */
export async function detectMimeType(path: string): Promise<string> {
  const fileType = await fileTypeFromFile(path, { customDetectors: [PADDED_PDF_DETECTOR] });
  const detectedType = fileType?.mime ?? 'unknown';
  const mimeType = MIME_TYPE_ALIASES[detectedType] ?? detectedType;
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) {
    throw new ApiError(
      'unsupported_file_type',
      `file type ${mimeType} is not one of ${ACCEPTED_MIME_TYPES.join(', ')}`,
    );
  }
  return mimeType;
}
