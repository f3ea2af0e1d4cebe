import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it, vi } from 'vitest';
import { sanitizePathSegment, streamZip } from './zip.ts';

it.each([
  ['Συμβόλαια 2026', 'Συμβόλαια 2026'],
  ['..', '_'],
  ['../../etc', '____etc'],
  ['C:\\Windows', 'C__Windows'],
  ['aux', '_aux'],
  ['Acme Ltd.', 'Acme Ltd_'],
  ['a'.repeat(120), 'a'.repeat(50)],
])('converts %s to the path segment %s', (text, expectedSegment) => {
  expect(sanitizePathSegment(text)).toBe(expectedSegment);
});

it('fails instead of ending an archive whose entry could not be read', async () => {
  async function* readContent() {
    yield Buffer.from('first chunk');
    throw new Error('read failed');
  }

  await expect(buffer(streamZip([{ name: 'a.txt', content: readContent() }]))).rejects.toThrow(
    'read failed',
  );
});

it('closes the open entry when the consumer stops reading', async () => {
  const onClose = vi.fn();
  async function* readContent() {
    try {
      for (;;) {
        yield randomBytes(65_536);
      }
    } finally {
      onClose();
    }
  }
  const chunks = streamZip([{ name: 'a.bin', content: readContent() }]);
  await chunks.next();
  await chunks.next();

  await chunks.return(undefined);

  await vi.waitFor(() => expect(onClose).toHaveBeenCalledOnce());
});
