export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** The app's private files. Paths are relative, because iOS moves the container on an update. */
export interface FileStorage {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Returns null if there is no file at `path`. */
  getUri(path: string): Promise<string | null>;
  /** Returns the names of the entries in `directory`. A missing directory has none. */
  listNames(directory: string): Promise<string[]>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Removes the copies that the pickers, the camera, the resizer and sharing leave elsewhere. */
  removeTemporaryFiles(): Promise<void>;
}

/** Each picker resolves with null when the user cancels. */
export interface FilePickers {
  pickPhoto(): Promise<LocalFile | null>;
  /** Does not read the file, so that the caller can reject it by its size first. */
  pickFile(kind: 'document' | 'spreadsheet'): Promise<LocalFile | null>;
}

export interface ImageResizer {
  /** Returns an upright JPEG whose longer side has at most `maxDimension` pixels. */
  compressImage(image: LocalFile, maxDimension: number): Promise<LocalFile>;
}

/** The system share sheet. A cancelled sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
}
