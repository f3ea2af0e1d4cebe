import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { createStyles, radii, shadows } from '../../theme';
import type { ListRowProps } from './ListRow';
import { SortableRow } from './SortableRow';
import { sumRowHeights, type RowHeights } from './sortableLayout';
import { useAutoScroll } from './useAutoScroll';

interface SortableRowsProps<Item> {
  items: Item[];
  getRowProps(item: Item): ListRowProps;
  onMove(item: Item, index: number): void;
}

/**
 * A card of rows that are reordered by dragging a handle, or by a screen reader's actions. It must
 * be inside a `ScreenScrollView`.
 */
export function SortableRows<Item extends { key: string }>({
  items,
  getRowProps,
  onMove,
}: SortableRowsProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useAnimatedRef<View>();
  const autoScroll = useAutoScroll(listRef);
  const keys = items.map(item => item.key);
  const [heights, setHeights] = useState<RowHeights>([]);
  // The order on screen, which runs ahead of `items` during a drag.
  const order = useSharedValue(keys);
  useEffect(() => order.set(items.map(item => item.key)), [items, order]);

  function storeHeight(key: string, height: number) {
    setHeights(rows => [...rows.filter(row => row.key !== key), { key, height }]);
  }

  return (
    <View ref={listRef} style={[styles.card, { height: sumRowHeights(keys, heights) }]}>
      {items.map(item => (
        <SortableRow
          key={item.key}
          rowKey={item.key}
          keys={keys}
          order={order}
          heights={heights}
          autoScroll={autoScroll}
          rowProps={getRowProps(item)}
          onMeasure={height => storeHeight(item.key, height)}
          onMove={index => onMove(item, index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inset,
    boxShadow: shadows.card,
  },
}));
