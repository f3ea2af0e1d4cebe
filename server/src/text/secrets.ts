import { hash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32, which has no I, L, O or U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 5;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function generateCodeGroup(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_GROUP_LENGTH }, pickCharacter).join('');
}

/** Generates a 50-bit code for a person to type, such as `7K3QD-M9XWA`. */
export function generateCode(): string {
  return `${generateCodeGroup()}-${generateCodeGroup()}`;
}

/** Hashes a code regardless of letter case, separators and look-alike characters. */
export function hashCode(code: string): Buffer {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashToken(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
