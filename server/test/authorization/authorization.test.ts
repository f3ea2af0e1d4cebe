import { beforeAll, describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import {
  addTestMember,
  createTestCompany,
  removeTestMember,
  selectCompany,
} from '../factories/company.ts';
import { setUpTestServer } from '../testServer.ts';
import { AUTHORIZATION_ROWS } from './table.ts';

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({ operationId, method, path })),
);

const server = setUpTestServer();

it('has exactly one row for each operation in openapi.json', () => {
  const operationIds = OPERATIONS.map(operation => operation.operationId);
  expect(Object.keys(AUTHORIZATION_ROWS).sort()).toEqual(operationIds.sort());
});

describe.each(OPERATIONS.filter(({ operationId }) => AUTHORIZATION_ROWS[operationId]))(
  '$operationId',
  ({ operationId, method, path }) => {
    const { allowed, prepare = () => ({}) } = AUTHORIZATION_ROWS[operationId];

    async function prepareRequest(role) {
      const admin = await createTestCompany(server);
      const caller = await addTestMember(server, admin, role);
      const { params, query, body } = await prepare({ server, admin, caller });
      const url = `${path.replace(/\{(\w+)\}/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
      return { caller, sendAs: client => client.request(method.toUpperCase(), url, body) };
    }

    if (allowed === 'anyone') {
      it('succeeds for a signed-out caller', async () => {
        const { sendAs } = await prepareRequest('staff');
        expect((await sendAs(server.anonymous)).status).toBeLessThan(300);
      });
      return;
    }

    let adminRequest;
    beforeAll(async () => {
      adminRequest = await prepareRequest('admin');
    });

    it('returns 401 to a signed-out caller', async () => {
      expect((await adminRequest.sendAs(server.anonymous)).status).toBe(401);
    });

    for (const role of ['staff', 'finance', 'admin']) {
      const isAllowed = allowed === 'user' || allowed.includes(role);
      it(isAllowed ? `succeeds for ${role}` : `returns 403 to ${role}`, async () => {
        const { caller, sendAs } = await prepareRequest(role);
        expect((await sendAs(caller)).status).toBeOneOf(isAllowed ? [200, 201, 202, 204] : [403]);
      });
    }

    if (allowed === 'user') {
      it('succeeds for a removed member', async () => {
        const { caller, sendAs } = await prepareRequest('admin');
        await removeTestMember(server, caller);
        expect((await sendAs(caller)).status).toBeLessThan(300);
      });
      return;
    }

    it('returns 403 to a removed member', async () => {
      const { caller, sendAs } = await prepareRequest('admin');
      await removeTestMember(server, caller);
      expect((await sendAs(caller)).status).toBe(403);
    });

    it("returns 403 to another company's admin who names this company", async () => {
      const otherAdmin = await createTestCompany(server);
      const client = selectCompany(server, otherAdmin, adminRequest.caller.companyId);
      expect((await adminRequest.sendAs(client)).status).toBe(403);
    });

    if (/\{\w*(id|Id|Ref)\}/.test(path)) {
      it("returns 404 to another company's admin who holds valid ids", async () => {
        expect((await adminRequest.sendAs(await createTestCompany(server))).status).toBe(404);
      });
    }
  },
);
