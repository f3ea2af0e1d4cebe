import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '../../theme';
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
  const isLargeText = useIsLargeText();
  const button = action && <TextButton color={tone} {...action} />;
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {isLargeText && button}
      </View>
      {!isLargeText && button}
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
  content: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.md },
});
