import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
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
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '100%' },
  value: { flexShrink: 1 },
});
