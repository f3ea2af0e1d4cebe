import { v4 as generateUuid } from 'uuid';
import { FailureError, rethrowAsStorageError } from '../../services/failure';
import type { LocalFile } from '../../services/files';
import { useServices } from '../../services/services';
import { LIMITS } from '../api/generated/limits';
import { useWorkspace } from '../hooks';
import { getStoragePath } from '../persistence/storagePaths';
import { getFileExtension, isImageType } from './fileTypes';

const MAX_FILE_BYTES = LIMITS.UploadedFile.sizeBytes.maximum;
/** An A4 page at 200 dpi, at which small print stays legible. */
const MAX_IMAGE_DIMENSION = 2340;
/** A file of unknown type is let through: the server decides by its bytes. */
const DOCUMENT_MIME_TYPES = ['application/pdf', 'application/octet-stream'];

/** A file in `FileStorage`. It is plain data, so a draft or a queued write can hold it. */
export interface StoredFile extends Omit<LocalFile, 'uri'> {
  path: string;
}

interface FileIntake {
  /** Checks a picked or captured file before it is read, and compresses an image to a JPEG. */
  prepareFile(file: LocalFile): Promise<LocalFile>;
  /** Copies a prepared file into the app's own storage, where it survives a restart. */
  storeFile(file: LocalFile, area: 'queue' | 'drafts'): Promise<StoredFile>;
}

function rejectFileType(cause: unknown): never {
  throw new FailureError({ code: 'unsupported_file_type', status: 415, message: String(cause) });
}

/** Rejections carry the code and status that the server would give the same file. */
export function useFileIntake(): FileIntake {
  const { fileStorage, imageResizer } = useServices();
  const { scope } = useWorkspace();

  return {
    async prepareFile(file) {
      if (file.sizeBytes > MAX_FILE_BYTES) {
        const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`;
        throw new FailureError({ code: 'file_too_large', status: 413, message });
      }
      if (DOCUMENT_MIME_TYPES.includes(file.mimeType)) {
        return file;
      }
      if (!isImageType(file.mimeType)) {
        rejectFileType(`mimeType ${file.mimeType} is neither a PDF nor an image`);
      }
      const image = await imageResizer
        .compressImage(file, MAX_IMAGE_DIMENSION)
        .catch(rejectFileType);
      return { ...image, name: file.name.replace(/\.(png|hei[cf]|webp|gif)$/i, '.jpg') };
    },
    async storeFile({ uri, ...file }, area) {
      const path = `${getStoragePath(scope, area)}/${generateUuid()}.${getFileExtension(file.mimeType)}`;
      await fileStorage.copyFile(uri, path).catch(rethrowAsStorageError);
      return { ...file, path };
    },
  };
}
