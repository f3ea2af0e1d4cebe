import { useState } from 'react';
import type { WebAuthnJson } from '../../../services/passkeys';
import { useServices } from '../../../services/services';
import type {
  PasskeyAssertion,
  PasskeyOptions,
  PasskeyRegistration,
} from '../../../state/api/generated/endpoints';

export interface CredentialMethod {
  usesPasskey: boolean;
  /** Whether the last passkey prompt ended without a passkey. */
  hasPromptFailed: boolean;
  /** Changes between passkey and password. It is undefined where only one of them is possible. */
  toggle?(): void;
  createPasskey(options: PasskeyOptions): Promise<PasskeyRegistration | null>;
  assertPasskey(options: PasskeyOptions): Promise<PasskeyAssertion | null>;
}

/** Starts with a passkey where one is possible, and changes to the password when a prompt fails. */
export function useCredentialMethod(
  { hasPasskey, hasPassword } = { hasPasskey: true, hasPassword: true },
): CredentialMethod {
  const { passkeys } = useServices();
  const canUsePasskey = hasPasskey && passkeys.isSupported();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [hasPromptFailed, setHasPromptFailed] = useState(false);

  async function awaitPrompt<Credential>(prompt: Promise<WebAuthnJson | null>) {
    let credential: WebAuthnJson | null = null;
    try {
      credential = await prompt;
      return credential as Credential | null;
    } finally {
      setHasPromptFailed(!credential);
      setPrefersPassword(!credential && hasPassword);
    }
  }

  function toggleMethod() {
    setHasPromptFailed(false);
    setPrefersPassword(!prefersPassword);
  }

  return {
    usesPasskey: canUsePasskey && !prefersPassword,
    hasPromptFailed,
    toggle: canUsePasskey && hasPassword ? toggleMethod : undefined,
    createPasskey: options => awaitPrompt(passkeys.createCredential(options)),
    assertPasskey: options => awaitPrompt(passkeys.getCredential(options)),
  };
}
