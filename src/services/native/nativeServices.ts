import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { createHttpApi } from '../http/httpApi';
import type { Services } from '../services';
import { getApiUrl } from './apiUrl';
import { nativeCamera } from './camera';
import { DateDialog } from './DateDialog';
import { nativeFilePickers } from './filePickers';
import { nativeFileStorage } from './fileStorage';
import { nativeFileTransfer } from './fileTransfer';
import { Gradient } from './Gradient';
import { nativeImageResizer } from './imageResizer';
import { createNetworkStatus } from './networkStatus';
import { nativePasskeys } from './passkeys';
import { PdfView } from './PdfView';
import { nativeSharing } from './sharing';
import { nativeTokenStorage } from './tokenStorage';

// Babel replaces the variable with its value at build time.
declare const process: { env: { FIRMHAND_API_URL?: string } };

const baseUrl = getApiUrl(process.env.FIRMHAND_API_URL, __DEV__);

export const nativeServices: Services = {
  createApi: options =>
    createHttpApi(
      { baseUrl, tokenStorage: nativeTokenStorage, fileTransfer: nativeFileTransfer },
      options,
    ),
  tokenStorage: nativeTokenStorage,
  keyValueStorage: createAsyncStorage('firmhand'),
  fileStorage: nativeFileStorage,
  networkStatus: createNetworkStatus(baseUrl),
  passkeys: nativePasskeys,
  camera: nativeCamera,
  filePickers: nativeFilePickers,
  imageResizer: nativeImageResizer,
  sharing: nativeSharing,
  setColorScheme: Appearance.setColorScheme,
  views: { Gradient, DateDialog, PdfView },
};
