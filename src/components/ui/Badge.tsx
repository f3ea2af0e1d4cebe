import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
