import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';
import type { Passkeys, WebAuthnJson } from '../passkeys';

/** The library also reports support on iOS 15, where passkeys are only a developer preview. */
const MIN_IOS_VERSION = 16;

/** The library's codes for a prompt that worked but yielded no passkey. */
const EMPTY_RESULT_CODES = [
  'UserCancelled',
  'Interrupted',
  'TimedOut',
  'NoCredentials',
  'NoCreateOption',
  'NotSupported',
  'CredentialAlreadyExists',
];

async function readCredential(
  prompt: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<WebAuthnJson | null> {
  try {
    const { id, rawId = id, type = 'public-key', response } = await prompt;
    return { id, rawId, type, response };
  } catch (rejection) {
    const { error: code, message } = rejection as PasskeyError;
    if (EMPTY_RESULT_CODES.includes(code)) {
      return null;
    }
    throw new Error(`passkey prompt failed with ${code}: ${message}`);
  }
}

export const nativePasskeys: Passkeys = {
  isSupported: () =>
    Platform.OS === 'ios'
      ? parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
      : Passkey.isSupported(),
  createCredential: options =>
    readCredential(Passkey.create(options as object as PasskeyCreateRequest)),
  getCredential: options => readCredential(Passkey.get(options as object as PasskeyGetRequest)),
};
