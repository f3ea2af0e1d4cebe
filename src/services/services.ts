import { createRequiredContext } from '../utils/createRequiredContext';
import type { Api, ApiOptions } from './api';
import type { Camera } from './camera';
import type { FilePickers, FileStorage, ImageResizer, Sharing } from './files';
import type { Passkeys } from './passkeys';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { PlatformViews } from './views';

export interface NetworkStatus {
  /** Reports the current state, then every change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Everything that depends on the platform. The entry point passes it to `<App>`. */
export interface Services {
  createApi(options: ApiOptions): Api;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  networkStatus: NetworkStatus;
  passkeys: Passkeys;
  camera: Camera;
  filePickers: FilePickers;
  imageResizer: ImageResizer;
  sharing: Sharing;
  /** Sets the theme of the system's dialogs and bars. `unspecified` follows the phone's setting. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  views: PlatformViews;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
