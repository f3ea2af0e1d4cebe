import { skipToken } from '@reduxjs/toolkit/query';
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
  useGetWorkingCalendarQuery,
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
  const form = useForm({ defaultValues: holiday ?? { date: '', name: '' } });
  const chosenDate = form.watch('date');
  const { currentData: calendar } = useGetWorkingCalendarQuery(
    chosenDate ? { year: dayjs(chosenDate).year() } : skipToken,
  );

  function validateUniqueDate(date: string) {
    const otherHoliday = calendar?.holidays.find(other => other.date === date);
    return otherHoliday ? `${otherHoliday.name} is already on this date` : true;
  }

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the holiday.',
    async save({ date, name }) {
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
          rules={{ required: 'Choose the date', validate: validateUniqueDate }}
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
