import type { ReactElement, ReactNode } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { SelectField } from '../../../components/forms/SelectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/ui/Card';
import { LIMITS } from '../../../state/api/generated/limits';
import { formatWeekdayDate } from '../../../utils/dates';
import { validateEnd, type LeaveForm } from '../hooks/useLeaveForm';
import { LEAVE_TYPES } from '../leaveLabels';
import { LeavePreviewPanel } from './LeavePreviewPanel';

const TYPE_OPTIONS = (['annual', 'sick', 'unpaid'] as const).map(value => ({
  value,
  label: `${LEAVE_TYPES[value].label} leave`,
}));

const DAY_PART_OPTIONS = [
  { value: 'whole', label: 'Whole day' },
  { value: 'morning', label: 'Morning only' },
  { value: 'afternoon', label: 'Afternoon only' },
] as const;

/** The server's rejections show beside the last day; a change to the period clears them. */
const PERIOD_RULES = { deps: 'end' } as const;

interface LeaveFieldsProps extends Pick<LeaveForm, 'form' | 'preview'> {
  /** Fields to show before the type. */
  children?: ReactNode;
}

export function LeaveFields({ form, preview, children }: LeaveFieldsProps): ReactElement {
  const { control } = form;
  const [type, start, end] = form.watch(['type', 'start', 'end']);
  const periodProps = { control, rules: PERIOD_RULES };

  function keepEndAfterStart() {
    const values = form.getValues();
    if (values.end < values.start) {
      form.setValue('end', values.start, { shouldDirty: true });
    }
  }

  return (
    <>
      <Card>
        {children}
        <SelectField {...periodProps} name="type" label="Type" options={TYPE_OPTIONS} />
        <DateField
          control={control}
          name="start"
          label="First day"
          rules={{ ...PERIOD_RULES, required: 'Choose the first day', onChange: keepEndAfterStart }}
        />
        <DateField
          control={control}
          name="end"
          label="Last day"
          minDate={start || undefined}
          rules={{ validate: validateEnd }}
        />
        {preview && <LeavePreviewPanel preview={preview} type={type} />}
        {!!start && start === end && (
          <SelectField {...periodProps} name="dayPart" label="Length" options={DAY_PART_OPTIONS} />
        )}
        {!!start && start < end && (
          <>
            <SwitchField
              {...periodProps}
              name="startsAtMidday"
              label="Start at midday"
              hint={`Half a day on ${formatWeekdayDate(start)}`}
            />
            <SwitchField
              {...periodProps}
              name="endsAtMidday"
              label="End at midday"
              hint={`Half a day on ${formatWeekdayDate(end)}`}
            />
          </>
        )}
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note (optional)"
          maxLength={LIMITS.CreateLeaveRequestInput.note.maxLength}
          multiline
        />
      </Card>
    </>
  );
}
