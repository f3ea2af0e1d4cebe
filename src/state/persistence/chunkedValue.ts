import type { KeyValueStorage } from '../../services/storage';
import { listKeys } from './storagePaths';

/** A UTF-16 code unit takes at most 3 bytes, so a chunk stays under 1 MB, which Android can read. */
const MAX_CHUNK_LENGTH = 330_000;

function splitText(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const endsInsidePair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH + Number(endsInsidePair);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function writeChunkedValue(
  storage: KeyValueStorage,
  path: string,
  value: unknown,
): Promise<void> {
  const chunks = splitText(JSON.stringify(value));
  const entries = {
    [`${path}/count`]: String(chunks.length),
    ...Object.fromEntries(chunks.map((chunk, index) => [`${path}/${index}`, chunk])),
  };
  await storage.setMany(entries);
  await storage.removeMany((await listKeys(storage, path)).filter(key => !(key in entries)));
}

/** Rejects if the value is missing or damaged. */
export async function readChunkedValue(storage: KeyValueStorage, path: string): Promise<unknown> {
  const chunkCount = Number(await storage.getItem(`${path}/count`));
  const keys = Array.from({ length: chunkCount }, (_, index) => `${path}/${index}`);
  const chunks = await storage.getMany(keys);
  return JSON.parse(keys.map(key => chunks[key]).join(''));
}
