import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout/Stacks';
import { RowGroup } from '../../../components/lists/RowGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Text } from '../../../components/ui/Text';
import type { FinanceEntryDetail } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { spacing } from '../../../theme';
import { formatFullDate, formatFullTimestamp } from '../../../utils/dates';
import { describeOpeningSign, METHOD_LABELS } from '../financeLabels';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <PropertyRow label={label} value={value} />
    </View>
  );
}

function ParagraphRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="label" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Column>
  );
}

export function EntryDetails({ entry }: { entry: FinanceEntryDetail }): ReactElement {
  const { timeZone } = useCurrentMember().company;
  const getMemberName = useMemberNames();
  const { dueDate, method, description, voidedBy, voidedAt, voidReason } = entry;
  return (
    <>
      {voidedBy !== null && voidedAt !== null && (
        <RowGroup>
          <DetailRow label="Voided by" value={getMemberName(voidedBy)} />
          <DetailRow label="Voided on" value={formatFullTimestamp(voidedAt, timeZone)} />
          {voidReason !== null && <ParagraphRow label="Reason" value={voidReason} />}
        </RowGroup>
      )}
      <RowGroup>
        {entry.type === 'opening' && (
          <DetailRow label="Who owes" value={describeOpeningSign(entry.amountMinor)} />
        )}
        <DetailRow label="Date" value={formatFullDate(entry.date)} />
        {dueDate !== null && <DetailRow label="Due date" value={formatFullDate(dueDate)} />}
        {method !== null && <DetailRow label="Method" value={METHOD_LABELS[method]} />}
        {description !== null && <ParagraphRow label="Description" value={description} />}
        <DetailRow label="Recorded by" value={getMemberName(entry.userId)} />
        <DetailRow label="Recorded on" value={formatFullTimestamp(entry.createdAt, timeZone)} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
