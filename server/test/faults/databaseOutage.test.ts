import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildDatabaseUrl, runQuery } from '../../scripts/databases.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { getCompanyRooms } from '../../src/realtime/realtime.ts';
import { addTestMember, createTestCompany, removeTestMember } from '../factories/company.ts';
import { connectSocket, openSocket } from '../sockets.ts';
import { setUpTestServer } from '../testServer.ts';
import { startRelayedServer, WAIT_OPTIONS } from './relayedServer.ts';

const server = setUpTestServer();

async function getHealthStatus(targetServer) {
  return (await targetServer.anonymous.get('/health')).status;
}

/** Connects `socket` as often as needed, until it receives an event from the first server. */
async function waitForEvent(socket, { companyId }) {
  const listener = vi.fn();
  socket.once('refetch', listener);
  await vi.waitFor(() => {
    if (socket.io.engine.readyState === 'closed' || !socket.active) {
      socket.connect();
    }
    server.context.realtime.emit(getCompanyRooms(companyId), {
      name: 'refetch',
      payload: { tag: 'Stock' },
    });
    expect(listener).toHaveBeenCalled();
  }, WAIT_OPTIONS);
}

it('returns 503 while the database is down, and recovers', async () => {
  const { relay, relayedServer } = await startRelayedServer(server);

  relay.refuseConnections();
  expect(await relayedServer.anonymous.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });

  relay.acceptConnections();
  expect(await getHealthStatus(relayedServer)).toBe(200);
});

it('returns 503 while the database accepts no connections', async () => {
  const name = new URL(server.context.config.DATABASE_URL).pathname.slice(1);
  const allowConnections = isAllowed =>
    runQuery(buildDatabaseUrl('postgres'), `alter database ${name} allow_connections ${isAllowed}`);
  await allowConnections(false);
  onTestFinished(() => allowConnections(true));

  const { relayedServer } = await startRelayedServer(server);

  expect(await getHealthStatus(relayedServer)).toBe(503);
});

it('returns 503 when an open connection hangs, and replaces it', async () => {
  const { relay, relayedServer } = await startRelayedServer(server, {
    DATABASE_TIMEOUT_SECONDS: 1,
  });
  await expect.poll(() => getHealthStatus(relayedServer), WAIT_OPTIONS).toBe(200);

  relay.stallConnections();
  expect(await getHealthStatus(relayedServer)).toBe(503);

  relay.acceptConnections();
  await expect.poll(() => getHealthStatus(relayedServer), WAIT_OPTIONS).toBe(200);
});

it('keeps no lost connection in the pool', async () => {
  const { relay, relayedServer } = await startRelayedServer(server);
  const admin = await createTestCompany(server);
  await waitForEvent(openSocket(relayedServer, admin), admin);

  relay.refuseConnections();

  await expect.poll(() => relayedServer.pool.totalCount, WAIT_OPTIONS).toBe(0);
});

it('closes its sockets in an outage, and delivers events again afterwards', async () => {
  const { relay, relayedServer } = await startRelayedServer(server);
  const admin = await createTestCompany(server);
  const socket = openSocket(relayedServer, admin);
  await waitForEvent(socket, admin);

  relay.destroyConnections();
  const [reason] = await once(socket, 'disconnect');

  expect(reason).toBe('transport close');
  await waitForEvent(socket, admin);
});

it("closes a removed member's socket within a minute if the disconnect was lost", async () => {
  const staff = await addTestMember(server, await createTestCompany(server), 'staff');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { socket, getEvents } = await connectSocket(server, staff);
  await getEvents();
  await removeTestMember(server, staff);

  vi.advanceTimersByTime(MINUTE_MS);
  const [reason] = await once(socket, 'disconnect');

  expect(reason).toBe('io server disconnect');
});
