import { deburr, maxBy } from 'es-toolkit';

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
 */
function scoreHeader(cells, headerKeys) {
  const words = cells.filter(cell => typeof cell === 'string').filter(cell => /\p{L}/u.test(cell));
  const matchCount = new Set(words.map(buildHeaderKey).filter(key => headerKeys.includes(key)))
    .size;
  return matchCount > 1 ? MAX_COLUMN_COUNT + matchCount : words.length + matchCount / 2;
}

/**
 * Returns the first of the candidates whose cells look most like the header.
 * @template {{ cells: unknown[] }} Candidate
 * @param {Candidate[]} candidates
 * @param {string[]} headerKeys
 */
export function findHeader(candidates, headerKeys) {
  return maxBy(candidates, ({ cells }) =>
    scoreHeader(cells.slice(0, MAX_COLUMN_COUNT), headerKeys),
  );
}
