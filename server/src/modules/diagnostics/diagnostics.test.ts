import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { buildCrashReport } from '../../../test/factories/account.ts';
import { createTestCompany } from '../../../test/factories/company.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../clock.ts';
import { removeOldCrashReportsJob } from './diagnostics.jobs.ts';

const server = setUpTestServer({ CLIENT_ADDRESS_LIMIT_FACTOR: '1' });

beforeEach(async () => {
  await server.context.db.deleteFrom('crashReports').execute();
  await server.context.db.deleteFrom('rateLimits').execute();
});

const sendReport = (values?) => server.anonymous.post('/diagnostics', buildCrashReport(values));
const listReports = () => server.context.db.selectFrom('crashReports').selectAll().execute();

it('stores nothing about a signed-in sender', async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  const admin = await createTestCompany(server);

  await admin.post('/diagnostics', buildCrashReport());

  expect(await listReports()).toEqual([
    { ...buildCrashReport(), id: expect.any(String), receivedOn: '2027-03-01' },
  ]);
});

it.each([
  ['a message', { message: 'typed text' }],
  ['text as the error name', { errorName: 'ada@example.com' }],
  ['text as a frame', { frames: ['typed text'] }],
  ['31 frames', { frames: Array(31).fill('saveItem@1:1') }],
])('rejects a report with %s', async (_, values) => {
  expect((await sendReport(values)).status).toBe(422);
});

it('stores 30 reports an hour from one address', async () => {
  await Promise.all(range(31).map(() => sendReport()));

  expect(await listReports()).toHaveLength(30);
});

it('removes reports after 30 days', async () => {
  await sendReport({ errorName: 'OldError' });
  server.clock.advance(31 * DAY_MS);
  await sendReport({ errorName: 'NewError' });

  await removeOldCrashReportsJob.run(server.context);

  expect(await listReports()).toMatchObject([{ errorName: 'NewError' }]);
});
