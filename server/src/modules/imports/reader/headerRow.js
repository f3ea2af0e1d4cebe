import { deburr, maxBy, medianBy } from 'es-toolkit';

/** The number of non-empty rows among which the header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 200;

/**
 * Ignores letter case, accents, punctuation and a note in brackets, as in `Min. qty (pcs)`.
 * @param {string} header
 */
export function buildHeaderKey(header) {
  return deburr(header)
    .toLowerCase()
    .replace(/[([][^()[\]]*[)\]]|[^\p{L}\p{N}]/gu, '');
}

/**
 * Rates how much `cells` look like the header: by known headers, or else by cells that hold words.
 * @param {unknown[]} cells
 * @param {string[]} headerKeys
 * @param {number} maxWordCount
 */
function scoreHeader(cells, headerKeys, maxWordCount) {
  const words = cells.filter(cell => typeof cell === 'string').filter(cell => /\p{L}/u.test(cell));
  const matchCount = new Set(words.map(buildHeaderKey).filter(key => headerKeys.includes(key)))
    .size;
  return matchCount > 1
    ? MAX_COLUMN_COUNT + matchCount
    : Math.min(words.length, maxWordCount) + matchCount / 2;
}

/**
 * Whether the best candidate for the header is a record: it has a number and too few known headers.
 * @param {unknown[]} cells
 * @param {string[]} headerKeys
 */
export function isRecordRow(cells, headerKeys) {
  const hasNumber = cells.some(cell => /^-?\d[\d.,\s]*$/.test(String(cell)));
  return hasNumber && scoreHeader(cells, headerKeys, 0) < MAX_COLUMN_COUNT;
}

/**
 * Returns the first of the candidates whose cells look most like the header.
 * @template {{ cells: unknown[] }} Candidate
 * @param {Candidate[]} candidates
 * @param {string[]} headerKeys
 */
export function findHeader(candidates, headerKeys) {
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
