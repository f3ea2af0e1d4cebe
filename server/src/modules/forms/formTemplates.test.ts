import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  buildField,
  buildTemplateInput,
  createDraftTemplate,
  createPublishedTemplate,
} from '../../../test/factories/forms.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const NEW_FIELDS = [buildField({ key: 'odometer', type: 'number' })];

async function setUpTemplate(createTemplate, values = {}) {
  const admin = await createTestCompany(server);
  const template = await createTemplate(admin, values);
  return { admin, template, path: `/forms/templates/${template.id}` };
}

function buildFields(count) {
  return Array.from({ length: count }, (_, index) => buildField({ key: `field${index}` }));
}

function buildChoice(optionCount) {
  return buildField({ type: 'choice', options: buildFields(optionCount).map(({ key }) => key) });
}

describe('fields', () => {
  it.each([
    ['50 fields', 201, buildFields(50)],
    ['51 fields', 422, buildFields(51)],
    ['30 options', 201, [buildChoice(30)]],
    ['31 options', 422, [buildChoice(31)]],
    ['a choice without options', 422, [buildChoice(0)]],
    ['a repeated option', 422, [buildField({ type: 'choice', options: ['Van', 'Van '] })]],
    ['a repeated key', 422, [buildField(), buildField()]],
    ['U+0000 in a label', 422, [buildField({ label: 'a\0b' })]],
  ])('%s returns %i', async (_, expectedStatus, fields) => {
    const admin = await createTestCompany(server);

    const response = await admin.post('/forms/templates', buildTemplateInput({ fields }));

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects publishing a draft without fields', async () => {
    const { admin, path } = await setUpTemplate(createDraftTemplate, { fields: [] });

    expect((await admin.post(`${path}/publish`)).body.code).toBe('template_has_no_fields');
  });
});

describe('editing a published template', () => {
  it('collects every edit in one draft at the next version', async () => {
    const { admin, template, path } = await setUpTemplate(createPublishedTemplate);
    await admin.patch(path, { name: 'Van check' });

    const { body } = await admin.patch(path, { fields: NEW_FIELDS });

    expect(body).toMatchObject({
      version: 2,
      status: 'draft',
      name: 'Van check',
      fields: NEW_FIELDS,
      published: { version: 1, fields: template.fields },
    });
  });

  it('leaves other members on the published version', async () => {
    const { admin, template, path } = await setUpTemplate(createPublishedTemplate);
    const staff = await addTestMember(server, admin, 'staff');

    await admin.patch(path, { name: 'Van check', fields: NEW_FIELDS });

    expect((await staff.get(path)).body).toEqual({ ...template, revision: template.revision + 1 });
  });

  it('creates no draft for a change of everyoneSeesSubmissions', async () => {
    const { admin, path } = await setUpTemplate(createPublishedTemplate);

    await admin.patch(path, { everyoneSeesSubmissions: true });

    expect((await admin.get(path)).body).toMatchObject({
      status: 'published',
      everyoneSeesSubmissions: true,
    });
  });

  it('returns 409 when expectedRevision is stale', async () => {
    const { admin, template, path } = await setUpTemplate(createPublishedTemplate);
    await admin.patch(path, { name: 'Van check' });

    const response = await admin.patch(path, {
      name: 'Car check',
      expectedRevision: template.revision,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'template_version_conflict' } });
  });

  it('creates no further version when a published edit is repeated', async () => {
    const { admin, template, path } = await setUpTemplate(createPublishedTemplate);
    const edit = { fields: NEW_FIELDS, expectedRevision: template.revision };
    await admin.patch(path, edit);
    await admin.post(`${path}/publish`);

    expect((await admin.patch(path, edit)).body).toMatchObject({ version: 2, status: 'published' });
  });

  it('keeps both of two simultaneous edits', async () => {
    const { admin, path } = await setUpTemplate(createPublishedTemplate);

    await Promise.all([
      admin.patch(path, { name: 'Van check' }),
      admin.patch(path, { fields: NEW_FIELDS }),
    ]);

    expect((await admin.get(path)).body).toMatchObject({ name: 'Van check', fields: NEW_FIELDS });
  });
});

it('publishes once for two simultaneous requests', async () => {
  const { admin, path } = await setUpTemplate(createDraftTemplate);

  const responses = await Promise.all([
    admin.post(`${path}/publish`),
    admin.post(`${path}/publish`),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

describe('discarding a draft', () => {
  it('returns to the published version', async () => {
    const { admin, template, path } = await setUpTemplate(createPublishedTemplate);
    await admin.patch(path, { fields: NEW_FIELDS });

    await admin.delete(`${path}/draft`);

    expect((await admin.get(path)).body).toMatchObject({ version: 1, fields: template.fields });
  });

  it('deletes a template that was never published', async () => {
    const { admin, path } = await setUpTemplate(createDraftTemplate);

    await admin.delete(`${path}/draft`);

    expect((await admin.get('/forms/templates')).body.items).toEqual([]);
  });
});

describe('retiring', () => {
  it('withdraws the published version', async () => {
    const { admin, path } = await setUpTemplate(createPublishedTemplate);

    await admin.post(`${path}/retire`);

    expect((await admin.get(path)).body).toMatchObject({ status: 'retired', published: null });
  });

  it('is undone by publishing again', async () => {
    const { admin, path } = await setUpTemplate(createPublishedTemplate);
    await admin.post(`${path}/retire`);

    const { body } = await admin.post(`${path}/publish`);

    expect(body).toMatchObject({ status: 'published', version: 1 });
  });

  it('returns 409 for a template that was never published', async () => {
    const { admin, path } = await setUpTemplate(createDraftTemplate);

    expect((await admin.post(`${path}/retire`)).body.code).toBe('template_not_published');
  });
});

describe('drafts and other roles', () => {
  it('hides a template that was never published', async () => {
    const { admin, path } = await setUpTemplate(createDraftTemplate);
    const staff = await addTestMember(server, admin, 'staff');

    expect((await staff.get('/forms/templates')).body.items).toEqual([]);
    expect((await staff.get(path)).status).toBe(404);
  });

  it("does not match a search against a draft's name", async () => {
    const { admin, path } = await setUpTemplate(createPublishedTemplate);
    const staff = await addTestMember(server, admin, 'staff');
    await admin.patch(path, { name: 'Café audit' });

    expect((await admin.get('/forms/templates?search=cafe')).body.items).toHaveLength(1);
    expect((await staff.get('/forms/templates?search=cafe')).body.items).toEqual([]);
  });

  it('emits to staff only once the template is published', async () => {
    const admin = await createTestCompany(server);
    const { getEvents } = await connectSocket(server, await addTestMember(server, admin, 'staff'));

    await createPublishedTemplate(admin);

    expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Forms' } }]);
  });
});

it('pages templates by name', async () => {
  const admin = await createTestCompany(server);
  await Promise.all(['b', 'C', 'A'].map(name => createDraftTemplate(admin, { name })));

  const templates = await fetchAllPages(admin, '/forms/templates?limit=2');

  expect(templates.map(({ name }) => name)).toEqual(['A', 'b', 'C']);
});
