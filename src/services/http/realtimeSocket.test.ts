import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { connectRealtimeSocket } from './realtimeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

afterEach(() => jest.clearAllTimers());

/** The socket is not `active`, as after the server has rejected or closed it. */
async function setUpSocket() {
  const handshakes = [];
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    onAny: jest.fn(),
    close: jest.fn(),
  });
  io.mockImplementation((_, { auth }) => {
    socket.connect = () => auth(handshake => handshakes.push(handshake));
    socket.connect();
    return socket;
  });
  const tokenManager = {
    getAccessToken: async () => 'old-access',
    refreshAccessToken: jest.fn(async () => 'new-access'),
  };
  const listener = { onEvent: jest.fn(), onConnect: jest.fn(), onAccessChange: jest.fn() };
  const disconnect = connectRealtimeSocket('', 'harbor', tokenManager, listener);
  await jest.advanceTimersByTimeAsync(0);

  async function rejectHandshake(code, durationMs = 60_000) {
    socket.emit('connect_error', new Error(code));
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  return { socket, handshakes, tokenManager, listener, disconnect, rejectHandshake };
}

it('reconnects with a refreshed token after its token is rejected', async () => {
  const { handshakes, rejectHandshake } = await setUpSocket();

  await rejectHandshake('unauthenticated');

  expect(handshakes).toEqual([
    { token: 'old-access', companyId: 'harbor' },
    { token: 'new-access', companyId: 'harbor' },
  ]);
});

it('refreshes again after a refresh has failed', async () => {
  const { handshakes, tokenManager, rejectHandshake } = await setUpSocket();
  tokenManager.refreshAccessToken.mockRejectedValueOnce(new Error('timeout'));

  await rejectHandshake('unauthenticated');
  await rejectHandshake('unauthenticated');

  expect(handshakes.map(({ token }) => token)).toEqual(['old-access', 'old-access', 'new-access']);
});

it('waits longer after each rejected handshake', async () => {
  const { handshakes, rejectHandshake } = await setUpSocket();

  await rejectHandshake('service_unavailable', 1000);
  await rejectHandshake('service_unavailable', 1000);

  expect(handshakes).toHaveLength(2);
});

it('leaves the reconnection after a network failure to socket.io', async () => {
  const { socket, handshakes, rejectHandshake } = await setUpSocket();
  socket.active = true;

  await rejectHandshake('websocket error');

  expect(handshakes).toHaveLength(1);
});

it.each([
  ['connect_error', new Error('not_a_member'), 1],
  ['disconnect', 'io server disconnect', 1],
  ['disconnect', 'transport close', 0],
])('after %s with %s, reports %i access changes', async (eventName, reason, expectedCount) => {
  const { socket, listener } = await setUpSocket();

  socket.emit(eventName, reason);

  expect(listener.onAccessChange).toHaveBeenCalledTimes(expectedCount);
});

it('reconnects after the server has closed the socket', async () => {
  const { socket, handshakes } = await setUpSocket();

  socket.emit('disconnect', 'io server disconnect');
  await jest.advanceTimersByTimeAsync(1000);

  expect(handshakes).toHaveLength(2);
});

it('cancels a scheduled reconnection when it is disconnected', async () => {
  const { socket, handshakes, disconnect } = await setUpSocket();
  socket.emit('disconnect', 'io server disconnect');

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(handshakes).toHaveLength(1);
});
