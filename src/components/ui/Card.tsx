import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, shadows, spacing } from '../../theme';

/** A padded surface whose children are spaced by `gap`. For rows, use `RowGroup`. */
export function Card({
  gap = 'lg',
  style,
  ...props
}: ViewProps & { gap?: keyof typeof spacing }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, { gap: spacing[gap] }, style]} />;
}

const useStyles = createStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
