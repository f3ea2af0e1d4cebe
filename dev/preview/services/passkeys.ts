import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { Passkeys, WebAuthnJson } from '../../../src/services/passkeys';

/** The prompt was cancelled, or the authenticator already has a passkey for the account. */
const EMPTY_RESULT_NAMES = ['NotAllowedError', 'AbortError', 'InvalidStateError'];

function readCredential(prompt: Promise<object>): Promise<WebAuthnJson | null> {
  return prompt.then(
    credential => ({ ...credential }),
    (error: Error) => (EMPTY_RESULT_NAMES.includes(error.name) ? null : Promise.reject(error)),
  );
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: options => readCredential(startRegistration({ optionsJSON: options as never })),
  getCredential: options => readCredential(startAuthentication({ optionsJSON: options as never })),
};
