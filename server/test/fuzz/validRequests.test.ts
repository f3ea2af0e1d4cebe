import { sortBy } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { setUpTestServer } from '../testServer.ts';
import { createFixture } from './fixture.ts';
import { buildValidChanges, fuzzOperation } from './fuzzOperation.ts';
import { OPERATIONS } from './operations.ts';

const server = setUpTestServer();
let fixture;

beforeAll(async () => {
  fixture = await createFixture(server);
});

// Reads come last, so that lists and exports meet the values that the writes have stored.
it.each(sortBy(OPERATIONS, [({ method }) => method === 'GET']))(
  '$operationId returns no 5xx for values that its schema allows',
  async operation => {
    const { statuses, failures } = await fuzzOperation(fixture, operation, buildValidChanges);

    expect(failures).toEqual([]);
    expect(Math.min(...statuses)).toBeLessThan(300);
  },
);
