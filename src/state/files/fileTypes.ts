const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** Stored files carry an extension, because iOS appends `.png` to an image URI that has none. */
export function getFileExtension(mimeType: string): string {
  return EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin';
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}
