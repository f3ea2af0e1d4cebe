import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../../theme';
import { Column } from '../layout/Stacks';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS = ['72%', '54%', '82%', '62%', '76%', '48%'] as const;
const PULSE_DURATION_MS = 800;

export function SkeletonRows(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map(width => (
          <Animated.View key={width} style={[styles.row, pulseStyle]}>
            <View style={[styles.shape, styles.disc]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.shape, { width }]} />
              <View style={[styles.shape, styles.detail]} />
            </Column>
            <View style={[styles.shape, styles.figure]} />
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shape: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  disc: { width: 44, height: 44 },
  detail: { width: 64, height: 10 },
  figure: { width: 48 },
}));
