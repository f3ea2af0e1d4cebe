import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../storage';

const service = 'com.firmhand.app.tokens';

export const nativeTokenStorage: TokenStorage = {
  async load() {
    const credentials = await getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async save(tokens) {
    const result = await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service,
      // Readable without a prompt, also once the screen has locked, and never part of a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store service ${service}`);
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
