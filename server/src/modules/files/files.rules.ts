export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PAGE_COUNT = 20;

export const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};
export const ACCEPTED_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);
