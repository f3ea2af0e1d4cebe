import { requireSuccess } from '../scripts/apiClient.ts';

/** Follows `nextCursor` from `path`, which already has a query string, to the last page. */
export async function fetchAllPages(member, path) {
  const pages = [await requireSuccess(member.get(path))];
  while (pages.at(-1).nextCursor) {
    pages.push(await requireSuccess(member.get(`${path}&cursor=${pages.at(-1).nextCursor}`)));
  }
  return pages.flatMap(page => page.items);
}
