import { hash, hashSync, verify } from '@node-rs/argon2';
import { generateToken } from '../../text/secrets.ts';

const UNMATCHABLE_HASH = hashSync(generateToken());

/** Keyboards encode the same accented letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash` as with one, so that timing reveals no account. */
export function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? UNMATCHABLE_HASH, normalizePassword(password));
}
