import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { createTestInvite } from '../../../test/factories/invites.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer({ APP_STORE_URL: 'https://store.example/firmhand' });
const CODE = '7K3QD-M9XWA';

async function fetchPage(path) {
  return (await server.anonymous.get(path)).body.toString();
}

it('shows the code of an invitation', async () => {
  expect(await fetchPage(`/links/invite/${CODE}`)).toContain(`<code>${CODE}</code>`);
});

it('links an invitation to the app', async () => {
  expect(await fetchPage(`/links/invite/${CODE}`)).toContain(
    `href="firmhand://links/invite/${CODE}"`,
  );
});

it('links only to the configured stores', async () => {
  const page = await fetchPage(`/links/invite/${CODE}`);

  expect(page).toContain('href="https://store.example/firmhand"');
  expect(page).not.toContain('Google Play');
});

it('shows the same page for a valid and an unknown code', async () => {
  const { code } = await createTestInvite(await createTestCompany(server));

  const page = await fetchPage(`/links/invite/${code}`);

  expect(page.replaceAll(code, CODE)).toBe(await fetchPage(`/links/invite/${CODE}`));
});

it('keeps the code out of the Referer header', async () => {
  const { headers } = await server.anonymous.get(`/links/invite/${CODE}`);

  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
});

it('links a document to the app', async () => {
  const id = randomUUID();

  expect(await fetchPage(`/links/document/${id}`)).toContain(
    `href="firmhand://links/document/${id}"`,
  );
});

it.each(['invite', 'document'])('returns 404 for markup in the value of a %s link', async type => {
  const response = await server.anonymous.get(
    `/links/${type}/${CODE}${encodeURIComponent('"><b>')}`,
  );

  expect(response.status).toBe(404);
});
