import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useListFoldersQuery, type DocumentGroup } from '../../../state/api/generated/endpoints';
import { getQueryState, type LoadState } from '../../../state/api/loadState';

const MAX_FOLDER_COUNT = 1000;

/** Returns the company's folders, the one with the most documents first. */
export function useFolders(): LoadState & { folders: DocumentGroup[] } {
  const { data, ...state } = getQueryState(useListFoldersQuery({ limit: MAX_FOLDER_COUNT }));
  const folders = useMemo(() => sortBy(data?.items, folder => -folder.documentCount), [data]);
  return { ...state, folders };
}
