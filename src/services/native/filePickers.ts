import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePickers } from '../files';

const TYPES_BY_KIND = {
  document: [types.pdf, types.images],
  // Providers also label a CSV file as plain text or as an Excel file.
  spreadsheet: [types.csv, types.xlsx, types.plainText, types.xls].flat(),
};

// A provider may withhold a file's type or size. The server then decides whether it is accepted.
export const nativeFilePickers: FilePickers = {
  async pickPhoto() {
    // The system's photo picker needs no permission.
    const { assets, errorCode, errorMessage } = await launchImageLibrary({ mediaType: 'photo' });
    if (errorCode) {
      throw new Error(`the photo picker failed with ${errorCode}: ${errorMessage}`);
    }
    const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
    return uri
      ? {
          uri,
          name: fileName ?? 'Photo.jpg',
          mimeType: type ?? 'image/jpeg',
          sizeBytes: fileSize ?? 0,
        }
      : null;
  },

  async pickFile(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({ type: TYPES_BY_KIND[kind] });
      return {
        uri,
        name: name ?? 'File',
        mimeType: type ?? 'application/octet-stream',
        sizeBytes: size ?? 0,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
