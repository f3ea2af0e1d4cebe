import uniqBy from 'lodash/uniqBy';
import { filterBySearch, normalizeSearchText } from '../../utils/search';

const MAX_SUGGESTION_COUNT = 12;

/** Folders and tags that differ only in letter case share a key. */
export function buildNameKey(name: string): string {
  return name.trim().normalize('NFC').toUpperCase();
}

/** Returns the first of `names` that match the typed `text`, without `excludedNames`. */
export function suggestNames(
  names: string[],
  text: string,
  excludedNames: string[] = [],
): string[] {
  const excludedKeys = excludedNames.map(buildNameKey);
  const availableNames = uniqBy(names, buildNameKey).filter(
    name => !excludedKeys.includes(buildNameKey(name)),
  );
  return filterBySearch(availableNames, text, normalizeSearchText).slice(0, MAX_SUGGESTION_COUNT);
}

/** Adds the comma-separated tags of `text`, each spelled as in `knownTags` if it is one of them. */
export function addTags(tags: string[], text: string, knownTags: string[]): string[] {
  const typedTags = text
    .split(',')
    .map(
      tag => knownTags.find(knownTag => buildNameKey(knownTag) === buildNameKey(tag)) ?? tag.trim(),
    )
    .filter(Boolean);
  return uniqBy([...tags, ...typedTags], buildNameKey);
}
