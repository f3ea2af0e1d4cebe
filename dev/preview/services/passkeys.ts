import type { Passkeys } from '../../../src/services/passkeys';

export const browserPasskeys = { isSupported: () => false } as Passkeys;
