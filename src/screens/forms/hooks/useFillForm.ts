import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { presentToast } from '../../../components/feedback/toasts';
import type { Action } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import { convertToFailure, type Failure } from '../../../state/api/failure';
import { describeFailure } from '../../../state/api/failureMessages';
import type { FormVersion } from '../../../state/api/generated/endpoints';
import { useWorkspace } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { formDraftRemoved, selectFormDraft } from '../../../state/slices/draftsSlice';
import { useIsMounted } from '../../../utils/useIsMounted';
import { convertToInputs, restoreInputs, type FillFormValues } from '../answerInputs';
import { buildSubmissionWrite } from '../queuedSubmissions';
import { useDraftSaving } from './useDraftSaving';

export interface FillFormOptions {
  templateId: string;
  version: FormVersion;
  /** The submission that the form corrects. The template's draft is then left alone. */
  rejectedWrite?: QueuedWrite<'createFormSubmission'>;
}

interface FillForm {
  form: UseFormReturn<FillFormValues>;
  submit: Action<[]>;
  /** Whether the answers come from a draft of an earlier version. */
  isDraftOutdated: boolean;
}

/** Returns whether `failure` names any field. */
function markRejectedFields(
  { setError }: Pick<FillForm['form'], 'setError'>,
  { fields }: FormVersion,
  failure: Failure,
): boolean {
  const indexes = fields.flatMap(({ key }, index) =>
    failure.fieldErrors?.[`values.${key}`] ? index : [],
  );
  indexes.forEach(index => setError(`inputs.${index}`, { message: describeFailure(failure) }));
  return indexes.length > 0;
}

export function useFillForm(
  { templateId, version, rejectedWrite }: FillFormOptions,
  onSubmitted: () => void,
): FillForm {
  const { store } = useWorkspace();
  const submitWrite = useQueuedWrite();
  const newId = useRecordId();
  const isMounted = useIsMounted();
  const [draft] = useState(() =>
    rejectedWrite ? undefined : selectFormDraft(store.getState(), templateId),
  );
  const form = useForm<FillFormValues>({
    // Only typed fields can take the focus, so the screen scrolls to the first error instead.
    shouldFocusError: false,
    defaultValues: {
      inputs: rejectedWrite
        ? convertToInputs(version.fields, rejectedWrite.payload)
        : restoreInputs(version.fields, draft),
    },
  });
  useDraftSaving(form, { templateId, version, isEnabled: !rejectedWrite });

  const { setError } = form;
  useEffect(() => {
    if (rejectedWrite?.failure) {
      markRejectedFields({ setError }, version, rejectedWrite.failure);
    }
  }, [setError, version, rejectedWrite]);

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t submit the form.',
    async save({ inputs }) {
      const write = buildSubmissionWrite(rejectedWrite?.recordId ?? newId, templateId, {
        version,
        inputs,
      });
      try {
        const { isSent, failure } = await submitWrite(write, rejectedWrite);
        if (!failure) {
          presentToast(
            isSent
              ? { kind: 'success', title: 'Form submitted' }
              : { kind: 'pending', title: 'Saved. It will be sent automatically.' },
          );
        }
      } catch (error) {
        if (markRejectedFields(form, version, convertToFailure(error))) {
          return;
        }
        throw error;
      }
      // Once this form has closed, the template's draft may belong to a newer one.
      if (!rejectedWrite && isMounted()) {
        store.dispatch(formDraftRemoved(templateId));
      }
      onSubmitted();
    },
  });

  return { form, submit, isDraftOutdated: !!draft && draft.version.version !== version.version };
}
