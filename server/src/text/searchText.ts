import { deburr } from 'es-toolkit';

/** Folds letter case and accents here, because PostgreSQL's folding depends on its locale. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD')).normalize().toUpperCase();
}

/** Builds a `search_text` column. It also sorts rows by the first of `values`. */
export function buildSearchText(...values: (string | null | undefined)[]): string {
  return normalizeSearchText(values.filter(Boolean).join('\n'));
}

export function splitSearchTerms(search: string): string[] {
  return normalizeSearchText(search).split(/\s+/).filter(Boolean);
}
