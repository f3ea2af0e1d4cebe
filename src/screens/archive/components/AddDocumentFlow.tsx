import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { CameraCapture } from '../../../components/files/CameraCapture';
import { ActionSheet, type SheetAction } from '../../../components/modals/ActionSheet';
import type { LocalFile } from '../../../services/files';
import { useServices } from '../../../services/services';
import { useFileIntake } from '../../../state/files/useFileIntake';
import type { DocumentContent, DocumentDestination } from '../../../types/routes/archive';

export type AddDocumentStep = 'menu' | 'scan' | undefined;

interface AddDocumentFlowProps {
  title: string;
  step: AddDocumentStep;
  onStepChange(step: AddDocumentStep): void;
  destination: DocumentDestination;
  extraAction?: SheetAction;
}

/** Gets a scan, a photo or a file, and opens the form for it. */
export function AddDocumentFlow({
  title,
  step,
  onStepChange,
  destination,
  extraAction,
}: AddDocumentFlowProps): ReactElement | null {
  const navigation = useNavigation();
  const { filePickers } = useServices();
  const { prepareFile } = useFileIntake();
  const closeFlow = () => onStepChange(undefined);

  async function openForm(source: DocumentContent['source'], originals: LocalFile[]) {
    const files: LocalFile[] = [];
    // One at a time, because each decoded picture takes tens of megabytes.
    for (const original of originals) {
      files.push(await prepareFile(original));
    }
    closeFlow();
    navigation.navigate('NewDocument', { source, files, ...destination });
  }

  const addScan = useAction('Couldn’t add the scan.', (pages: LocalFile[]) =>
    openForm('scan', pages),
  );
  const addPick = useAction('Couldn’t add the file.', async (source: 'photo' | 'file') => {
    const file = await (source === 'photo'
      ? filePickers.pickPhoto()
      : filePickers.pickFile('document'));
    if (file) {
      await openForm(source, [file]);
    }
  });

  if (step === 'scan') {
    return (
      <CameraCapture
        mode="pages"
        alternative={{ label: 'Choose a file instead', onPress: () => addPick.run('file') }}
        isBusy={addScan.isRunning}
        onDone={addScan.run}
        onClose={closeFlow}
      />
    );
  }
  if (step === 'menu') {
    return (
      <ActionSheet
        title={title}
        onClose={closeFlow}
        actions={[
          {
            title: 'Scan',
            detail: 'One page or several, with the camera',
            icon: 'scan-outline',
            onPress: () => onStepChange('scan'),
          },
          {
            title: 'Choose a photo',
            detail: 'From your photo library',
            icon: 'image-outline',
            tone: 'info',
            onPress: () => addPick.run('photo'),
          },
          {
            title: 'Choose a file',
            detail: 'PDF or image, up to 25 MB',
            icon: 'document-outline',
            tone: 'secondary',
            onPress: () => addPick.run('file'),
          },
          extraAction,
        ]}
      />
    );
  }
  return null;
}
