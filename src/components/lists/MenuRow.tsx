import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Row } from '../layout/Stacks';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { ListRow } from './ListRow';

export interface MenuRowProps {
  title: string;
  detail?: string;
  icon: IconName;
  /** `error` marks a destructive action. */
  tone?: Tone;
  /** The current setting. */
  value?: string;
  badge?: BadgeProps;
  onPress(): void;
}

export function MenuRow({
  icon,
  tone = 'primary',
  value,
  badge,
  ...props
}: MenuRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      titleColor={tone === 'error' ? 'error' : undefined}
      leading={<IconDisc icon={icon} tone={tone} size={36} />}
      trailing={
        (value !== undefined || badge) && (
          <Row gap="xs" style={styles.trailing}>
            {value !== undefined && (
              <Text
                variant="label"
                weight="regular"
                color="textTertiary"
                numberOfLines={1}
                style={styles.value}
              >
                {value}
              </Text>
            )}
            {badge && <Badge {...badge} />}
          </Row>
        )
      }
      accessory={<Icon name="chevron-forward" size={18} color="textTertiary" />}
    />
  );
}

const styles = StyleSheet.create({
  // The margin narrows the row's gap before the chevron.
  trailing: { maxWidth: '100%', marginRight: -spacing.sm },
  value: { flexShrink: 1 },
});
