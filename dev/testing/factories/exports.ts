/* global jest */

/** Makes the download `operationId` answer with a small file, and returns its mock handler. */
export function stubDownload(backend, operationId) {
  const handler = jest.fn(() => ({ bytes: Uint8Array.of(1) }));
  backend.handlers[operationId] = handler;
  return handler;
}
