import { Keyboard, type View } from 'react-native';
import {
  clamp,
  Extrapolation,
  interpolate,
  measure,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER } from '../../theme';
import { useScreenScrollViewRef } from '../layout/ScreenScrollView';

/** The distance from an edge of the viewport at which scrolling starts. */
const EDGE_DISTANCE = 80;
/** In points per millisecond, reached at the edge. */
const MAX_SPEED = 0.8;

/** The layout at the start of a drag. Positions are relative to the top of the viewport. */
interface DragLayout {
  scrollOffset: number;
  viewportHeight: number;
  listTop: number;
  listBottom: number;
  rowCenter: number;
}

/** The functions are worklets. */
export interface AutoScroll {
  /** The distance scrolled since the start of the drag. */
  scrollDistance: SharedValue<number>;
  /** `rowCenter` is relative to the top of the list. */
  startDrag(rowCenter: number): void;
  updateDrag(translationY: number): void;
  endDrag(): void;
}

function getScrollVelocity({ rowCenter, viewportHeight }: DragLayout, translation: number): number {
  'worklet';
  const velocity = interpolate(
    rowCenter + translation,
    [0, EDGE_DISTANCE, viewportHeight - EDGE_DISTANCE, viewportHeight],
    [-MAX_SPEED, 0, 0, MAX_SPEED],
    Extrapolation.CLAMP,
  );
  // A row that starts near an edge does not scroll while it is dragged away from that edge.
  return velocity * translation > 0 ? velocity : 0;
}

/** Limits `distance` to what brings either end of the list into view. */
function clampScrollDistance(
  { listTop, listBottom, viewportHeight }: DragLayout,
  distance: number,
): number {
  'worklet';
  return clamp(
    distance,
    Math.min(0, listTop - GUTTER),
    Math.max(0, listBottom + GUTTER - viewportHeight),
  );
}

/** Scrolls the enclosing `ScreenScrollView` while a row of `listRef` is dragged near an edge. */
export function useAutoScroll(listRef: AnimatedRef<View>): AutoScroll {
  const scrollViewRef = useScreenScrollViewRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const dragLayout = useSharedValue<DragLayout | null>(null);
  const translation = useSharedValue(0);
  const scrollDistance = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const layout = dragLayout.value;
    if (!layout) {
      return;
    }
    const step = getScrollVelocity(layout, translation.value) * (timeSincePreviousFrame ?? 0);
    const distance = clampScrollDistance(layout, scrollDistance.value + step);
    if (distance !== scrollDistance.value) {
      scrollDistance.set(distance);
      scrollTo(scrollViewRef, 0, layout.scrollOffset + distance, false);
    }
  }, false);

  function handleDragStart() {
    // The keyboard would cover the lower edge of the viewport.
    Keyboard.dismiss();
    frameCallback.setActive(true);
  }

  function handleDragEnd() {
    frameCallback.setActive(false);
  }

  function startDrag(rowCenter: number) {
    'worklet';
    const viewport = measure(scrollViewRef);
    const list = measure(listRef);
    translation.set(0);
    scrollDistance.set(0);
    if (viewport && list) {
      const listTop = list.pageY - viewport.pageY;
      dragLayout.set({
        scrollOffset: scrollOffset.value,
        viewportHeight: viewport.height,
        listTop,
        listBottom: listTop + list.height,
        rowCenter: listTop + rowCenter,
      });
      scheduleOnRN(handleDragStart);
    }
  }

  function updateDrag(translationY: number) {
    'worklet';
    translation.set(translationY);
  }

  function endDrag() {
    'worklet';
    dragLayout.set(null);
    scheduleOnRN(handleDragEnd);
  }

  return { scrollDistance, startDrag, updateDrag, endDrag };
}
