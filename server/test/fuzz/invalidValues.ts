import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';
import { SPECIAL_TEXTS } from './validValues.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const invalidScalar = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], { length: 1e9 }),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324),
  fc.constantFrom('a\0b', '\ud800', 'a'.repeat(10_001)),
  fc.constantFrom(
    NIL_UUID,
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '2027-13',
    '0000-01-01T00:00:00Z',
    'NaN',
    '1,5',
  ),
  fc.constantFrom(...SPECIAL_TEXTS),
);

/** Cursors that decode, with the sort key of another list or of none. */
export const forgedCursor = fc
  .tuple(invalidScalar, invalidScalar)
  .chain(([first, second]) =>
    fc.constantFrom(
      first,
      [first],
      [first, NIL_UUID],
      [first, 1],
      ['2027-01-01', second],
      [first, second, NIL_UUID],
    ),
  )
  .map(key => Buffer.from(JSON.stringify(key ?? null)).toString('base64url'));

/** Replaces `value`, or one value nested in it, with one of another type or out of range. */
export function buildCorruptedArbitrary(value) {
  const keys = isPlainObject(value) || Array.isArray(value) ? Object.keys(value) : [];
  if (keys.length === 0) {
    return invalidScalar;
  }
  const withCorruptedChild = fc
    .constantFrom(...keys)
    .chain(key =>
      buildCorruptedArbitrary(value[key]).map(child =>
        Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child },
      ),
    );
  return fc.oneof(invalidScalar, { arbitrary: withCorruptedChild, weight: 3 });
}

/** Generates copies of `bytes` that are cut short, or have other bytes in one position. */
export function buildDamagedFileArbitrary(bytes) {
  const insertion = fc.oneof(fc.uint8Array(), invalidScalar.map(String));
  return fc
    .tuple(fc.nat(bytes.length), insertion, fc.constantFrom(0, 1, 4, bytes.length))
    .map(
      ([index, inserted, removedCount]) =>
        new Blob([bytes.subarray(0, index), inserted, bytes.subarray(index + removedCount)]),
    );
}
