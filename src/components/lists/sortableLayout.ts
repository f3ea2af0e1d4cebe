/** The height of a row until it has been measured. */
const ESTIMATED_ROW_HEIGHT = 68;

export type RowHeights = { key: string; height: number }[];

export function sumRowHeights(keys: string[], heights: RowHeights): number {
  'worklet';
  return keys.reduce(
    (sum, key) => sum + (heights.find(row => row.key === key)?.height ?? ESTIMATED_ROW_HEIGHT),
    0,
  );
}

export function getRowTop(key: string, order: string[], heights: RowHeights): number {
  'worklet';
  return sumRowHeights(order.slice(0, order.indexOf(key)), heights);
}

/** Returns `order` with the row `key` at the index that is nearest to `top`. */
export function moveRowToOffset(
  key: string,
  top: number,
  order: string[],
  heights: RowHeights,
): string[] {
  'worklet';
  const otherKeys = order.filter(otherKey => otherKey !== key);
  let index = 0;
  let offset = 0;
  for (const otherKey of otherKeys) {
    const height = sumRowHeights([otherKey], heights);
    if (top > offset + height / 2) {
      index += 1;
    }
    offset += height;
  }
  return otherKeys.slice(0, index).concat(key, otherKeys.slice(index));
}
