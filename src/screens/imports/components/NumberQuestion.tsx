import type { ReactElement } from 'react';
import { Column, Row, WrappingRow } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { PreviewProps } from '../hooks/useImport';

/** Asks how to read a number such as 1.234, and afterwards shows the answer. */
export function NumberQuestion({
  preview: { options, report },
  onChange,
}: PreviewProps): ReactElement | null {
  if (options.decimalMark) {
    return (
      <Notice
        icon="calculator-outline"
        message={`Numbers are read with a decimal ${options.decimalMark}.`}
        action={{ label: 'Change', onPress: () => onChange({ decimalMark: undefined }) }}
      />
    );
  }
  const fault = report.faults.find(({ cause }) => cause === 'ambiguous_number');
  if (!fault) {
    return null;
  }
  // The answers have no separator, so they read alike in every locale.
  const digits = Number(fault.value.replace(/\D/g, ''));
  const hasComma = fault.value.includes(',');
  return (
    <Card>
      <Row>
        <IconDisc icon="help" tone="warning" />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="section">{`How much is “${fault.value}”?`}</Text>
          <Text variant="detail" color="textTertiary">
            {`Row ${fault.rowNumber} can be read two ways. Your answer goes for every number like it.`}
          </Text>
        </Column>
      </Row>
      <WrappingRow>
        <Button
          label={`Exactly ${digits}`}
          variant="tinted"
          isFlexible
          onPress={() => onChange({ decimalMark: hasComma ? 'point' : 'comma' })}
        />
        <Button
          label={`About ${Math.round(digits / 1000)}`}
          variant="tinted"
          isFlexible
          onPress={() => onChange({ decimalMark: hasComma ? 'comma' : 'point' })}
        />
      </WrappingRow>
    </Card>
  );
}
