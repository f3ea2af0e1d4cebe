import { expect, test } from './fixtures';

const FIELDS = [{ key: 'odometer', label: 'Odometer', type: 'number', required: true }];

async function publishTemplate(admin) {
  const { id } = await admin.create('/forms/templates', { name: 'Van check', fields: FIELDS });
  await admin.post(`/forms/templates/${id}/publish`);
  return `/forms/templates/${id}`;
}

test('turns an edit of a published template into the next draft', async ({ admin }) => {
  const path = await publishTemplate(admin);

  const template = await admin.patch(path, { name: 'Car check' });

  expect(template).toMatchObject({
    status: 'draft',
    version: 2,
    revision: 3,
    published: { version: 1, name: 'Van check' },
  });
});

test('deletes an unpublished template with its draft', async ({ admin }) => {
  const { id } = await admin.create('/forms/templates', { name: 'Van check', fields: [] });

  await admin.delete(`/forms/templates/${id}/draft`);

  expect(await admin.get('/forms/templates')).toEqual({ items: [], nextCursor: null });
});

test('names a missing required answer', async ({ admin }) => {
  const path = await publishTemplate(admin);

  const failure = await admin.create(`${path}/submissions`, { templateVersion: 1, values: {} });

  expect(failure).toMatchObject({ status: 422, fieldErrors: { 'values.odometer': 'is required' } });
});

test('returns a submission with the fields of its version', async ({ admin }) => {
  const path = await publishTemplate(admin);
  await admin.patch(path, { fields: [{ key: 'notes', label: 'Notes', type: 'text' }] });
  await admin.post(`${path}/publish`);

  const { id } = await admin.create(`${path}/submissions`, {
    templateVersion: 1,
    values: { odometer: 0 },
  });

  expect(await admin.get(`/forms/submissions/${id}`)).toMatchObject({
    fields: FIELDS,
    values: { odometer: 0 },
  });
});
