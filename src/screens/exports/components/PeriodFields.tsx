import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../../components/forms/DateField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Column, Row } from '../../../components/layout/Stacks';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useSession } from '../../../state/session/sessionContext';
import { listPresetPeriods } from '../../../utils/periods';
import { CUSTOM_PERIOD_LABEL, type ExportValues } from '../hooks/useExportForm';

export function PeriodFields({ control }: { control: Control<ExportValues> }): ReactElement {
  const { today } = useSession();
  const { field } = useController({ control, name: 'periodLabel' });
  const labels = [...listPresetPeriods(today).map(preset => preset.label), CUSTOM_PERIOD_LABEL];
  return (
    <>
      <FieldFrame label="Period">
        <ChipRow role="radiogroup" aria-label="Period">
          {labels.map(label => (
            <Chip
              key={label}
              label={label}
              isSelected={label === field.value}
              onPress={() => field.onChange(label)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {field.value === CUSTOM_PERIOD_LABEL && (
        <Row align="flex-start">
          <Column isFlexible>
            <DateField control={control} name="from" label="From" rules={{ deps: 'to' }} />
          </Column>
          <Column isFlexible>
            <DateField
              control={control}
              name="to"
              label="To"
              rules={{
                validate: (to, { from }) => to >= from || 'The end can’t be before the start',
              }}
            />
          </Column>
        </Row>
      )}
    </>
  );
}
