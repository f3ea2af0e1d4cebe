import { deburr, maxBy, medianBy } from 'es-toolkit';

/** The number of non-empty rows among which the header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 200;
/** One known header can be a record's value, as "Customer" is. */
const CONCLUSIVE_HEADER_COUNT = 2;

/** Ignores letter case, accents, punctuation and a note in brackets, as in `Min. qty (pcs)`. */
export function buildHeaderKey(header: string): string {
  return deburr(header)
    .toLowerCase()
    .replace(/[([][^()[\]]*[)\]]|[^\p{L}\p{N}]/gu, '');
}

/** U+FFFD stands for a letter until the user has chosen the file's encoding. */
export function hasLetter(cell: unknown): cell is string {
  return typeof cell === 'string' && /[\p{L}\uFFFD]/u.test(cell);
}

function countKnownHeaders(cells: unknown[], headerKeys: string[]): number {
  const keys = cells.filter(hasLetter).map(buildHeaderKey);
  return new Set(keys.filter(key => headerKeys.includes(key))).size;
}

/** Rates how much `cells` look like the header: by known headers, or else by cells that hold words. */
function scoreHeader(cells: unknown[], headerKeys: string[], maxWordCount: number): number {
  const knownHeaderCount = countKnownHeaders(cells, headerKeys);
  return knownHeaderCount >= CONCLUSIVE_HEADER_COUNT
    ? MAX_COLUMN_COUNT + knownHeaderCount
    : Math.min(cells.filter(hasLetter).length, maxWordCount) + knownHeaderCount / 2;
}

/** Whether the best candidate for the header is a record: it has a number and too few known headers. */
export function isRecordRow(cells: unknown[], headerKeys: string[]): boolean {
  const hasNumber = cells.some(cell => /^-?\d[\d.,\s]*$/.test(String(cell)));
  return hasNumber && countKnownHeaders(cells, headerKeys) < CONCLUSIVE_HEADER_COUNT;
}

/** Returns the first of the candidates whose cells look most like the header. */
export function findHeader<Candidate extends { cells: unknown[] }>(
  candidates: Candidate[],
  headerKeys: string[],
): Candidate | undefined {
  // A note beyond the usual cell count must not make a record outscore the header above it.
  const medianCellCount = medianBy(
    candidates,
    ({ cells }) => cells.filter(cell => cell !== '').length,
  );
  const maxWordCount = Math.max(2, Math.floor(medianCellCount));
  return maxBy(candidates, ({ cells }) =>
    scoreHeader(cells.slice(0, MAX_COLUMN_COUNT), headerKeys, maxWordCount),
  );
}
