import { once } from 'node:events';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { getMemberRooms } from '../src/realtime/realtime.ts';

export function openSocket(server, member) {
  const socket = io(server.url, {
    auth: { token: member.accessToken, companyId: member.companyId },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

/** Connects as `member`. `getEvents` returns everything that `server` has emitted to it so far. */
export async function connectSocket(server, member) {
  const socket = openSocket(server, member);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await once(socket, 'connect');

  async function getEvents() {
    // The adapter publishes each event on a pooled connection before it delivers it, so the
    // sentinel could overtake one. Only the adapter's listening connection stays checked out.
    await vi.waitUntil(
      () => server.pool.totalCount - server.pool.idleCount + server.pool.waitingCount <= 1,
      30_000,
    );
    server.context.realtime.emit(getMemberRooms(member.companyId, [member.userId]), {
      name: 'sentinel',
    });
    await once(socket, 'sentinel');
    return events.filter(event => event.name !== 'sentinel');
  }

  return { socket, getEvents };
}
