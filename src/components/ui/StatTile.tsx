import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  radii,
  shadows,
  spacing,
  useFlexibleStyle,
  useTheme,
  type Tone,
} from '../../theme';
import { FigureText } from './FigureText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
}

/** A figure with its label. Two tiles share a `WrappingRow`. */
export function StatTile({
  label,
  value,
  detail,
  icon,
  tone,
  onPress,
}: StatTileProps): ReactElement {
  const styles = useStyles();
  const style = [styles.tile, useFlexibleStyle(), { borderLeftColor: useTheme().colors[tone] }];
  const content = (
    <>
      <View style={styles.heading}>
        <IconDisc icon={icon} tone={tone} size={36} />
        <Text variant="detail" weight="semibold" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <FigureText variant="figure" fittingLength={10}>
        {value}
      </FigureText>
      {detail !== undefined && (
        <Text variant="detail" color="textTertiary">
          {detail}
        </Text>
      )}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignSelf: 'stretch',
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderLeftWidth: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  label: { flex: 1 },
}));
