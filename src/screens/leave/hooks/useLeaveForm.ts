import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import {
  usePreviewLeaveRequestQuery,
  type CreateLeaveRequestInput,
  type LeavePreview,
  type LeaveType,
} from '../../../state/api/generated/endpoints';
import { getQueryState, type LoadState } from '../../../state/api/loadState';
import { addDays } from '../../../utils/dates';

const MAX_PERIOD_DAYS = 366;

export interface LeaveFormValues {
  userId: string;
  type: LeaveType;
  start: string;
  end: string;
  /** Applies to a single date; the two midday flags apply to a longer period. */
  dayPart: 'whole' | 'morning' | 'afternoon';
  startsAtMidday: boolean;
  endsAtMidday: boolean;
  note: string;
}

interface LeaveFormOptions {
  defaultValues: Pick<LeaveFormValues, 'userId' | 'type' | 'start' | 'end'>;
  failureTitle: string;
  save(input: CreateLeaveRequestInput, userId: string): Promise<void>;
}

export interface LeaveForm {
  form: UseFormReturn<LeaveFormValues>;
  submit: Action<[]>;
  /** Undefined until the member and a valid period are chosen. */
  preview?: LoadState & { data?: LeavePreview };
}

export function validateEnd(end: string, { start }: LeaveFormValues): true | string {
  if (!end) {
    return 'Choose the last day';
  }
  if (end < start) {
    return 'The last day can’t be before the first';
  }
  return !start || end < addDays(start, MAX_PERIOD_DAYS) || 'Leave can last a year at most';
}

function buildPeriod({ type, start, end, dayPart, startsAtMidday, endsAtMidday }: LeaveFormValues) {
  const halfDays =
    start === end
      ? { startsAtMidday: dayPart === 'afternoon', endsAtMidday: dayPart === 'morning' }
      : { startsAtMidday, endsAtMidday };
  return { type, start, end, ...halfDays };
}

export function useLeaveForm({ defaultValues, failureTitle, save }: LeaveFormOptions): LeaveForm {
  const id = useRecordId();
  const form = useForm<LeaveFormValues>({
    defaultValues: {
      ...defaultValues,
      dayPart: 'whole',
      startsAtMidday: false,
      endsAtMidday: false,
      note: '',
    },
  });
  const draft = form.watch();
  const canPreview = !!draft.userId && !!draft.start && validateEnd(draft.end, draft) === true;
  const previewQuery = usePreviewLeaveRequestQuery(
    canPreview ? { ...buildPeriod(draft), userId: draft.userId } : skipToken,
  );
  const submit = useSubmit(form, {
    failureTitle,
    fieldByCode: { not_enough_leave: 'end', leave_overlap: 'end', no_working_days: 'end' },
    save: values => save({ id, ...buildPeriod(values), note: values.note }, values.userId),
  });
  return { form, submit, preview: canPreview ? getQueryState(previewQuery) : undefined };
}
