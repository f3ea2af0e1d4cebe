import type { ReactElement } from 'react';
import { useQueuedWrite } from '../../components/feedback/useQueuedWrite';
import { FormScreen } from '../../components/forms/FormScreen';
import { useRecordId } from '../../components/forms/useRecordId';
import { LIMITS } from '../../state/api/generated/limits';
import { getFileExtension } from '../../state/files/fileTypes';
import { useFileIntake } from '../../state/files/useFileIntake';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { DocumentFields } from './components/DocumentFields';
import { UploadPreview } from './components/UploadPreview';
import { buildUploadWrite } from './documentWrites';
import { useDocumentForm } from './hooks/useDocumentForm';

const INPUT_LIMITS = LIMITS.CreateDocumentInput;

/** Drops a surrogate pair that the cut would split, because the server rejects half of one. */
function truncateText(text: string, { maxLength }: { maxLength: number }): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function NewDocumentScreen({ navigation, route }: ScreenProps<'NewDocument'>): ReactElement {
  const { source, files, folder, attachTo } = route.params;
  const id = useRecordId();
  const submitWrite = useQueuedWrite();
  const { storeFile } = useFileIntake();
  const isForEntry = attachTo?.recordType === 'entry';
  // The camera and the photo library generate names that mean nothing to the user.
  const pickedName =
    source === 'file' ? truncateText(files[0]?.name.trim() ?? '', INPUT_LIMITS.fileName) : '';
  const title = truncateText(
    pickedName.replace(/\.(pdf|jpe?g|png|heic)$/i, ''),
    INPUT_LIMITS.title,
  );

  const { form, submit, knownTags } = useDocumentForm(
    { title, folder, restricted: isForEntry },
    async values => {
      const combinesPages = files.length > 1;
      const extension = getFileExtension(
        combinesPages ? 'application/pdf' : String(files[0]?.mimeType),
      );
      const fileName = pickedName || `${values.title}.${extension}`;
      const input = { id, ...values, fileName, attachTo };
      const storedFiles = await Promise.all(files.map(file => storeFile(file, 'queue')));
      await submitWrite(buildUploadWrite({ input, files: storedFiles, combinesPages }));
      navigation.goBack();
    },
  );

  return (
    <FormScreen
      title="New document"
      submitLabel="Save document"
      submit={submit}
      hasChanges={source === 'scan' || form.formState.isDirty}
    >
      <UploadPreview
        title={
          source === 'scan' ? formatCount(files.length, 'scanned page') : pickedName || 'Photo'
        }
        files={files}
      />
      <DocumentFields form={form} knownTags={knownTags} isAlwaysRestricted={isForEntry} />
    </FormScreen>
  );
}
