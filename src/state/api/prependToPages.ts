import type { Page } from './definePagedQuery';

/** Adds a sent record to a cached list, so that its row stays when it leaves the offline queue. */
export function prependToPages<Item extends { id: string }>(
  { pages }: { pages: Page<Item>[] },
  item: Item,
): void {
  if (!pages.some(page => page.items.some(({ id }) => id === item.id))) {
    pages[0]?.items.unshift(item);
  }
}
