import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { type ColorName, radii, useFlexibleStyle, useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';

interface LegendRowProps {
  label: string;
  color: ColorName;
  amountMinor: number;
}

export function LegendRow({ label, color, amountMinor }: LegendRowProps): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const { company } = useCurrentMember();
  const backgroundColor = useTheme().colors[color];
  return (
    <WrappingRow accessible gap="sm" rowGap={0}>
      <View style={[styles.marker, { backgroundColor }]} />
      <Text variant="label" color="textSecondary" style={flexibleStyle}>
        {label}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        color={amountMinor === 0 ? 'textTertiary' : 'text'}
        isTabular
      >
        {formatMoney(amountMinor, company)}
      </Text>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, borderRadius: radii.pill },
});
