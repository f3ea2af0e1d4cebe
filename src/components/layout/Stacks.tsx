import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column align="center" {...props} style={[styles.row, style]} />;
}

/** A `Row` that wraps with large text. Its flexible children take `useFlexibleStyle`. */
export function WrappingRow({
  rowGap,
  style,
  ...props
}: StackProps & { rowGap?: number }): ReactElement {
  return <Row {...props} style={[useIsLargeText() && styles.wrapping, { rowGap }, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
