import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, shadows, spacing } from '../../theme';

export const RowDivider = memo((): ReactElement => <View style={useStyles().divider} />);

/** A card of a few rows. A list that can grow uses `CardList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <RowDivider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
