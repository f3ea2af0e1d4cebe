import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, radii, spacing, useFlexibleStyle } from '../../theme';
import type { SingleChoiceProps } from '../../types/options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The segmented control inside a `ScreenHeader`. */
export function HeaderTabs<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const flexibleStyle = useFlexibleStyle();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, flexibleStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'primary' : 'onHeader'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.headerInset },
  target: { minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.surface },
}));
