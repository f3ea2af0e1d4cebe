import { beforeAll, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.ts';
import { setUpTestServer } from '../testServer.ts';
import { buildUrl, createFixture, prepareRequest } from './fixture.ts';
import { buildInvalidChanges, fuzzOperation } from './fuzzOperation.ts';
import { OPERATIONS } from './operations.ts';

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', '{"id":'],
  ['application/json', 'null'],
  ['application/json', '"text"'],
  ['application/json', '{"__proto__":{"id":1}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json; charset=utf-16', Buffer.from('\ufeff{}', 'utf16le')],
  ['text/plain', '{}'],
  ['multipart/form-data', '--'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"\r\n\r\n'],
];

const server = setUpTestServer();
let fixture;

beforeAll(async () => {
  fixture = await createFixture(server);
});

it.each(OPERATIONS)('$operationId returns no 5xx for an invalid value', async operation => {
  const { failures } = await fuzzOperation(fixture, operation, buildInvalidChanges);

  expect(failures).toEqual([]);
});

it.each(OPERATIONS.filter(operation => operation.contentType))(
  '$operationId returns no 5xx for a malformed body',
  async operation => {
    const admin = await createTestCompany(server);
    const url = server.url + buildUrl(operation, await prepareRequest(server, admin, operation));

    for (const [contentType, body] of MALFORMED_BODIES) {
      const headers = { Authorization: `Bearer ${admin.accessToken}`, 'Content-Type': contentType };
      const response = await fetch(url, { method: operation.method, headers, body });
      await response.arrayBuffer();
      expect(response.status, `${contentType}: ${body.slice(0, 40)}`).toBeLessThan(500);
    }
  },
);
