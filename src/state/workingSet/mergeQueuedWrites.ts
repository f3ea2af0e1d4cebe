import type { QueuedWrite } from '../offlineQueue/queuedWrite';
import { findRecord, type IndexedRecords } from './indexedRecords';

/** `pending` while a record has unsent writes, and `rejected` while one of them needs the user. */
export type SyncStatus = 'pending' | 'rejected';

export type WithSyncStatus<Item> = Item & { syncStatus?: SyncStatus };

type ApplyWrite<Item> = (item: Item | undefined, write: QueuedWrite) => Item | undefined;

export function getSyncStatus(writes: QueuedWrite[]): SyncStatus {
  return writes.every(write => write.status === 'pending') ? 'pending' : 'rejected';
}

interface WriteMerger<Item> {
  mergeOne(
    item: Item | undefined,
    writes: QueuedWrite[] | undefined,
  ): WithSyncStatus<Item> | undefined;
  mergeAll(
    stored: IndexedRecords<Item>,
    writesByRecordId: Record<string, QueuedWrite[]>,
  ): WithSyncStatus<Item>[];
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

  function mergeAll(stored: IndexedRecords<Item>, writesByRecordId: Record<string, QueuedWrite[]>) {
    const mergedItems = Object.entries(writesByRecordId).flatMap(
      ([id, writes]) => mergeOne(findRecord(stored, id), writes) ?? [],
    );
    if (mergedItems.length === 0) {
      return stored.records;
    }
    const items = [...stored.records];
    for (const item of mergedItems) {
      items[stored.indexById[item.id] ?? items.length] = item;
    }
    return items;
  }

  return { mergeOne, mergeAll };
}
