import type { FileTransfer } from '../../../src/services/http/transport';
import type { Services } from '../../../src/services/services';

type FileServices = Pick<
  Services,
  'camera' | 'filePickers' | 'fileStorage' | 'imageResizer' | 'sharing'
> &
  Pick<Services['views'], 'PdfView'> & { fileTransfer: FileTransfer };

export const browserFileServices = {
  fileStorage: { remove: async (_path: string) => {} },
} as FileServices;
