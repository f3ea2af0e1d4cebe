import { io } from 'socket.io-client';
import { calculateBackoffMs } from '../../utils/backoff';
import type { RealtimeListener } from '../api';
import type { TokenManager } from './tokenManager';

/** Connects to the company's room, and returns a function that disconnects. */
export function connectRealtimeSocket(
  baseUrl: string,
  companyId: string | null,
  tokenManager: TokenManager,
  listener: RealtimeListener,
): () => void {
  let token = '';
  let isTokenRejected = false;
  let rejectionCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  async function getHandshake() {
    const pendingToken = isTokenRejected
      ? tokenManager.refreshAccessToken(token)
      : tokenManager.getAccessToken();
    // Without a new token the server rejects the handshake, which schedules the next attempt.
    token = await pendingToken.catch(() => token);
    isTokenRejected = false;
    return { token, companyId };
  }

  const socket = io(baseUrl, {
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: 30_000,
    auth: sendHandshake => getHandshake().then(sendHandshake),
  });

  // socket.io reconnects after a network failure, but not after the server has closed the socket.
  function scheduleReconnect() {
    rejectionCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), calculateBackoffMs(rejectionCount));
  }

  socket.onAny(listener.onEvent);
  socket.on('connect', () => {
    rejectionCount = 0;
    listener.onConnect();
  });
  socket.on('connect_error', error => {
    isTokenRejected = error.message === 'unauthenticated';
    if (error.message === 'not_a_member') {
      listener.onAccessChange();
    }
    if (!socket.active) {
      scheduleReconnect();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      listener.onAccessChange();
      scheduleReconnect();
    }
  });

  return () => {
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
