import type { ReactElement } from 'react';
import { Column, Row } from '../../../components/layout/Stacks';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { EXPORT_FORMATS, type ExportFormat } from '../exportFormats';

/** Shows the file of an export that offers no choices. */
export function FilePreview({
  fileName,
  format,
}: {
  fileName: string;
  format: ExportFormat;
}): ReactElement {
  const { label, detail, icon } = EXPORT_FORMATS[format];
  return (
    <Row style={useStyles().card}>
      <IconDisc icon={icon} tone="primary" />
      <Column gap="xs" isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="detail" color="textSecondary">{`${label} · ${detail}`}</Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.inset },
}));
