import type { Config } from '../../config.ts';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS signs the server's origin. Android signs the hash of the app's signing certificate. */
export function getExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map(fingerprint => {
    const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
  });
  return [new URL(config.PUBLIC_URL).origin, ...androidOrigins];
}
