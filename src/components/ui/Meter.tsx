import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, useTheme, type ColorName } from '../../theme';

interface MeterProps {
  /** Each `fraction` is a share of the whole bar, from 0 to 1. */
  segments: { fraction: number; color: ColorName }[];
  height?: number;
}

/** A decorative bar. Text beside it states the same figures. */
export function Meter({ segments, height = 6 }: MeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments.map(({ fraction, color }) => (
        <View key={color} style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
