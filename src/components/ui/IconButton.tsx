import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, radii, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  shape?: 'round' | 'square';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  size = MIN_TARGET_SIZE,
  shape = 'round',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'round' ? radii.pill : radii.button,
    backgroundColor: background && colors[background],
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyle]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
