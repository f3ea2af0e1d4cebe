import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'primary' }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text variant="label" weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
