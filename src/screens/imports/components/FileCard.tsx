import type { ReactElement } from 'react';
import { Column, WrappingRow } from '../../../components/layout/Stacks';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { useFlexibleStyle } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { ImportPreview } from '../hooks/useImport';
import { FIELD_LABELS } from '../importLabels';
import { RowCounts } from './RowCounts';

interface FileCardProps {
  preview: ImportPreview;
  onReplace(): void;
}

export function FileCard({ preview: { file, report }, onReplace }: FileCardProps): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const { skippedRowNumbers } = report;
  const rowCount =
    report.newCount + report.changedCount + report.unchangedCount + report.faultyCount;
  const unresolvedColumn = report.columns.find(column => column.isUnresolved);
  return (
    <Card>
      <WrappingRow>
        <IconDisc icon="document-text-outline" tone="primary" />
        <Column gap="xs" style={flexibleStyle}>
          <Text variant="rowTitle" numberOfLines={2}>
            {file.name}
          </Text>
          {rowCount > 0 && (
            <Text variant="detail" color="textTertiary">
              {formatCount(rowCount, 'row')}
            </Text>
          )}
        </Column>
        <TextButton label="Replace" onPress={onReplace} />
      </WrappingRow>
      {rowCount > 0 ? (
        <RowCounts report={report} />
      ) : (
        <Notice
          tone="warning"
          message={
            unresolvedColumn
              ? `Choose the column for “${FIELD_LABELS[unresolvedColumn.field]}” below.`
              : 'There are no rows below the header.'
          }
        />
      )}
      {rowCount > 0 && rowCount === report.unchangedCount && (
        <Notice tone="primary" icon="checkmark-circle" message="This file changes nothing." />
      )}
      {skippedRowNumbers.length > 0 && (
        <Text variant="detail" color="textTertiary" numberOfLines={3}>
          {`Left out as a total or a repeated header: ${skippedRowNumbers.length > 1 ? 'rows' : 'row'} ${skippedRowNumbers.join(', ')}`}
        </Text>
      )}
    </Card>
  );
}
