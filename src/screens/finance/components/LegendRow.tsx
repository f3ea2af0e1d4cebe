import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Stacks';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { radii, useTheme, type ColorName } from '../../../theme';
import { formatMoney } from '../../../utils/money';

interface LegendRowProps {
  label: string;
  color: ColorName;
  amountMinor: number;
}

export function LegendRow({ label, color, amountMinor }: LegendRowProps): ReactElement {
  const { company } = useCurrentMember();
  const backgroundColor = useTheme().colors[color];
  return (
    <Row accessible gap="sm">
      <View style={[styles.marker, { backgroundColor }]} />
      <Text variant="label" color="textSecondary" style={styles.label}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
});
