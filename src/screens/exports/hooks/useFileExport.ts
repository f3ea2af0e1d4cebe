import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ApiRequest } from '../../../services/api';
import { rethrowAsStorageError } from '../../../services/failure';
import { useServices } from '../../../services/services';
import { useWorkspace } from '../../../state/hooks';
import { getStoragePath } from '../../../state/persistence/storagePaths';
import { useIsMounted } from '../../../utils/useIsMounted';
import { EXPORT_FORMATS, type ExportFormat } from '../exportFormats';

/** The server sends the first byte of a PDF or a workbook only once it is complete. */
const IDLE_TIMEOUT_MS = 120_000;

interface FileExportRequest extends Pick<ApiRequest, 'url' | 'params'> {
  /** Without the extension. */
  fileName: string;
  format: ExportFormat;
}

interface FileExport {
  /** The downloaded fraction. It stays 0 while the file's size is unknown. */
  progress: number;
  exportFile(request: FileExportRequest): Promise<void>;
}

/** Downloads a file and opens the share sheet, unless the caller has unmounted by then. */
export function useFileExport(): FileExport {
  const { fileStorage, sharing } = useServices();
  const { api, scope } = useWorkspace();
  const [progress, setProgress] = useState(0);
  const isMounted = useIsMounted();

  async function exportFile({ url, params, fileName, format }: FileExportRequest) {
    const path = `${getStoragePath(scope, 'cache')}/exports/${generateUuid()}.${format}`;
    const { locale } = new Intl.NumberFormat().resolvedOptions();
    setProgress(0);
    try {
      await api.download({
        url,
        params: { ...params, format, locale },
        path,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
        onProgress: setProgress,
      });
      const uri =
        (await fileStorage.getUri(path)) ?? rethrowAsStorageError(`no file at path ${path}`);
      if (isMounted()) {
        await sharing.shareFile({
          uri,
          name: `${fileName}.${format}`,
          mimeType: EXPORT_FORMATS[format].mimeType,
        });
      }
    } finally {
      await fileStorage.remove(path);
    }
  }

  return { progress, exportFile };
}
