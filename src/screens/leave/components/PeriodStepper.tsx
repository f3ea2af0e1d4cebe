import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, WrappingRow } from '../../../components/layout/Stacks';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { spacing, useFlexibleStyle } from '../../../theme';

export interface PeriodStepperProps {
  label: string;
  unit: 'year' | 'month';
  onStep(offset: -1 | 1): void;
}

export function PeriodStepper({ label, unit, onStep }: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        color="primary"
        onPress={() => onStep(-1)}
      />
      <Text variant="section" align="center" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        color="primary"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** Puts the stepper at the end of the line that `children` start, without making it taller. */
export function PeriodHeading({
  children,
  ...stepperProps
}: PeriodStepperProps & { children: ReactNode }): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  return (
    <WrappingRow rowGap={0} style={styles.heading}>
      <Column style={flexibleStyle}>{children}</Column>
      <PeriodStepper {...stepperProps} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
