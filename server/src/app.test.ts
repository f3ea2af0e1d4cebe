import { expect, it } from 'vitest';
import { createTestCompany, TEST_PASSWORD } from '../test/factories/company.ts';
import { buildTaskInput } from '../test/factories/tasks.ts';
import { setUpTestServer } from '../test/testServer.ts';

const server = setUpTestServer();

it('forbids caching of responses', async () => {
  expect((await server.anonymous.get('/health')).headers.get('Cache-Control')).toBe('no-store');
});

it('logs the requestId of an error response', async () => {
  const { body } = await server.anonymous.get('/unknown');

  expect(server.logLines.join()).toContain(body.requestId);
});

it('logs no token, password or search text', async () => {
  const admin = await createTestCompany(server);
  await admin.get('/stock/items?search=confidential');

  for (const secret of [admin.accessToken, admin.refreshToken, TEST_PASSWORD, 'confidential']) {
    expect(server.logLines.join()).not.toContain(secret);
  }
});

it('returns 400 for malformed JSON', async () => {
  const response = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email":',
  });

  expect(response.status).toBe(400);
});

it('returns 400 for a cursor that the server did not issue', async () => {
  const admin = await createTestCompany(server);

  expect((await admin.get('/tasks?cursor=abc')).status).toBe(400);
});

it('returns 404 for a path id that is not a uuid', async () => {
  const admin = await createTestCompany(server);

  expect((await admin.get('/tasks/42')).status).toBe(404);
});

it('returns 413 for a JSON body over 1 MiB', async () => {
  const admin = await createTestCompany(server);

  const response = await admin.post('/tasks', buildTaskInput({ description: 'x'.repeat(2 ** 20) }));

  expect(response.status).toBe(413);
});

it('returns 413 for a chunked JSON body over 1 MiB', async () => {
  const response = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: new Blob([JSON.stringify({ email: 'x'.repeat(2 ** 20) })]).stream(),
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

it.each(['a\u0000b', 'a\ud800b'])('returns 422 at the field for the text %j', async title => {
  const admin = await createTestCompany(server);

  const response = await admin.post('/tasks', buildTaskInput({ title }));

  expect(response).toMatchObject({
    status: 422,
    body: { fieldErrors: { title: expect.any(String) } },
  });
});
