import { createContext, useContext } from 'react';
import { StyleSheet, type FlexStyle } from 'react-native';

/** Up to this scale, what stands side by side still fits on a 360-point screen. */
const MAX_REGULAR_FONT_SCALE = 1.2;

export const FontScaleContext = createContext(1);

export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > MAX_REGULAR_FONT_SCALE;
}

/**
 * Returns the style of a `WrappingRow`'s child that takes the free space. With large text the child
 * is at least as wide as its content, so the row wraps instead of narrowing it.
 */
export function useFlexibleStyle(): FlexStyle {
  return useIsLargeText() ? styles.contentBasis : styles.zeroBasis;
}

const styles = StyleSheet.create({
  zeroBasis: { flex: 1 },
  contentBasis: { flexGrow: 1, flexShrink: 1 },
});
