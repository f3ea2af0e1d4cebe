import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { TransferProgress } from '../../components/feedback/TransferProgress';
import { FieldError } from '../../components/forms/FieldFrame';
import { Sheet } from '../../components/modals/Sheet';
import { useSheet } from '../../components/modals/useSheet';
import { Button } from '../../components/ui/Button';
import { FontScaleLimit } from '../../components/ui/Text';
import { FilePreview } from './components/FilePreview';
import { FormatField } from './components/FormatField';
import { PeriodFields } from './components/PeriodFields';
import type { ExportDefinition } from './exportDefinitions';
import { EXPORT_FORMATS } from './exportFormats';
import { useExportForm } from './hooks/useExportForm';

interface ExportSheetProps {
  definition: ExportDefinition;
  onClose(): void;
}

/** Asks for the format and the period, downloads the file and opens the system's share sheet. */
export function ExportSheet({ definition, onClose }: ExportSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { form, submit, progress, cancelExport } = useExportForm(definition, () => sheet.close());
  const limitMessage = form.formState.errors.root?.message;

  // The sheet stays mounted while it slides out, which is long enough for a download to finish.
  function dismissSheet() {
    cancelExport();
    sheet.close();
  }

  return (
    <Sheet
      controller={{ ...sheet, close: dismissSheet }}
      title={definition.title}
      subtitle={definition.description}
      footer={
        <>
          <FontScaleLimit>
            <ConnectionNotice subject="Exporting" />
            {limitMessage !== undefined && <FieldError message={limitMessage} />}
            {submit.isRunning && (
              <TransferProgress
                label={
                  progress > 0 ? 'Downloading…' : 'Preparing the file. Closing this cancels it.'
                }
                fraction={progress}
              />
            )}
          </FontScaleLimit>
          <Button
            label={`Share ${EXPORT_FORMATS[form.watch('format')].label} file`}
            icon="share-outline"
            isLoading={submit.isRunning}
            onPress={submit.run}
          />
        </>
      }
    >
      {definition.formats.length > 1 ? (
        <FormatField control={form.control} formats={definition.formats} />
      ) : (
        <FilePreview fileName={definition.fileName} format={definition.formats[0]} />
      )}
      {definition.initialPeriod && <PeriodFields control={form.control} />}
    </Sheet>
  );
}
