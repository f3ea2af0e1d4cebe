// The contract suite runs each test against the fake `Api` and against the server.
import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from '@playwright/test';
import { createFakeApi } from '../../dev/fakeApi/fakeApi';
import { createFakeBackend } from '../../dev/fakeApi/fakeBackend';
import {
  createMemoryFileStorage,
  createMemoryTokenStorage,
} from '../../dev/fakeServices/memoryStorage';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createHttpApi } from '../../src/services/http/httpApi';
import { generateEmail, getEnvironment } from '../support/backend';

function createMemoryFileTransfer(files) {
  const describeResponse = (response, text) => ({
    status: response.status,
    requestId: response.headers.get('X-Request-Id'),
    text,
  });
  return {
    async upload({ url, headers, file }) {
      const body = new FormData();
      body.set(
        'file',
        new Blob([await files.readBytes(file.uri)], { type: file.mimeType }),
        file.name,
      );
      const response = await fetch(url, { method: 'POST', headers, body });
      return describeResponse(response, await response.text());
    },
    async download({ url, headers, path }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        return describeResponse(response, await response.text());
      }
      await files.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      return describeResponse(response, '');
    },
  };
}

/** Adds shorthands to `api`. Each resolves with the response body, or with the failure. */
function createClient(api) {
  const send = request =>
    api.request(request).catch(error => error.failure ?? Promise.reject(error));
  return {
    api,
    get: (url, params?) => send({ url, params }),
    post: (url, body?) => send({ method: 'POST', url, body }),
    create: (url, body) => send({ method: 'POST', url, body: { id: randomUUID(), ...body } }),
    patch: (url, body) => send({ method: 'PATCH', url, body }),
    delete: (url, body?) => send({ method: 'DELETE', url, body }),
  };
}

export const test = baseTest.extend({
  implementation: ['server', { option: true }],

  // Playwright reads a fixture's dependencies from the destructuring pattern.
  files: ({}, provide) => provide(createMemoryFileStorage()),

  /** `connect(authResult, companyId)` returns a client; without arguments, a signed-out one. */
  connect: async ({ implementation, files }, provide) => {
    const backend = createFakeBackend();
    await provide(async (authResult?, companyId = null) => {
      const options = {
        userId: authResult?.user.id ?? null,
        companyId,
        onSessionExpired: () => {},
      };
      if (implementation === 'fake') {
        return createClient(createFakeApi(backend, files, options));
      }
      const tokenStorage = createMemoryTokenStorage();
      await tokenStorage.save({ ...authResult, userId: options.userId });
      return createClient(
        createHttpApi(
          {
            baseUrl: getEnvironment().apiUrl,
            tokenStorage,
            fileTransfer: createMemoryFileTransfer(files),
          },
          options,
        ),
      );
    });
  },

  /** The admin of a new company. */
  admin: async ({ connect }, provide) => {
    const companyId = randomUUID();
    const authResult = await (
      await connect()
    ).post('/auth/signup', { email: generateEmail(), password: TEST_PASSWORD, displayName: 'Ada' });
    const client = await connect(authResult, companyId);
    await client.post('/companies', {
      id: companyId,
      name: 'Test Ltd',
      currency: 'EUR',
      leaveYearStartMonth: 1,
      timeZone: 'UTC',
    });
    await provide({ ...client, companyId, userId: authResult.user.id });
  },
});

export { expect };
