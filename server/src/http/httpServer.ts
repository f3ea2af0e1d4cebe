import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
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
export function createHttpServer(
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
): {
  httpServer: Server;
  startDraining: () => void;
  /** A handler outlives `close` if its client has disconnected. */
  waitForHandlers: () => Promise<unknown>;
} {
  let isDraining = false;
  const runningHandlers = new Set<Promise<void>>();
  const webSockets = new Set<Duplex>();

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      if (isDraining) {
        response.setHeader('Connection', 'close');
      }
      const handler = handleRequest(request, response).finally(() =>
        runningHandlers.delete(handler),
      );
      runningHandlers.add(handler);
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

  return { httpServer, startDraining, waitForHandlers: () => Promise.all(runningHandlers) };
}
