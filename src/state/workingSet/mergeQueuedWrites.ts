import type { QueuedWrite } from '../offlineQueue/queuedWrite';

/** `pending` while a record has unsent writes, and `rejected` while one of them needs the user. */
export type SyncStatus = 'pending' | 'rejected';

export type WithSyncStatus<Item> = Item & { syncStatus?: SyncStatus };

type ApplyWrite<Item> = (item: Item | undefined, write: QueuedWrite) => Item | undefined;

export function getSyncStatus(writes: QueuedWrite[]): SyncStatus {
  return writes.every(write => write.status === 'pending') ? 'pending' : 'rejected';
}

export interface WriteMerger<Item> {
  mergeOne(
    item: Item | undefined,
    writes: QueuedWrite[] | undefined,
  ): WithSyncStatus<Item> | undefined;
  mergeAll(items: Item[], writesByRecordId: Record<string, QueuedWrite[]>): WithSyncStatus<Item>[];
}

/**
 * Shows records as they will be once their queued writes are applied. `applyWrite` returns
 * undefined for a write that belongs to another kind of record. A merged record keeps its identity
 * until its inputs change, so that its row is not rendered again.
 */
export function createWriteMerger<Item extends { id: string }>(
  applyWrite: ApplyWrite<Item>,
): WriteMerger<Item> {
  const cache = new WeakMap<QueuedWrite[], { item?: Item; result?: WithSyncStatus<Item> }>();

  function applyWrites(item: Item | undefined, writes: QueuedWrite[]) {
    // A rejected write has no effect, except that a rejected create keeps its record visible.
    const mergedItem = writes.reduce(
      (current, write) =>
        current && write.status === 'rejected' ? current : applyWrite(current, write),
      item,
    );
    return mergedItem && { ...mergedItem, syncStatus: getSyncStatus(writes) };
  }

  function mergeOne(item: Item | undefined, writes: QueuedWrite[] | undefined) {
    if (!writes) {
      return item;
    }
    let entry = cache.get(writes);
    if (!entry || entry.item !== item) {
      entry = { item, result: applyWrites(item, writes) };
      cache.set(writes, entry);
    }
    return entry.result;
  }

  function mergeAll(items: Item[], writesByRecordId: Record<string, QueuedWrite[]>) {
    const unmergedWrites = new Map(Object.entries(writesByRecordId));
    if (unmergedWrites.size === 0) {
      return items;
    }
    const storedItems = items.map(item => {
      const writes = unmergedWrites.get(item.id);
      unmergedWrites.delete(item.id);
      return mergeOne(item, writes) ?? item;
    });
    const createdItems = [...unmergedWrites.values()].flatMap(
      writes => mergeOne(undefined, writes) ?? [],
    );
    return storedItems.concat(createdItems);
  }

  return { mergeOne, mergeAll };
}
