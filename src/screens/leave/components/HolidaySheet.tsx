import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { requireText } from '../../../components/forms/validators';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import {
  generatedApi,
  useSetHolidayMutation,
  type Holiday,
} from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';
import { formatFullDate } from '../../../utils/dates';

interface HolidaySheetProps {
  /** The holiday to rename. Without it, the sheet adds one. */
  holiday?: Holiday;
  onSaved(date: string): void;
  onClose(): void;
}

export function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [setHoliday] = useSetHolidayMutation();
  const [fetchCalendar] = generatedApi.endpoints.getWorkingCalendar.useLazyQuery();
  const form = useForm({ defaultValues: holiday ?? { date: '', name: '' } });

  async function findHoliday(date: string) {
    const { holidays } = await fetchCalendar({ year: dayjs(date).year() }).unwrap();
    return holidays.find(other => other.date === date);
  }

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the holiday.',
    async save({ date, name }) {
      const otherHoliday = !holiday && (await findHoliday(date));
      // A retry after a lost response finds its own holiday.
      if (otherHoliday && otherHoliday.name !== name.trim()) {
        form.setError('date', { message: `${otherHoliday.name} is already on this date` });
        return;
      }
      await setHoliday({ date, setHolidayInput: { name } }).unwrap();
      onSaved(date);
      sheet.close();
    },
  });

  return (
    <Sheet
      controller={sheet}
      title={holiday ? 'Rename holiday' : 'New holiday'}
      subtitle={holiday && formatFullDate(holiday.date)}
      hasChanges={form.formState.isDirty}
      footer={<Button label="Save holiday" isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ConnectionNotice subject="Saving a holiday" />
      {!holiday && (
        <DateField
          control={form.control}
          name="date"
          label="Date"
          rules={{ required: 'Choose the date' }}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        rules={{ validate: requireText('Enter a name') }}
        maxLength={LIMITS.SetHolidayInput.name.maxLength}
        autoCapitalize="words"
        autoFocus={!!holiday}
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
    </Sheet>
  );
}
