import { camelCase, difference, uniq } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { createTestDocument } from '../../../test/factories/archive.ts';
import { createTestCompany } from '../../../test/factories/company.ts';
import { fetchZipEntries, insertItems, parseCsv } from '../../../test/factories/exports.ts';
import { buildJpegBytes, uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  buildField,
  createPublishedTemplate,
  postSubmission,
} from '../../../test/factories/forms.ts';
import { createTestInvite } from '../../../test/factories/invites.ts';
import { createTestItem } from '../../../test/factories/stock.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { COMPANY_TABLES } from './companyTables.ts';

const server = setUpTestServer();

function joinContents(entries) {
  return Buffer.concat(Object.values(entries)).toString();
}

async function createPhotoSubmission() {
  const admin = await createTestCompany(server);
  const template = await createPublishedTemplate(admin, {
    fields: [buildField({ key: 'front_view', type: 'photo' })],
  });
  const { fileRef } = await uploadTestPhoto(admin);
  const { body } = await postSubmission(admin, template, { front_view: fileRef });
  return { admin, submissionId: body.id, fileRef };
}

it('exports every company table that is not derived or transient', async () => {
  const separatelyExportedTables = ['memberships', 'stockMovements', 'files'];
  const omittedTables = [
    'archiveDocumentTexts',
    'financeMonthlyTotals',
    'idempotencyKeys',
    'notifications',
  ];
  const { rows } = await server.pool.query(
    `select table_name from information_schema.columns where column_name = 'company_id'`,
  );

  const tableNames = difference(
    rows.map(row => camelCase(row.table_name)),
    [...separatelyExportedTables, ...omittedTables],
  );

  expect(Object.keys(COMPANY_TABLES).sort()).toEqual(tableNames.sort());
});

it('holds each record of a table that spans pages once', async () => {
  const admin = await createTestCompany(server);
  await insertItems(server, admin, 2001);

  const records = parseCsv((await fetchZipEntries(admin))['records/stock-items.csv'], {
    header: true,
  });

  expect([records.length, uniq(records.map(record => record.sku)).length]).toEqual([2001, 2001]);
});

it("holds a document's bytes under a name that stays inside the archive", async () => {
  const admin = await createTestCompany(server);
  const bytes = await buildJpegBytes();
  const { fileRef } = await createTestDocument(admin, {
    bytes,
    folder: '..',
    title: '../lease',
    fileName: 'run.exe',
  });

  const entries = await fetchZipEntries(admin);

  expect(Buffer.from(entries[`documents/_/__lease ${fileRef}.jpg`])).toEqual(bytes);
});

it("holds a submission's answers", async () => {
  const { admin, fileRef } = await createPhotoSubmission();

  const entries = await fetchZipEntries(admin);

  const [record] = parseCsv(entries['records/form-submissions.csv'], { header: true });
  expect(JSON.parse(record.values)).toEqual({ front_view: fileRef });
});

it("holds a submission's photo", async () => {
  const { admin, submissionId, fileRef } = await createPhotoSubmission();

  const entries = await fetchZipEntries(admin);

  expect(Object.keys(entries)).toContain(`form-photos/${submissionId}/${fileRef}.jpg`);
});

it('names a file that storage no longer has', async () => {
  const admin = await createTestCompany(server);
  const { fileRef } = await createTestDocument(admin);
  await server.context.fileStorage.remove(admin.companyId);

  const entries = await fetchZipEntries(admin);

  expect(Buffer.from(entries['missing-files.txt']).toString()).toContain(fileRef);
});

it('fails the download when a file cannot be read', async () => {
  const admin = await createTestCompany(server);
  await createTestDocument(admin);
  vi.spyOn(server.context.fileStorage, 'read').mockImplementationOnce(async function* () {
    yield Buffer.from('first chunk');
    throw new Error('read failed');
  });

  await expect(admin.get('/exports/company')).rejects.toThrow('terminated');
});

it('holds no password hash, token or invitation code', async () => {
  const admin = await createTestCompany(server);
  const invite = await createTestInvite(admin);

  const text = joinContents(await fetchZipEntries(admin));

  expect(text).toContain(invite.email);
  expect(text).not.toMatch(new RegExp(`argon2|hash|${invite.code}|${admin.refreshToken}`, 'i'));
});

it('holds nothing of another company', async () => {
  const otherAdmin = await createTestCompany(server);
  await createTestItem(otherAdmin, { name: 'Foreign item', quantity: '1' });
  await createTestDocument(otherAdmin, { title: 'Foreign document' });

  const entries = await fetchZipEntries(await createTestCompany(server));

  expect(`${Object.keys(entries)} ${joinContents(entries)}`).not.toMatch(
    new RegExp(`Foreign|${otherAdmin.email}`),
  );
});
