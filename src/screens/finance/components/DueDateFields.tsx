import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { DateField } from '../../../components/forms/DateField';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { addDays } from '../../../utils/dates';
import type { EntryFormValues } from '../hooks/useEntryForm';

const TERM_DAY_COUNTS = [14, 30, 60];

export function DueDateFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<EntryFormValues>;
}): ReactElement {
  const [date, dueDate] = useWatch({ control, name: ['date', 'dueDate'] });
  return (
    <>
      <DateField
        control={control}
        name="dueDate"
        label="Due date (optional)"
        placeholder="Due at once"
        minDate={date}
        isClearable
        rules={{
          validate: (value, values) =>
            !value || value >= values.date || 'The due date can’t be before the date',
        }}
      />
      <ChipRow role="radiogroup" aria-label="Payment term">
        {TERM_DAY_COUNTS.map(dayCount => (
          <Chip
            key={dayCount}
            label={`${dayCount} days`}
            isSelected={dueDate === addDays(date, dayCount)}
            onPress={() =>
              setValue('dueDate', addDays(date, dayCount), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
