import { buffer } from 'node:stream/consumers';
import { deflateSync } from 'node:zlib';
import PdfDocument from 'pdfkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { drawLetterPdf } from '../../../scripts/sampleFiles.ts';
import { createTestDocument, listTitles } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { buildPdfBytes, uploadTestFile } from '../../../test/factories/files.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { getFileKey } from '../files/files.service.ts';
import { extractPdfText } from './pdfText.ts';

const server = setUpTestServer();

const LEASE = {
  issuer: 'Quayside Estates',
  heading: 'Contract QE-2291',
  paragraphs: ['The tenant is Café Müller.'],
  rows: [['Deposit', '1,250.00']],
};

async function storePdf(bytes) {
  const admin = await createTestCompany(server);
  const { fileRef } = await uploadTestFile(admin, bytes);
  return server.context.fileStorage.getPath(getFileKey(admin.companyId, fileRef));
}

/** Returns a small PDF whose one page expands to a gibibyte of spaces. */
function buildExpandingPdf() {
  const runOf128Spaces = Buffer.from([129, 32]);
  const pdf = new PdfDocument({ compress: false });
  const content = pdf.ref({ Filter: ['FlateDecode', 'RunLengthDecode'] });
  content.end(deflateSync(Buffer.alloc(16 * 1024 * 1024, runOf128Spaces)));
  pdf.page.dictionary.data.Contents = content;
  pdf.end();
  return buffer(pdf);
}

describe('search in a restricted PDF titled Lease', () => {
  let admin;

  beforeAll(async () => {
    admin = await createTestCompany(server);
    await createTestDocument(admin, {
      title: 'Lease',
      bytes: await drawLetterPdf(LEASE),
      restricted: true,
    });
    await createTestDocument(admin, { title: 'Permit' });
    await server.runJobs();
  });

  it.each(['tenant', 'quay', 'CAFE muller', 'qe-2291', '1,250.00', 'lease deposit'])(
    'finds it by "%s"',
    async search => {
      expect(await listTitles(admin, { search })).toEqual(['Lease']);
    },
  );

  it.each(['landlord', 'tenant landlord', 'permit tenant', '%', 'tenant | landlord'])(
    'finds nothing by "%s"',
    async search => {
      expect(await listTitles(admin, { search })).toEqual([]);
    },
  );

  it('finds nothing for staff', async () => {
    const staff = await addTestMember(server, admin, 'staff');

    expect(await listTitles(staff, { search: 'tenant' })).toEqual([]);
  });

  it('finds nothing for another company', async () => {
    expect(await listTitles(await createTestCompany(server), { search: 'tenant' })).toEqual([]);
  });
});

it('keeps a PDF that cannot be read, and finds it by its title', async () => {
  const admin = await createTestCompany(server);
  const { id } = await createTestDocument(admin, { title: 'Damaged', bytes: buildPdfBytes() });

  await server.runJobs();

  expect(server.logLines.find(line => line.includes('PDF text extraction failed'))).toContain(id);
  expect(await listTitles(admin, { search: 'damaged' })).toEqual(['Damaged']);
});

it('ends an extraction that exceeds its timeout', async () => {
  const pdfPath = await storePdf(await drawLetterPdf(LEASE));

  await expect(extractPdfText(pdfPath, 1)).rejects.toMatchObject({ killed: true });
});

it('ends an extraction that exceeds its memory limit', async () => {
  const pdfPath = await storePdf(await buildExpandingPdf());

  await expect(extractPdfText(pdfPath, 50_000)).rejects.toMatchObject({
    killed: false,
    signal: 'SIGKILL',
  });
});

it('extracts at most 100,000 characters', async () => {
  const pdfPath = await storePdf(
    await drawLetterPdf({ ...LEASE, paragraphs: ['clause '.repeat(16_000)] }),
  );

  expect(await extractPdfText(pdfPath, 50_000)).toHaveLength(100_000);
});
