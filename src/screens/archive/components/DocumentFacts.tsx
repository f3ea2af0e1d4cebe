import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Badge } from '../../../components/ui/Badge';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { ArchiveDocument } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { spacing } from '../../../theme';
import { formatFullDate, formatFullTimestamp } from '../../../utils/dates';
import { describeFile, getExpiryBadge } from '../documentLabels';

interface FactRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Badges after the value. */
  children?: ReactNode;
}

function FactRow({ icon, label, value, children }: FactRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <IconDisc icon={icon} tone="neutral" size={36} />
      <Column isFlexible style={styles.text}>
        <Text variant="detail" color="textTertiary">
          {label}
        </Text>
        <Row style={styles.values}>
          {value !== undefined && (
            <Text variant="rowTitle" weight="medium" style={styles.value}>
              {value}
            </Text>
          )}
          {children}
        </Row>
      </Column>
    </Row>
  );
}

export function DocumentFacts({ document }: { document: ArchiveDocument }): ReactElement {
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { tags, expiryDate, restricted } = document;
  const expiryBadge = getExpiryBadge(expiryDate, today);
  return (
    <RowGroup>
      <FactRow icon="folder-outline" label="Folder" value={document.folder} />
      {tags.length > 0 && (
        <FactRow icon="pricetags-outline" label="Tags">
          {tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </FactRow>
      )}
      {expiryDate !== null && (
        <FactRow icon="time-outline" label="Expiry date" value={formatFullDate(expiryDate)}>
          {expiryBadge && <Badge {...expiryBadge} />}
        </FactRow>
      )}
      <FactRow
        icon={restricted ? 'lock-closed-outline' : 'people-outline'}
        label="Visible to"
        value={restricted ? 'Admins and finance only' : `Everyone at ${company.name}`}
      />
      <FactRow
        icon="person-outline"
        label={`Added ${formatFullTimestamp(document.at, company.timeZone)}`}
        value={getMemberName(document.uploadedBy)}
      />
      <FactRow icon="document-outline" label={describeFile(document)} value={document.fileName} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  text: { gap: 2 },
  values: { flexWrap: 'wrap', gap: 6 },
  value: { flexShrink: 1, maxWidth: '100%' },
});
