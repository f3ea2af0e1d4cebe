import { expect, it } from 'vitest';
import { createTestCompany } from '../../test/factories/company.ts';
import { buildItemInput, createTestItem } from '../../test/factories/stock.ts';
import { buildTaskInput } from '../../test/factories/tasks.ts';
import { setUpTestServer } from '../../test/testServer.ts';

const server = setUpTestServer();

it('creates one record from simultaneous identical requests', async () => {
  const admin = await createTestCompany(server);
  const input = buildTaskInput();

  const responses = await Promise.all([1, 2, 3].map(() => admin.post('/tasks', input)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
});

it('returns 409 for the same id with other values', async () => {
  const admin = await createTestCompany(server);
  const input = buildTaskInput();
  await admin.post('/tasks', input);

  const response = await admin.post('/tasks', { ...input, title: 'Other' });

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
});

it('returns 409 for the same request from another company', async () => {
  const input = buildTaskInput();
  await (await createTestCompany(server)).post('/tasks', input);

  const response = await (await createTestCompany(server)).post('/tasks', input);

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
});

it('frees the id of a rejected request', async () => {
  const admin = await createTestCompany(server);
  const input = buildItemInput({ sku: (await createTestItem(admin)).sku });
  await admin.post('/stock/items', input);

  expect((await admin.post('/stock/items', { ...input, sku: 'OTHER' })).status).toBe(201);
});
