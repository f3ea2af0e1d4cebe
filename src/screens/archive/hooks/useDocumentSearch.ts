import { useMemo } from 'react';
import { createCachedItemsSelector } from '../../../state/api/createCachedItemsSelector';
import type { ArchiveDocument } from '../../../state/api/generated/endpoints';
import { useListDocumentsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { useSearchedList, type LoadState } from '../../../state/api/loadState';
import { useAppSelector, useIsOnline } from '../../../state/hooks';
import { createSearchTextGetter, filterBySearch } from '../../../utils/search';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { buildNameKey } from '../nameSuggestions';

export const selectCachedDocuments = createCachedItemsSelector('listDocumentsPages');
export const getDocumentSearchText = createSearchTextGetter(({ title, tags }: ArchiveDocument) => [
  title,
  ...tags,
]);

/** Without `folder`, every document matches. */
export function isInFolder(document: { folder: string }, folder: string | undefined): boolean {
  return !folder || buildNameKey(document.folder) === buildNameKey(folder);
}

/** Lists the documents that match the typed `text`. Offline, it searches those on this phone. */
export function useDocumentSearch(
  text: string,
  folder?: string,
): LoadState & { items: ArchiveDocument[]; search?: string } {
  const search = useDebouncedValue(text.trim()) || undefined;
  const query = useListDocumentsPagesInfiniteQuery({ search, folder });
  const list = useSearchedList(query, folder);
  const isOnline = useIsOnline();
  const cachedDocuments = useAppSelector(selectCachedDocuments);
  const cachedMatches = useMemo(
    () =>
      search && !isOnline
        ? filterBySearch(cachedDocuments, search, getDocumentSearchText).filter(document =>
            isInFolder(document, folder),
          )
        : undefined,
    [cachedDocuments, search, folder, isOnline],
  );
  return {
    ...list,
    search,
    ...(cachedMatches &&
      !query.currentData && { items: cachedMatches, isLoaded: true, isStale: false }),
  };
}
