import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextButtonProps;
}

/** A tinted message inside a screen's content. */
export function Notice({
  message,
  tone = 'info',
  icon = 'information-circle',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
