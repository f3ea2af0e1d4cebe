import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraController } from '../../../components/files/useCameraController';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/services';
import { darkTheme, radii, spacing } from '../../../theme';
import { useBarcodeReader } from '../hooks/useBarcodeReader';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface BarcodeViewfinderProps {
  controller: CameraController;
  hint: string;
  /** Keeps the picture running, but reads no code. */
  isPaused?: boolean;
  onRead(code: string): void;
}

export function BarcodeViewfinder({
  controller,
  hint,
  isPaused,
  onRead,
}: BarcodeViewfinderProps): ReactElement {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  useBarcodeReader(controller, isFocused && !isPaused, onRead);
  return (
    <View style={styles.viewfinder}>
      <camera.View
        {...controller.viewProps}
        mode="barcode"
        isActive={isFocused}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.target}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text variant="label" align="center">
          {controller.status === 'ready' ? hint : 'Starting the camera…'}
        </Text>
      </View>
    </View>
  );
}

const { colors } = darkTheme;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  target: {
    width: '78%',
    height: '52%',
    maxHeight: 240,
    borderRadius: radii.sheet,
    // Dims the picture around the target.
    boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.45)',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 48,
    height: 48,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.sheet,
    borderColor: colors.primary,
  },
  hint: {
    position: 'absolute',
    top: 0,
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
});
