import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatShortDate } from '../../../utils/dates';
import { listPresetPeriods, type Period } from '../../../utils/periods';

interface StatementPeriodSheetProps {
  period: Period;
  onChange(period: Period): void;
  onClose(): void;
}

export function StatementPeriodSheet({
  period,
  onChange,
  onClose,
}: StatementPeriodSheetProps): ReactElement {
  const { today } = useCurrentMember();
  const sheet = useSheet(onClose);
  const { control, handleSubmit } = useForm({
    defaultValues: { from: period.from ?? `${today.slice(0, 7)}-01`, to: period.to ?? today },
  });

  function selectPeriod(selectedPeriod: Period) {
    onChange(selectedPeriod);
    sheet.close();
  }

  const selectDates = handleSubmit(({ from, to }) =>
    selectPeriod({
      label: `${formatShortDate(from, today)} – ${formatShortDate(to, today)}`,
      from,
      to,
    }),
  );

  return (
    <Sheet
      controller={sheet}
      title="Statement period"
      footer={<Button label="Show these dates" onPress={selectDates} />}
    >
      <ChipRow role="radiogroup" aria-label="Presets">
        {listPresetPeriods(today).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.label === period.label}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </ChipRow>
      <DateRangeFields control={control} fromName="from" toName="to" />
    </Sheet>
  );
}
