import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { requireSuccess } from '../../scripts/apiClient.ts';

/** Returns `sizeBytes` bytes that start with the PDF signature. */
export function buildPdfBytes(sizeBytes = 1024) {
  return Buffer.alloc(sizeBytes, '%PDF-1.7\n');
}

export function buildJpegBytes({ width = 60, height = 80, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function buildUploadBody(bytes, { name = 'upload', type = '' } = {}) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type }), name);
  return body;
}

/** Uploads `bytes`, by default a small PDF, and returns `{ fileRef, mimeType, sizeBytes }`. */
export function uploadTestFile(member, bytes = buildPdfBytes()) {
  return requireSuccess(member.post('/archive/uploads', buildUploadBody(bytes)));
}

export async function uploadTestPhoto(member, options = {}) {
  return uploadTestFile(member, await buildJpegBytes(options));
}

/** Returns the fileRefs that have bytes on disk in the company of `member`. */
export async function listStoredFiles(server, member) {
  const directory = server.context.fileStorage.getPath(member.companyId);
  return existsSync(directory) ? readdir(directory) : [];
}
