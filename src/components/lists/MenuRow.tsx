import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const hasTrailing = value !== undefined || !!badge;
  return (
    <ListRow
      {...props}
      titleColor={tone === 'error' ? 'error' : undefined}
      leading={<IconDisc icon={icon} tone={tone} size={36} />}
      trailing={
        hasTrailing && (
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
      accessory={
        <View style={hasTrailing && styles.afterTrailing}>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '100%' },
  afterTrailing: { marginLeft: -spacing.sm },
  value: { flexShrink: 1 },
});
