/** Options and credentials in WebAuthn's JSON form, passed between the server and the system. */
export type WebAuthnJson = Record<string, unknown>;

/** Both prompts resolve with null when the user cancels or has no passkey to offer. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
