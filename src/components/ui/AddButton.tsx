import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, radii, shadows } from '../../theme';
import { useBottomInset } from '../layout/useBottomInset';
import { IconButton } from './IconButton';

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const bottom = useBottomInset() + GUTTER;
  return (
    <View style={[styles.container, { bottom }]}>
      <IconButton
        icon="add"
        label={label}
        onPress={onPress}
        size={ADD_BUTTON_SIZE}
        color="onPrimary"
        background="primary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: GUTTER,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
