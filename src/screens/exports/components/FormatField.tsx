import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Row, WrappingRow } from '../../../components/layout/Stacks';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles, radii, spacing, useFlexibleStyle } from '../../../theme';
import { EXPORT_FORMATS, type ExportFormat } from '../exportFormats';
import type { ExportValues } from '../hooks/useExportForm';

interface FormatFieldProps {
  control: Control<ExportValues>;
  formats: ExportFormat[];
}

export function FormatField({ control, formats }: FormatFieldProps): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const styles = useStyles();
  const { field } = useController({ control, name: 'format' });
  return (
    <FieldFrame label="Format">
      <WrappingRow role="radiogroup" aria-label="Format" gap="sm" align="stretch">
        {formats.map(format => {
          const { label, detail, icon } = EXPORT_FORMATS[format];
          const isSelected = format === field.value;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(format)}
              style={[styles.tile, flexibleStyle, isSelected && styles.selected]}
            >
              <Icon name={icon} size={24} color={isSelected ? 'primary' : 'textSecondary'} />
              <Row gap="xs">
                {isSelected && <Icon name="checkmark-circle" size={16} color="primary" />}
                <Text variant="rowTitle">{label}</Text>
              </Row>
              <Text variant="detail" color="textSecondary" align="center">
                {detail}
              </Text>
            </Touchable>
          );
        })}
      </WrappingRow>
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
