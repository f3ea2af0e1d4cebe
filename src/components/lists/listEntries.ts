import type { SectionTitleProps } from '../ui/SectionTitle';

export interface ListSection<Item> extends Partial<SectionTitleProps> {
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'title'; props: SectionTitleProps }
  | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens sections into the first `limit` entries of one list. Empty sections are left out. */
export function buildListEntries<Item>(
  sections: readonly ListSection<Item>[],
  limit: number,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { items, title, ...titleProps } of sections) {
    if (title !== undefined && items.length > 0) {
      entries.push({ type: 'title', props: { title, ...titleProps } });
    }
    items.slice(0, limit).forEach((item, index) => {
      entries.push({ type: 'row', item, isFirst: index === 0, isLast: index === items.length - 1 });
    });
  }
  return entries.slice(0, limit);
}
