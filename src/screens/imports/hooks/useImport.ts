import { useState } from 'react';
import { useAction, type Action } from '../../../components/feedback/useAction';
import { FailureError, hasFailureCode } from '../../../services/failure';
import type { LocalFile } from '../../../services/files';
import { useServices } from '../../../services/services';
import type { ImportField, ImportStockItemsApiArg } from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';
import { useWorkspace } from '../../../state/hooks';
import type { ImportKind, ImportReport } from '../importKinds';
import { useFileCopies } from './useFileCopies';

const MAX_FILE_BYTES = LIMITS.StockImportReport.sizeBytes.maximum;
/** The server answers only when it has read and stored every row. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

interface ImportOptions extends Omit<ImportStockItemsApiArg, 'body' | 'dryRun' | 'columns'> {
  columns?: Partial<Record<ImportField, number | null>>;
}

/** A file, the user's choices, and what the server would store with them. */
export interface ImportPreview {
  file: LocalFile;
  options: ImportOptions;
  report: ImportReport;
}

export interface PreviewProps {
  preview: ImportPreview;
  onChange(changes: ImportOptions): void;
}

export interface ImportFlow {
  preview: ImportPreview | null;
  /** What was stored. */
  result: ImportReport | null;
  /** The uploaded fraction of the running request. */
  progress: number;
  isBusy: boolean;
  chooseFile: Action<[]>;
  changeOptions: Action<[ImportPreview, ImportOptions]>;
  confirm: Action<[]>;
}

export function useImport({ url }: ImportKind): ImportFlow {
  const { filePickers } = useServices();
  const { api } = useWorkspace();
  const copyFile = useFileCopies();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [result, setResult] = useState<ImportReport | null>(null);
  const [progress, setProgress] = useState(0);

  function uploadFile(file: LocalFile, options: ImportOptions, dryRun: boolean) {
    const columns = Object.entries(options.columns ?? {})
      .map(([field, index]) => `${field}:${index ?? ''}`)
      .join(',');
    return api
      .upload<ImportReport>({
        url,
        file,
        params: { ...options, columns, dryRun },
        idleTimeoutMs: IDLE_TIMEOUT_MS,
        onProgress: setProgress,
      })
      .finally(() => setProgress(0));
  }

  async function loadPreview(file: LocalFile, options: ImportOptions) {
    setPreview({ file, options, report: await uploadFile(file, options, true) });
  }

  const chooseFile = useAction('Couldn’t read the file.', async () => {
    const file = await filePickers.pickFile('spreadsheet');
    if (!file) {
      return;
    }
    if (file.sizeBytes > MAX_FILE_BYTES) {
      const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`;
      throw new FailureError({ code: 'import_too_large', status: 413, message });
    }
    await loadPreview(await copyFile(file), {});
  });

  const changeOptions = useAction(
    'Couldn’t update the preview.',
    ({ file, options }: ImportPreview, changes: ImportOptions) =>
      loadPreview(file, { ...options, ...changes }),
  );

  const confirm = useAction('Couldn’t import the file.', async () => {
    if (!preview) {
      return;
    }
    try {
      setResult(await uploadFile(preview.file, preview.options, false));
    } catch (error) {
      // A colleague's change since the preview has made a row faulty.
      if (hasFailureCode(error, 'import_has_errors')) {
        await loadPreview(preview.file, preview.options);
      }
      throw error;
    }
  });

  const isBusy = [chooseFile, changeOptions, confirm].some(action => action.isRunning);
  return { preview, result, progress, isBusy, chooseFile, changeOptions, confirm };
}
