const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 6 });

/** Formats a number or a decimal string in the phone's locale. */
export function formatNumber(value: number | string): string {
  return numberFormat.format(Number(value));
}

/** Returns "+", a minus sign, or nothing for zero. Hermes lacks `signDisplay` on iOS. */
export function getSignPrefix(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}

export function formatSignedNumber(value: number): string {
  return getSignPrefix(value) + formatNumber(Math.abs(value));
}
