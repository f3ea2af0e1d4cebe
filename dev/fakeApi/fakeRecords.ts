import { requireFound } from '../../server/src/http/apiError.ts';
import type { Page } from '../../src/state/api/definePagedQuery';
import type { Company } from '../../src/state/api/generated/endpoints';
import { getDateInTimeZone } from '../../src/utils/dates';
import { filterBySearch, normalizeSearchText } from '../../src/utils/search';
import type { FakeCaller, FakeDatabase } from './fakeTypes';

interface CompanyRecord {
  companyId: string;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function getCompany(database: FakeDatabase, companyId: string): Company {
  return requireFound(database.companies.get(companyId), `companyId ${companyId}`);
}

export function getToday(database: FakeDatabase, { companyId }: FakeCaller): string {
  return getDateInTimeZone(new Date(), getCompany(database, companyId).timeZone);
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

export const WHOLE_LIST = { limit: Infinity };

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
