import { mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createAttachmentTarget, createTestDocument } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { createDraftTemplate, createPublishedTemplate } from '../../../test/factories/forms.ts';
import { createTestItem } from '../../../test/factories/stock.ts';
import { createTestTask } from '../../../test/factories/tasks.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const NO_NAMES = { items: [], tasks: [], accounts: [], templates: [], documents: [] };

async function searchNames(member, query) {
  const { body } = await member.get(`/search?${new URLSearchParams({ query })}`);
  return mapValues(body, records => records.map(record => record.name ?? record.title).sort());
}

async function createCedarCompany() {
  const admin = await createTestCompany(server);
  await createTestItem(admin, { name: 'Cedar plank' });
  await createTestItem(admin, { name: 'Oak plank' });
  await createTestTask(admin, { title: 'Call Cédar' });
  await createPublishedTemplate(admin, { name: 'Cedar check' });
  await createDraftTemplate(admin, { name: 'Cedar draft' });
  await createTestDocument(admin, { title: 'Cedar brochure' });
  await createTestDocument(admin, { title: 'Cedar contract', restricted: true });
  const attachTo = await createAttachmentTarget(admin, 'entry', 'Cedar Workshop');
  await createTestDocument(admin, { title: 'Cedar receipt', attachTo });
  return admin;
}

it('finds the records of every module regardless of letter case and accents', async () => {
  expect(await searchNames(await createCedarCompany(), 'CEDAR')).toEqual({
    items: ['Cedar plank'],
    tasks: ['Call Cédar'],
    accounts: ['Cedar Workshop'],
    templates: ['Cedar check', 'Cedar draft'],
    documents: ['Cedar brochure', 'Cedar contract', 'Cedar receipt'],
  });
});

it("shows staff no account, restricted document, entry's document or draft", async () => {
  const staff = await addTestMember(server, await createCedarCompany(), 'staff');

  expect(await searchNames(staff, 'cedar')).toMatchObject({
    accounts: [],
    templates: ['Cedar check'],
    documents: ['Cedar brochure'],
  });
});

it('finds nothing of another company', async () => {
  await createCedarCompany();

  expect(await searchNames(await createTestCompany(server), 'cedar')).toEqual(NO_NAMES);
});

it('treats a percent sign literally', async () => {
  const admin = await createTestCompany(server);
  await createTestTask(admin, { title: 'Give 5% off' });
  await createTestTask(admin, { title: 'Give 50 off' });

  expect(await searchNames(admin, '5%')).toEqual({ ...NO_NAMES, tasks: ['Give 5% off'] });
});

it.each([
  ['is blank', '%20'],
  ['holds U+0000', 'a%00'],
  ['exceeds 200 characters', 'x'.repeat(201)],
])('returns 422 when the query %s', async (_, query) => {
  const admin = await createTestCompany(server);

  expect((await admin.get(`/search?query=${query}`)).status).toBe(422);
});
