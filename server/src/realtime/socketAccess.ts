import type { Server, Socket } from 'socket.io';
import { z } from 'zod';
import { MINUTE_MS } from '../clock.ts';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/apiError.ts';
import { authenticateMember } from '../modules/sessions/sessions.service.ts';
import { getCompanyRooms, getMemberRooms, getRoleRooms, getSessionRooms } from './realtime.ts';

const ACCESS_CHECK_INTERVAL_MS = MINUTE_MS;

const HandshakeSchema = z
  .object({ token: z.string(), companyId: z.string().optional() })
  .catch({ token: '' });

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

async function disconnectIfRevoked(context: AppContext, socket: Socket): Promise<void> {
  const rooms = await getAllowedRooms(context, socket).catch(() => null);
  if (!rooms?.every(room => socket.rooms.has(room))) {
    socket.disconnect(true);
  }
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

  // A disconnect misses the socket if it is sent during the handshake, or if its process dies
  // right after the commit, so access is checked again.
  socketServer.on('connection', socket => {
    const checkAccess = () => void disconnectIfRevoked(context, socket);
    const timer = setInterval(checkAccess, ACCESS_CHECK_INTERVAL_MS);
    socket.once('disconnect', () => clearInterval(timer));
    checkAccess();
  });
}
