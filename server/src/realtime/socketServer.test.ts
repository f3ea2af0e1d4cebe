import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { createTestCompany } from '../../test/factories/company.ts';
import { createTestItem, postMovement } from '../../test/factories/stock.ts';
import { createTestTask } from '../../test/factories/tasks.ts';
import { connectSocket, openSocket } from '../../test/sockets.ts';
import { setUpTestServer, startTestServer } from '../../test/testServer.ts';
import { runInTransaction } from '../db/transaction.ts';
import { getCompanyRooms } from './realtime.ts';

const server = setUpTestServer();
const REFETCH_EVENT = { name: 'refetch', payload: { tag: 'Stock' } };

it('emits the changed item after a movement', async () => {
  const admin = await createTestCompany(server);
  const item = await createTestItem(admin);
  const { getEvents } = await connectSocket(server, admin);

  await postMovement(admin, item, { type: 'receive', quantity: '3' });

  expect(await getEvents()).toMatchObject([{ name: 'stock.changed', payload: { quantity: '3' } }]);
});

it("emits nothing to another company's member", async () => {
  const { getEvents } = await connectSocket(server, await createTestCompany(server));

  await createTestTask(await createTestCompany(server));

  expect(await getEvents()).toEqual([]);
});

it('emits nothing for an empty list of rooms', async () => {
  const { getEvents } = await connectSocket(server, await createTestCompany(server));

  server.context.realtime.emit([], REFETCH_EVENT);

  expect(await getEvents()).toEqual([]);
});

it('emits nothing from a transaction that rolls back', async () => {
  const admin = await createTestCompany(server);
  const { getEvents } = await connectSocket(server, admin);

  const transaction = runInTransaction(server.context, async ({ realtime }) => {
    realtime.emit(getCompanyRooms(admin.companyId), REFETCH_EVENT);
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(await getEvents()).toEqual([]);
});

it('rejects an unknown token', async () => {
  const [error] = await once(openSocket(server, { accessToken: 'unknown' }), 'connect_error');

  expect(error.message).toBe('unauthenticated');
});

it("rejects a member who names another company's room", async () => {
  const { companyId } = await createTestCompany(server);
  const { accessToken } = await createTestCompany(server);

  const [error] = await once(openSocket(server, { accessToken, companyId }), 'connect_error');

  expect(error.message).toBe('not_a_member');
});

it('closes the socket on sign-out', async () => {
  const admin = await createTestCompany(server);
  const { socket } = await connectSocket(server, admin);

  const [[reason]] = await Promise.all([once(socket, 'disconnect'), admin.post('/auth/signout')]);

  expect(reason).toBe('io server disconnect');
});

it.each([
  ['small', 'Top shelf'],
  ['larger than a NOTIFY payload', 'é'.repeat(5000)],
])('delivers an event that is %s to a client of another server', async (_, description) => {
  const otherServer = await startTestServer(server.context.config);
  onTestFinished(otherServer.stop);
  const admin = await createTestCompany(server);
  const { socket } = await connectSocket(otherServer, admin);

  const [[payload], task] = await Promise.all([
    once(socket, 'task.created'),
    createTestTask(admin, { description }),
  ]);

  expect(payload).toEqual(task);
});
