import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ApiRequest } from '../../../services/api';
import { useServices } from '../../../services/services';
import { requireUri } from '../../../state/files/requireUri';
import { useWorkspace } from '../../../state/hooks';
import { getStoragePath } from '../../../state/persistence/storagePaths';
import { EXPORT_FORMATS, type ExportFormat } from '../exportFormats';

/** The server sends the first byte of a PDF or a workbook only once it is complete. */
const IDLE_TIMEOUT_MS = 120_000;

interface FileExportRequest extends Pick<ApiRequest, 'url' | 'params'> {
  /** Without the extension. */
  fileName: string;
  format: ExportFormat;
}

export interface FileExport {
  /** The downloaded fraction. It stays 0 while the file's size is unknown. */
  progress: number;
  /** Downloads the file and opens the share sheet. */
  exportFile(request: FileExportRequest): Promise<void>;
  /** Makes a running `exportFile` resolve without sharing. Unmounting does the same. */
  cancelExport(): void;
}

export function useFileExport(): FileExport {
  const { fileStorage, sharing } = useServices();
  const { api, scope } = useWorkspace();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(undefined);
  const cancelExport = useCallback(() => abortController.current?.abort(), []);

  useEffect(() => cancelExport, [cancelExport]);

  async function exportFile({ url, params, fileName, format }: FileExportRequest) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const directory = `${getStoragePath(scope, 'cache')}/exports`;
    const path = `${directory}/${generateUuid()}.${format}`;
    const { locale } = new Intl.NumberFormat().resolvedOptions();
    setProgress(0);
    try {
      await api.download({
        url,
        params: { ...params, format, locale },
        path,
        signal,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
        onProgress: setProgress,
      });
      const uri = await requireUri(fileStorage, path);
      if (!signal.aborted) {
        const { mimeType } = EXPORT_FORMATS[format];
        await sharing.shareFile({ uri, name: `${fileName}.${format}`, mimeType });
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      // The directory also holds the partial file of an export during which the app was killed.
      await fileStorage.remove(directory);
    }
  }

  return { progress, exportFile, cancelExport };
}
