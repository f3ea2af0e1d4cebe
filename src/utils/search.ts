import deburr from 'lodash/deburr';

/** Folds letter case and accents, as the server's search does. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD')).toUpperCase();
}

/** Returns a function that builds a record's normalised search text, once per record object. */
export function createSearchTextGetter<Item extends object>(
  getValues: (item: Item) => (string | null | undefined)[],
): (item: Item) => string {
  const cache = new WeakMap<Item, string>();
  return item => {
    let searchText = cache.get(item);
    if (searchText === undefined) {
      searchText = normalizeSearchText(getValues(item).filter(Boolean).join('\n'));
      cache.set(item, searchText);
    }
    return searchText;
  };
}

/** Keeps the items whose normalised search text holds every word of `search`. */
export function filterBySearch<Item>(
  items: Item[],
  search: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const terms = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter(item => getSearchText(item).includes(term)),
    items,
  );
}
