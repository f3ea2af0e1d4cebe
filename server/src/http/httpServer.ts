import { createServer, type RequestListener, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { HOUR_MS } from '../clock.ts';

/** Node's default of 5 minutes would cut a 25 MB upload on a slow connection. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Longer than a proxy keeps an idle connection, so that it never reuses one as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const DRAIN_INTERVAL_MS = 50;

/**
 * Creates a server whose `close` waits for requests alone. By itself, Node also waits for
 * keep-alive connections that were busy at that moment and for unresponsive WebSocket clients.
 */
export function createHttpServer(handleRequest: RequestListener): {
  httpServer: Server;
  startDraining: () => void;
} {
  let isDraining = false;
  const webSockets = new Set<Duplex>();

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      if (isDraining) {
        response.setHeader('Connection', 'close');
      }
      handleRequest(request, response);
    },
  );
  httpServer.on('upgrade', (_request, socket: Duplex) => {
    webSockets.add(socket);
    socket.once('close', () => webSockets.delete(socket));
  });

  function startDraining(): void {
    isDraining = true;
    const timer = setInterval(() => {
      httpServer.closeIdleConnections();
      webSockets.forEach(socket => socket.destroy());
    }, DRAIN_INTERVAL_MS);
    httpServer.once('close', () => clearInterval(timer));
  }

  return { httpServer, startDraining };
}
