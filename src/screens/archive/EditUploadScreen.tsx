import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQueuedWrite } from '../../components/feedback/useQueuedWrite';
import { FormScreen } from '../../components/forms/FormScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { describeFailure } from '../../state/api/failureMessages';
import { LOCAL_STATE } from '../../state/api/loadState';
import { useRejectedWrite } from '../../state/offlineQueue/useRejectedWrite';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { DocumentFields } from './components/DocumentFields';
import { UploadPreview } from './components/UploadPreview';
import { buildUploadWrite, type QueuedUpload } from './documentWrites';
import { useDocumentForm } from './hooks/useDocumentForm';

/** Removes from a rejected upload what the form has no field for, and says so in `message`. */
function correctUpload({ payload: { input }, failure }: QueuedUpload, canSeeFinance: boolean) {
  if (input.restricted && !canSeeFinance) {
    const attachTo = input.attachTo?.recordType === 'entry' ? undefined : input.attachTo;
    return {
      input: { ...input, restricted: false, attachTo },
      message:
        'Your role can no longer restrict documents. If you save this one, everyone in the company can see it in the archive.',
    };
  }
  if (input.attachTo && failure?.code === 'not_found') {
    return {
      input: { ...input, attachTo: undefined },
      message: 'The record this was meant for doesn’t exist. Saving adds it to the archive only.',
    };
  }
  return { input, message: failure && describeFailure(failure) };
}

function EditUploadForm({ upload }: { upload: QueuedUpload }): ReactElement {
  const navigation = useNavigation();
  const submitWrite = useQueuedWrite();
  const { input, message } = correctUpload(upload, useCurrentMember().canSeeFinance);
  const { form, submit, knownTags } = useDocumentForm(input, async values => {
    await submitWrite(
      buildUploadWrite({ ...upload.payload, input: { ...input, ...values } }),
      upload,
    );
    navigation.goBack();
  });
  return (
    <FormScreen
      title="Edit upload"
      submitLabel="Save document"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      {message !== undefined && <Notice tone="warning" icon="alert-circle" message={message} />}
      <UploadPreview title={input.fileName} files={upload.payload.files} />
      <DocumentFields
        form={form}
        knownTags={knownTags}
        isAlwaysRestricted={input.attachTo?.recordType === 'entry'}
      />
    </FormScreen>
  );
}

export function EditUploadScreen({ route }: ScreenProps<'EditUpload'>): ReactElement {
  const upload = useRejectedWrite(route.params.rejectedWriteId, ['createDocument']);
  return upload ? (
    <EditUploadForm upload={upload} />
  ) : (
    <MissingRecordScreen title="Edit upload" state={LOCAL_STATE} />
  );
}
