import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDocument } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  buildJpegBytes,
  buildPdfBytes,
  listStoredFiles,
  uploadTestFile,
  uploadTestPhoto,
} from '../../../test/factories/files.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const DAMAGED_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
let admin;

beforeEach(async () => {
  admin = await createTestCompany(server);
});

async function createDownloadPath(bytes, values = {}) {
  const { fileRef } = await createTestDocument(admin, { bytes, ...values });
  return `/archive/files/${fileRef}`;
}

function combineFiles(...files) {
  return admin.post('/archive/uploads/combine', { fileRefs: files.map(file => file.fileRef) });
}

describe('downloads', () => {
  it('returns the uploaded bytes unchanged', async () => {
    const bytes = Buffer.concat([buildPdfBytes(), randomBytes(3_000_000), Buffer.from('\r\n--')]);
    const { body, headers } = await admin.get(await createDownloadPath(bytes));
    expect(body.equals(bytes)).toBe(true);
    expect(headers.get('Content-Length')).toBe(String(bytes.length));
  });

  it('keeps a browser from running the file', async () => {
    const { headers } = await admin.get(await createDownloadPath(buildPdfBytes()));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('keeps a name with quotes and non-ASCII letters intact', async () => {
    const { headers } = await admin.get(
      await createDownloadPath(buildPdfBytes(), { fileName: `Şubat "5%" (it's) 📄.pdf` }),
    );
    expect(headers.get('Content-Disposition')).toBe(
      `attachment; filename="_ubat _5__ (it's) _.pdf"; filename*=UTF-8''%C5%9Eubat%20%225%25%22%20%28it%27s%29%20%F0%9F%93%84.pdf`,
    );
  });

  it('returns 404 for an upload that no record has claimed', async () => {
    const { fileRef } = await uploadTestFile(await addTestMember(server, admin, 'staff'));
    expect((await admin.get(`/archive/files/${fileRef}`)).status).toBe(404);
  });
});

describe('thumbnails', () => {
  it('scales a rotated photo down and turns it upright', async () => {
    const path = await createDownloadPath(
      await buildJpegBytes({ width: 1600, height: 800, orientation: 6 }),
    );
    const { body } = await admin.get(`${path}/thumbnail`);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 480 });
  });

  it.each([
    ['a PDF', buildPdfBytes()],
    ['a damaged image', DAMAGED_JPEG],
  ])('returns 415 for %s', async (_, bytes) => {
    expect((await admin.get(`${await createDownloadPath(bytes)}/thumbnail`)).status).toBe(415);
  });
});

describe('combining pages', () => {
  it('makes one upright page of each photo, in the given order', async () => {
    const rotatedPhoto = await uploadTestPhoto(admin, { width: 200, height: 100, orientation: 6 });
    const widePhoto = await uploadTestPhoto(admin, { width: 200, height: 100 });
    const { fileRef } = (await combineFiles(widePhoto, rotatedPhoto)).body;
    await createTestDocument(admin, { fileRef });

    const pdf = await getDocumentProxy(
      new Uint8Array((await admin.get(`/archive/files/${fileRef}`)).body),
    );
    expect(pdf.numPages).toBe(2);
    expect((await pdf.getPage(1)).view).toEqual([0, 0, 842, 421]);
    expect((await pdf.getPage(2)).view).toEqual([0, 0, 421, 842]);
  });

  it('removes the pages once the PDF exists', async () => {
    const { body } = await combineFiles(await uploadTestPhoto(admin), await uploadTestPhoto(admin));
    await server.runJobs();
    expect(await listStoredFiles(server, admin)).toEqual([body.fileRef]);
  });

  it("rejects a colleague's upload", async () => {
    const photo = await uploadTestPhoto(await addTestMember(server, admin, 'staff'));
    expect((await combineFiles(photo)).body.code).toBe('file_not_found');
  });

  it('rejects a photo that a record has claimed', async () => {
    const photo = await uploadTestPhoto(admin);
    await createTestDocument(admin, { fileRef: photo.fileRef });
    expect((await combineFiles(photo)).body.code).toBe('file_not_found');
  });

  it.each([
    ['a PDF', buildPdfBytes()],
    ['a damaged image', DAMAGED_JPEG],
  ])('returns 415 when a page is %s', async (_, bytes) => {
    expect((await combineFiles(await uploadTestFile(admin, bytes))).status).toBe(415);
  });

  it('returns 413 when the pages together exceed 25 MB', async () => {
    const page = await uploadTestFile(
      admin,
      Buffer.concat([await buildJpegBytes(), Buffer.alloc(14_000_000)]),
    );
    expect((await combineFiles(page, page)).status).toBe(413);
  });
});
