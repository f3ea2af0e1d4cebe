/**
 * An array with an index. Replacing one record copies the array, which is much faster than
 * copying an entity adapter's object of 10,000 keys.
 */
export interface IndexedRecords<Item> {
  records: Item[];
  indexById: Record<string, number>;
}

export function buildIndexedRecords<Item>(
  records: Item[],
  getId: (item: Item) => string,
): IndexedRecords<Item> {
  const indexById = Object.fromEntries(records.map((item, index) => [getId(item), index]));
  return { records, indexById };
}

export function findRecord<Item>(
  { records, indexById }: IndexedRecords<Item>,
  id: string,
): Item | undefined {
  const index = indexById[id];
  return index === undefined ? undefined : records[index];
}
