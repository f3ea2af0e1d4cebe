import { useState, type ReactElement } from 'react';
import { Column, WrappingRow } from '../../../components/layout/Stacks';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import { useFlexibleStyle } from '../../../theme';
import { defineImportTemplateExport } from '../../exports/exportDefinitions';
import { ExportSheet } from '../../exports/ExportSheet';
import type { ImportKind } from '../importKinds';
import { FIELD_LABELS } from '../importLabels';

export function ImportIntro({ kind }: { kind: ImportKind }): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const [isTemplateOpen, setIsTemplateOpen] = useState(false);
  return (
    <>
      <Card>
        <WrappingRow align="flex-start">
          <IconDisc icon="grid-outline" tone="primary" size={52} />
          <Column gap="xs" style={flexibleStyle}>
            <Text role="heading" variant="section">
              Bring in your spreadsheet
            </Text>
            <Text variant="label" weight="regular" color="textSecondary">
              Use your own Excel or CSV file, or fill in the template. You’ll see a preview before
              anything is saved.
            </Text>
          </Column>
        </WrappingRow>
        <Button
          label="Share the template"
          icon="share-outline"
          variant="tinted"
          onPress={() => setIsTemplateOpen(true)}
        />
      </Card>
      <SectionTitle title="Columns" note="In any order" />
      <RowGroup>
        {kind.columnHints.map(({ field, hint, isRequired }) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            detail={hint}
            trailing={isRequired && <Badge label="Required" tone="primary" />}
          />
        ))}
      </RowGroup>
      {isTemplateOpen && (
        <ExportSheet
          definition={defineImportTemplateExport(kind.templateName, kind.url)}
          onClose={() => setIsTemplateOpen(false)}
        />
      )}
    </>
  );
}
