import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useDeviceDispatch, useDeviceSelector } from '../../../state/hooks';
import { scanMovementTypeChanged } from '../../../state/slices/settingsSlice';
import { createStyles, MIN_TARGET_SIZE, radii, spacing, useTheme } from '../../../theme';
import { MOVEMENT_LABELS, MOVEMENT_TYPES } from '../../stock/stockLabels';

/** Selects the movement that a scan opens. The phone remembers it. */
export function MovementTypeTabs(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useDeviceDispatch();
  const selectedType = useDeviceSelector(state => state.settings.scanMovementType);
  return (
    <View role="radiogroup" aria-label="Movement" style={styles.track}>
      {MOVEMENT_TYPES.map(type => {
        const { action, icon, tone } = MOVEMENT_LABELS[type];
        const isSelected = type === selectedType;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={action}
            aria-checked={isSelected}
            onPress={() => dispatch(scanMovementTypeChanged(type))}
            style={[styles.segment, isSelected && { backgroundColor: colors[tone] }]}
          >
            <Icon name={icon} color={color} size={17} />
            <Text variant="rowTitle" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {action}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.input,
  },
}));
