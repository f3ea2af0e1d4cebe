import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/apiError.ts';
import { authenticateMember } from '../modules/sessions/sessions.service.ts';
import {
  getCompanyRooms,
  getMemberRooms,
  getRoleRooms,
  getSessionRooms,
  type Realtime,
} from './realtime.ts';

/** Clients send nothing but the handshake. */
const MAX_MESSAGE_BYTES = 4096;

const HandshakeSchema = z
  .object({ token: z.string(), companyId: z.string().optional() })
  .catch({ token: '' });

export function createSocketServer(pool: pg.Pool, logger: Logger): Server {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.warn({ error }, 'socket adapter failed'),
    }),
  });
}

export function createRealtime(socketServer: Server): Realtime {
  // socket.io reads an empty room list as "every client".
  const selectSockets = (rooms: string[]) => (rooms.length > 0 ? socketServer.to(rooms) : null);
  return {
    emit: (rooms, event) => selectSockets(rooms)?.emit(event.name, event.payload),
    disconnect: rooms => selectSockets(rooms)?.disconnectSockets(true),
  };
}

async function getAllowedRooms(context: AppContext, socket: Socket): Promise<string[]> {
  const handshake = HandshakeSchema.parse(socket.handshake.auth);
  const member = await authenticateMember(context, handshake.token, handshake.companyId);
  return [
    ...getCompanyRooms(member.companyId),
    ...getRoleRooms(member.companyId, [member.role]),
    ...getMemberRooms(member.companyId, [member.userId]),
    ...getSessionRooms([member.sessionId]),
  ];
}

/** Admits active members to their rooms. A rejected client gets the error code as the message. */
export function authenticateSockets(socketServer: Server, context: AppContext): void {
  socketServer.use((socket, next) => {
    getAllowedRooms(context, socket)
      .then(rooms => socket.join(rooms))
      .then(
        () => next(),
        error => next(new Error(error instanceof ApiError ? error.code : 'service_unavailable')),
      );
  });

  // A disconnect that is sent during the handshake misses the socket, so access is checked again.
  socketServer.on('connection', async socket => {
    const rooms = await getAllowedRooms(context, socket).catch(() => null);
    if (!rooms?.every(room => socket.rooms.has(room))) {
      socket.disconnect(true);
    }
  });
}
