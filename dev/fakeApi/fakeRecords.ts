import { requireFound } from '../../server/src/http/apiError.ts';
import type { Page } from '../../src/state/api/definePagedQuery';
import { filterBySearch, normalizeSearchText } from '../../src/utils/search';
import type { FakeCaller } from './fakeTypes';

interface CompanyRecord {
  companyId: string;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function listRecords<Item extends CompanyRecord>(
  table: Map<string, Item>,
  caller: FakeCaller,
): Item[] {
  return [...table.values()].filter(record => record.companyId === caller.companyId);
}

export function getRecord<Item extends CompanyRecord>(
  table: Map<string, Item>,
  id: string,
  caller: FakeCaller,
): Item {
  const record = table.get(id);
  return requireFound(record?.companyId === caller.companyId ? record : undefined, `id ${id}`);
}

export function searchRecords<Item>(
  items: Item[],
  search: string | undefined,
  getValues: (item: Item) => unknown[],
): Item[] {
  return filterBySearch(items, search ?? '', item =>
    normalizeSearchText(getValues(item).join('\n')),
  );
}

/** The fake's cursor is an offset. */
export function slicePage<Item>(
  items: Item[],
  { limit = 50, cursor }: { limit?: number; cursor?: string },
): Page<Item> {
  const end = Number(cursor ?? 0) + limit;
  return {
    items: items.slice(end - limit, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
