import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS, createStyles, MIN_TARGET_SIZE, shadows } from '../../theme';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { RowDivider } from './RowGroup';
import { getRowTop, moveRowToOffset, sumRowHeights, type RowHeights } from './sortableLayout';
import type { AutoScroll } from './useAutoScroll';

/** Below the distance at which a scroll view takes the touch. */
const DRAG_START_DISTANCE = 2;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SortableRowProps {
  rowKey: string;
  keys: string[];
  order: SharedValue<string[]>;
  heights: RowHeights;
  autoScroll: AutoScroll;
  rowProps: ListRowProps;
  onMeasure(height: number): void;
  onMove(index: number): void;
}

export function SortableRow({
  rowKey,
  keys,
  order,
  heights,
  autoScroll: { scrollDistance, startDrag, updateDrag, endDrag },
  rowProps,
  onMeasure,
  onMove,
}: SortableRowProps): ReactElement {
  const styles = useStyles();
  const index = keys.indexOf(rowKey);
  const restingTop = getRowTop(rowKey, keys, heights);
  const height = sumRowHeights([rowKey], heights);
  const maxTop = sumRowHeights(keys, heights) - height;
  // Both are null unless this row is being dragged.
  const translation = useSharedValue<number | null>(null);
  const dragTop = useDerivedValue(() =>
    translation.value === null
      ? null
      : clamp(restingTop + translation.value + scrollDistance.value, 0, maxTop),
  );

  useAnimatedReaction(
    () => dragTop.value,
    top => {
      if (top === null) {
        return;
      }
      const movedOrder = moveRowToOffset(rowKey, top, order.value, heights);
      if (movedOrder.indexOf(rowKey) !== order.value.indexOf(rowKey)) {
        order.set(movedOrder);
      }
    },
  );

  const dragGesture = usePanGesture({
    minDistance: DRAG_START_DISTANCE,
    onActivate: () => {
      'worklet';
      startDrag(restingTop + height / 2);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      translation.set(translationY);
      updateDrag(translationY);
    },
    onDeactivate: () => {
      'worklet';
      translation.set(null);
      endDrag();
      scheduleOnRN(onMove, order.value.indexOf(rowKey));
    },
  });
  const positionStyle = useAnimatedStyle(() => {
    // A new row is rendered before `order` holds it.
    const top = order.value.includes(rowKey) ? getRowTop(rowKey, order.value, heights) : restingTop;
    return {
      zIndex: dragTop.value === null ? 0 : 1,
      transform: [
        { translateY: dragTop.value ?? withTiming(top, { duration: ANIMATION_DURATION_MS }) },
      ],
    };
  });
  const shadowStyle = useAnimatedStyle(() => ({ opacity: dragTop.value === null ? 0 : 1 }));

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    onMove(clamp(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1), 0, keys.length - 1));
  }

  return (
    <Animated.View
      onLayout={event => onMeasure(event.nativeEvent.layout.height)}
      style={[styles.row, positionStyle]}
    >
      <Animated.View style={[styles.shadow, shadowStyle]} />
      <ListRow
        {...rowProps}
        trailingControl={
          <GestureDetector gesture={dragGesture}>
            <View
              accessible
              role="img"
              aria-label={`Reorder ${rowProps.title}, ${index + 1} of ${keys.length}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={handleAction}
              style={styles.handle}
            >
              <Icon name="reorder-three-outline" size={24} color="textTertiary" />
            </View>
          </GestureDetector>
        }
      />
      {index > 0 && (
        <View style={styles.divider}>
          <RowDivider />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.surface },
  shadow: { position: 'absolute', inset: 0, boxShadow: shadows.floating },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
