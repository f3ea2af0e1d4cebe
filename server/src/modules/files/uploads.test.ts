import { request } from 'node:http';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDocument } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  buildJpegBytes,
  buildPdfBytes,
  buildUploadBody,
  listStoredFiles,
  uploadTestFile,
} from '../../../test/factories/files.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HOUR_MS } from '../../clock.ts';
import { removeUnclaimedFilesJob } from './files.jobs.ts';

const server = setUpTestServer();
const POLL_OPTIONS = { timeout: 20_000 };
const PART_START =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7 and more';
let admin;

beforeEach(async () => {
  admin = await createTestCompany(server);
});

function postUpload(body) {
  return admin.post('/archive/uploads', body);
}

function buildHeaders() {
  return {
    Authorization: `Bearer ${admin.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=b',
  };
}

/** Starts an upload whose body stays open, and waits until its file exists. */
async function startOpenUpload() {
  const upload = request(`${server.url}/archive/uploads`, {
    method: 'POST',
    headers: buildHeaders(),
  });
  upload.on('error', () => {}).write(PART_START);
  await expect.poll(() => listStoredFiles(server, admin), POLL_OPTIONS).toHaveLength(1);
  return upload;
}

async function runCleanupAfter(hourCount) {
  server.clock.advance(hourCount * HOUR_MS);
  await removeUnclaimedFilesJob.run(server.context);
  await server.runJobs();
}

function buildHeifBytes(brand) {
  return Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`.padEnd(64, '\0'));
}

describe('file types', () => {
  it.each([
    ['PDF', 'application/pdf', buildPdfBytes],
    ['PDF after a blank line', 'application/pdf', () => `\r\n${buildPdfBytes().toString()}`],
    ['JPEG', 'image/jpeg', buildJpegBytes],
    [
      'PNG',
      'image/png',
      async () =>
        sharp(await buildJpegBytes())
          .png()
          .toBuffer(),
    ],
    ['HEIC', 'image/heic', () => buildHeifBytes('heic')],
    ['HEIC with the generic brand', 'image/heic', () => buildHeifBytes('mif1')],
  ])('detects %s from the bytes, whatever is declared', async (_, mimeType, buildBytes) => {
    const response = await postUpload(
      buildUploadBody(await buildBytes(), { name: 'a.txt', type: 'text/plain' }),
    );
    expect(response).toMatchObject({ status: 201, body: { mimeType } });
  });

  it.each([
    ['a web page', '<html><script>alert(1)</script>'],
    ['an empty file', ''],
    ['a truncated ZIP file', 'PK\x03\x04\x14\0'],
  ])('returns 415 for %s declared as a PDF, and keeps nothing', async (_, text) => {
    const response = await postUpload(
      buildUploadBody(text, { name: 'a.pdf', type: 'application/pdf' }),
    );
    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file_type' } });
    expect(await listStoredFiles(server, admin)).toEqual([]);
  });
});

describe('size', () => {
  it('accepts exactly 26,214,400 bytes', async () => {
    expect(await uploadTestFile(admin, buildPdfBytes(26_214_400))).toMatchObject({
      sizeBytes: 26_214_400,
    });
  });

  it.each([26_214_401, 40_000_000])(
    'returns 413 for %i bytes, and keeps nothing',
    async sizeBytes => {
      const response = await postUpload(buildUploadBody(buildPdfBytes(sizeBytes)));
      expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
      expect(await listStoredFiles(server, admin)).toEqual([]);
    },
  );

  it('aborts an oversized body that never ends', async () => {
    const upload = await startOpenUpload();
    upload.write(Buffer.alloc(60_000_000));
    await expect.poll(() => listStoredFiles(server, admin), POLL_OPTIONS).toEqual([]);
    upload.destroy();
  });
});

describe('malformed bodies', () => {
  it.each([
    ['JSON', { file: 'a' }],
    ['missing', undefined],
  ])('returns 400 when the body is %s', async (_, body) => {
    expect((await postUpload(body)).status).toBe(400);
  });

  it('names the part when it is missing', async () => {
    const body = new FormData();
    body.append('title', 'Lease');
    expect(await postUpload(body)).toMatchObject({
      status: 422,
      body: { fieldErrors: { file: expect.any(String) } },
    });
  });

  it('rejects two files instead of dropping one', async () => {
    const body = buildUploadBody(buildPdfBytes());
    body.append('file', new Blob([buildPdfBytes()]));
    expect((await postUpload(body)).status).toBe(400);
    expect(await listStoredFiles(server, admin)).toEqual([]);
  });

  it.each([
    ['inside the file', PART_START],
    ['inside a text part', '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\nvalue'],
    ['inside a header', '--b\r\nContent-Disp'],
    ['before any boundary', 'text'],
  ])('returns 400 when the body ends %s', async (_, body) => {
    const response = await fetch(`${server.url}/archive/uploads`, {
      method: 'POST',
      headers: buildHeaders(),
      body,
    });
    expect(response.status).toBe(400);
    expect(await listStoredFiles(server, admin)).toEqual([]);
  });
});

describe('claims', () => {
  it("rejects a claim of a colleague's upload", async () => {
    const { fileRef } = await uploadTestFile(await addTestMember(server, admin, 'staff'));
    await expect(createTestDocument(admin, { fileRef })).rejects.toThrow('file_not_found');
  });
});

describe('cleanup', () => {
  it('removes an upload that the client aborts', async () => {
    (await startOpenUpload()).destroy();
    await expect.poll(() => listStoredFiles(server, admin), POLL_OPTIONS).toEqual([]);
  });

  it('removes a half-written file, as a crash leaves it, after a day', async () => {
    const upload = await startOpenUpload();
    await runCleanupAfter(25);
    expect(await listStoredFiles(server, admin)).toEqual([]);
    upload.destroy();
  });

  it('removes only the unclaimed uploads after a day', async () => {
    await uploadTestFile(admin);
    const document = await createTestDocument(admin);
    await runCleanupAfter(25);
    expect(await listStoredFiles(server, admin)).toEqual([document.fileRef]);
  });

  it('keeps an unclaimed upload for a day', async () => {
    const { fileRef } = await uploadTestFile(admin);
    await runCleanupAfter(23);
    expect(await listStoredFiles(server, admin)).toEqual([fileRef]);
  });
});
