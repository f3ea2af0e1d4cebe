import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { Meter } from '../../../components/ui/Meter';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../utils/numbers';
import type { ImportReport } from '../importKinds';
import { STATUS_BADGES } from '../importLabels';

export function RowCounts({ report }: { report: ImportReport }): ReactElement {
  const groups = [
    { ...STATUS_BADGES.new, count: report.newCount },
    { ...STATUS_BADGES.changed, count: report.changedCount },
    { ...STATUS_BADGES.unchanged, count: report.unchangedCount },
  ];
  if (report.faultyCount > 0) {
    groups.push({ label: 'To fix', tone: 'error', count: report.faultyCount });
  }
  const rowCount = sumBy(groups, 'count');
  return (
    <Column>
      <Meter
        height={8}
        segments={groups
          .filter(({ count }) => count > 0)
          .map(({ count, tone }) => ({ fraction: count / rowCount, color: tone }))}
      />
      <Row style={styles.groups}>
        {groups.map(({ label, tone, count }) => (
          <View key={label} accessible style={styles.group}>
            <Text variant="figure" color={count > 0 ? tone : 'textTertiary'} isTabular>
              {formatNumber(count)}
            </Text>
            <Text variant="detail" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { flexWrap: 'wrap' },
  group: { flexGrow: 1, minWidth: 56, alignItems: 'center' },
});
