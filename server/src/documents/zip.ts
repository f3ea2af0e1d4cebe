import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import archiver, { type Archiver } from 'archiver';

export const ZIP_MIME_TYPE = 'application/zip';
const MAX_SEGMENT_LENGTH = 50;

type Sequence<Item> = AsyncIterable<Item> | Iterable<Item>;

export interface ZipEntry {
  name: string;
  content: Sequence<Buffer | string>;
}

/** Converts users' text to one path segment that every file system accepts. */
export function sanitizePathSegment(text: string): string {
  const characters = [...text.replace(/[^\p{Letter}\p{Mark}\p{Number} .,&()-]/gu, '_')];
  return characters
    .slice(0, MAX_SEGMENT_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$|\.{2,}|^$/g, '_')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i, '_$1');
}

/** Appends an entry only once the previous one is written, so one source is open at a time. */
async function appendEntries(
  archive: Archiver,
  entries: Sequence<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content } of entries) {
    const source = Readable.from(content, { objectMode: false, signal });
    archive.append(source, { name });
    await Promise.all([finished(source), once(archive, 'entry', { signal })]);
  }
  await archive.finalize();
}

/** Reads `entries` as fast as the consumer reads the archive. A failed entry fails the stream. */
export async function* streamZip(entries: Sequence<ZipEntry>): AsyncGenerator<Buffer> {
  const archive = archiver('zip', { zlib: { level: 1 } });
  const controller = new AbortController();
  appendEntries(archive, entries, controller.signal).catch((error: unknown) =>
    archive.destroy(error as Error),
  );
  try {
    yield* archive;
  } finally {
    controller.abort();
  }
}
