import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { createCachedItemsSelector } from '../../../state/api/createCachedItemsSelector';
import type { SearchResults } from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';
import { useAppSelector } from '../../../state/hooks';
import {
  getTemplateSearchText,
  selectFormTemplates,
} from '../../../state/workingSet/formTemplates';
import {
  getItemSearchText,
  selectActiveStockItems,
  type LocalStockItem,
} from '../../../state/workingSet/stockItems';
import {
  getTaskSearchText,
  selectCachedClosedTasks,
  selectOpenTasks,
  selectTasks,
  type LocalTask,
} from '../../../state/workingSet/tasks';
import { filterBySearch } from '../../../utils/search';
import {
  getDocumentSearchText,
  selectCachedDocuments,
} from '../../archive/hooks/useDocumentSearch';
import { getAccountSearchText } from '../../finance/hooks/useAccountList';

export const MAX_GROUP_SIZE = LIMITS.SearchResults.tasks.maxItems;

export interface Matches extends Omit<SearchResults, 'items' | 'tasks'> {
  items: LocalStockItem[];
  tasks: LocalTask[];
}

const NO_RESULTS: SearchResults = {
  items: [],
  tasks: [],
  accounts: [],
  templates: [],
  documents: [],
};

const selectCachedAccounts = createCachedItemsSelector('listCurrentAccountsPages');
const selectLocalTasks = createSelector(
  [selectOpenTasks, selectTasks, selectCachedClosedTasks],
  (...taskLists) => uniqBy(taskLists.flat(), 'id'),
);

/**
 * Matches `query` against the records on the phone, which include queued writes, and the server's
 * latest `results`. Unless `isCurrent`, those answer an earlier query and are filtered again.
 */
export function useMatches(
  query: string,
  results: SearchResults = NO_RESULTS,
  isCurrent: boolean,
): Matches {
  const items = useAppSelector(selectActiveStockItems);
  const tasks = useAppSelector(selectLocalTasks);
  const templates = useAppSelector(selectFormTemplates);
  const accounts = useAppSelector(selectCachedAccounts);
  const documents = useAppSelector(selectCachedDocuments);

  return useMemo(() => {
    function findMatches<Item extends { id: string }>(
      records: Item[],
      getSearchText: (record: NoInfer<Item>) => string,
    ) {
      return query
        ? uniqBy(filterBySearch(records, query, getSearchText), 'id').slice(0, MAX_GROUP_SIZE)
        : [];
    }

    return {
      items: findMatches([...items, ...results.items], getItemSearchText),
      tasks: findMatches([...tasks, ...results.tasks], getTaskSearchText),
      templates: findMatches([...templates, ...results.templates], getTemplateSearchText),
      // Cached pages may hold deleted records, so the server's answer replaces them.
      accounts: isCurrent
        ? results.accounts
        : findMatches([...results.accounts, ...accounts], getAccountSearchText),
      documents: isCurrent
        ? results.documents
        : findMatches([...results.documents, ...documents], getDocumentSearchText),
    };
  }, [query, results, isCurrent, items, tasks, templates, accounts, documents]);
}
