import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { FieldFrame } from '../../../components/forms/FieldFrame';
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
        <DateRangeFields control={control} fromName="from" toName="to" />
      )}
    </>
  );
}
