import type { ReactElement, ReactNode } from 'react';
import { createStyles, spacing, useFlexibleStyle, useIsLargeText } from '../../theme';
import { Column, WrappingRow } from '../layout/Stacks';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PropertyRowProps {
  icon?: IconName;
  label: string;
  value: string;
  isUrgent?: boolean;
}

export function PropertyRow({ icon, label, value, isUrgent }: PropertyRowProps): ReactElement {
  return (
    <WrappingRow gap="sm" rowGap={0} accessible>
      {icon && <Icon name={icon} size={18} color="textTertiary" />}
      <Text variant="label" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        color={isUrgent ? 'error' : 'text'}
        align={useIsLargeText() ? 'left' : 'right'}
        style={useFlexibleStyle()}
      >
        {value}
      </Text>
    </WrappingRow>
  );
}

/** The `PropertyRow`s of a `Card`, below a divider. */
export function PropertyList({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useStyles().list}>{children}</Column>;
}

const useStyles = createStyles(colors => ({
  list: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
