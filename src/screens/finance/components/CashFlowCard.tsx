import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Stacks';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import type { FinanceMonth } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { spacing } from '../../../theme';
import { formatMonth } from '../../../utils/dates';
import { CashFlowChart } from './CashFlowChart';
import { LegendRow } from './LegendRow';

export function CashFlowCard({ months }: { months: FinanceMonth[] }): ReactElement {
  const { company } = useCurrentMember();
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedMonth = months[selectedIndex];
  return (
    <Card gap="sm">
      <SectionTitle title="Last 12 months" note={company.currency} />
      <CashFlowChart months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {selectedMonth && (
        <>
          <Row gap="xs" style={styles.stepper}>
            <Text variant="rowTitle" style={styles.month}>
              {formatMonth(selectedMonth.month)}
            </Text>
            <IconButton
              icon="chevron-back"
              label="Previous month"
              color="textSecondary"
              isDisabled={selectedIndex === 0}
              onPress={() => setSelectedIndex(selectedIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next month"
              color="textSecondary"
              isDisabled={selectedIndex === lastIndex}
              onPress={() => setSelectedIndex(selectedIndex + 1)}
            />
          </Row>
          <LegendRow
            label="Collections"
            color="primary"
            amountMinor={selectedMonth.collectionsMinor}
          />
          <LegendRow label="Payments" color="secondary" amountMinor={selectedMonth.paymentsMinor} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { marginRight: -spacing.md, marginVertical: -spacing.xs },
  month: { flex: 1 },
});
