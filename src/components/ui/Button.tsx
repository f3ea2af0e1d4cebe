import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  radii,
  spacing,
  useFlexibleStyle,
  useIsLargeText,
  useTheme,
  type ColorName,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `solid` is the screen's main action; `tinted` is any other. */
  variant?: 'solid' | 'tinted';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `WrappingRow` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isLoading,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const flexibleStyle = useFlexibleStyle();
  const isLargeText = useIsLargeText();
  const isSolid = variant === 'solid';
  const tintedColor = tone === 'neutral' ? 'text' : tone;
  const color: ColorName = isSolid ? 'onPrimary' : tintedColor;
  const backgroundColor = isSolid ? colors[tone] : colors[`${tone}Tint`];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isLargeText && styles.compact,
        isFlexible && [flexibleStyle, styles.flexible],
        { backgroundColor },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={19} />
      )}
      <Text
        variant={isSolid ? 'body' : 'rowTitle'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { paddingHorizontal: spacing.md },
  flexible: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
