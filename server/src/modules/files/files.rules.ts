export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PAGE_COUNT = 20;
export const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'];
