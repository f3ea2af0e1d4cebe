import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../src/components/modals/Sheet';
import { useSheet } from '../../../src/components/modals/useSheet';
import { Button } from '../../../src/components/ui/Button';
import type { DateDialogProps } from '../../../src/services/views';
import { fonts, useTheme } from '../../../src/theme';

export function DateDialog({
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DateDialogProps): ReactElement {
  const [date, setDate] = useState(value);
  const inputStyle = { padding: 14, font: `16px ${fonts.regular}`, colorScheme: useTheme().mode };
  return (
    <Sheet
      controller={useSheet(onCancel)}
      title="Choose a date"
      footer={<Button label="Done" isDisabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        min={minDate}
        max={maxDate}
        onChange={event => setDate(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}
