import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../scripts/apiClient.ts';
import { startServerProcess } from '../../scripts/serverProcess.ts';
import { createTestCompany } from '../factories/company.ts';
import { buildTaskInput } from '../factories/tasks.ts';
import { setUpTestServer } from '../testServer.ts';
import { SOURCE_SERVER_ARGUMENTS } from './cluster.ts';
import { startDatabaseRelay } from './databaseRelay.ts';
import { WAIT_OPTIONS } from './relayedServer.ts';

const server = setUpTestServer();

async function startProcess(databaseUrl = server.context.config.DATABASE_URL) {
  const logMessages = [];
  const serverProcess = await startServerProcess({
    databaseUrl,
    storageDirectory: server.context.config.STORAGE_DIRECTORY,
    nodeArguments: SOURCE_SERVER_ARGUMENTS,
    onLogLine: line => logMessages.push(JSON.parse(line).msg),
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, logMessages };
}

it('completes a request in flight on a keep-alive connection, then exits', async () => {
  const { url, stop, logMessages } = await startProcess();
  const { accessToken } = await createTestCompany(server);
  const pendingRequest = request(`${url}/tasks`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  const exit = stop('SIGTERM');
  await expect.poll(() => logMessages, WAIT_OPTIONS).toContain('draining requests');
  const [response] = await once(pendingRequest.end(JSON.stringify(buildTaskInput())), 'response');
  await exit;

  expect(response.statusCode).toBe(201);
  await expect.poll(() => logMessages).toContain('server stopped');
});

it('completes a request whose client has disconnected', async () => {
  const { url, stop, logMessages } = await startProcess();
  const admin = await createTestCompany(server);
  const lockHolder = await server.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table session_tokens');
  const headers = { Authorization: `Bearer ${admin.accessToken}` };
  const signOut = request(`${url}/auth/signout`, { method: 'POST', headers }).end();
  const countBlockedQueries = async () =>
    (
      await lockHolder.query(
        'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
      )
    ).rowCount;
  await expect.poll(countBlockedQueries, WAIT_OPTIONS).toBeGreaterThan(0);
  await once(signOut.destroy(), 'error');

  const exit = stop('SIGTERM');
  await expect.poll(() => logMessages, WAIT_OPTIONS).toContain('draining requests');
  await lockHolder.query('commit');
  await exit;

  expect((await admin.get('/me')).status).toBe(401);
});

it('does not wait for an idle connection or an unresponsive WebSocket client', async () => {
  const { url, stop, logMessages } = await startProcess();
  await createApiClient(url).get('/health');
  const handshake = request(`${url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Version': '13',
      'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
    },
  });
  const [, webSocket] = await once(handshake.end(), 'upgrade');
  onTestFinished(() => void webSocket.destroy());

  await stop('SIGTERM');

  await expect.poll(() => logMessages).toContain('server stopped');
});

it('exits during a database outage', async () => {
  const relay = await startDatabaseRelay(server.context.config.DATABASE_URL);
  onTestFinished(relay.close);
  const { url, stop, logMessages } = await startProcess(relay.url);
  relay.refuseConnections();
  await createApiClient(url).get('/health');

  await stop('SIGTERM');

  await expect.poll(() => logMessages).toContain('server stopped');
});
