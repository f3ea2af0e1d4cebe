import type { DecimalMark } from './imports.schemas.ts';

/** Digits may be grouped in threes, or in twos before the last three as in India. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};
const NEGATIVE_PATTERN = /^-(.+)$|^(.+)-$|^\((.+)\)$/;
/** In `250,-` the dash stands for no cents, not for a sign. */
const ZERO_FRACTION_DASH = /(?<=\d[.,])[-–]{1,2}(?!\d)/;

/** The value of a text under each decimal mark with which it is a number. */
type NumberReadings = Partial<Record<DecimalMark, number>>;

/** Reads `1.234,50`, `€ 1 234,50`, `(250)` and the like. `currency` is the one accepted code. */
export function listNumberReadings(text: string, currency: string): NumberReadings {
  const signedText = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/u, ' ')
    .replace(ZERO_FRACTION_DASH, '0')
    .replace(/[−–]/, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const sign = NEGATIVE_PATTERN.test(signedText) ? -1 : 1;
  const digits = (
    sign < 0 ? signedText.replace(NEGATIVE_PATTERN, '$1$2$3') : signedText.replace(/^\+/, '')
  ).trim();

  function readDigits(mark: DecimalMark): number | undefined {
    const [, whole = '', fraction = ''] = NUMBER_PATTERNS[mark].exec(digits) ?? [];
    return whole || fraction ? sign * Number(`${whole.replace(/\D/g, '')}.${fraction}`) : undefined;
  }
  return { point: readDigits('point'), comma: readDigits('comma') };
}

/** Returns the decimal mark that `readings` prove, as those of `12,5` do. */
export function getProvenMark({ point, comma }: NumberReadings): DecimalMark | undefined {
  if ((point === undefined) === (comma === undefined)) {
    return undefined;
  }
  return point === undefined ? 'comma' : 'point';
}

/** Returns `value` in units of its last decimal, or undefined if it has more decimals. */
export function scaleToInteger(value: number, decimalCount: number): number | undefined {
  const scaledValue = value * 10 ** decimalCount;
  const integer = Math.round(scaledValue);
  // A spreadsheet's arithmetic leaves binary rounding errors, as in 0.1 + 0.2.
  const tolerance = Math.max(1e-6, Math.abs(integer) * 1e-14);
  // Adding 0 turns -0 into 0.
  return Math.abs(scaledValue - integer) <= tolerance ? integer + 0 : undefined;
}
