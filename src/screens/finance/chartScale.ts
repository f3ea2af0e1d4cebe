import { formatNumber } from '../../utils/numbers';

const ROUND_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];
const COMPACT_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** Returns the smallest round number that is at least `value`. */
export function calculateAxisMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 10)));
  return magnitude * (ROUND_MULTIPLES.find(multiple => multiple * magnitude >= value) ?? 10);
}

/** "2.5k". Hermes lacks compact notation on iOS. */
export function formatAxisLabel(value: number): string {
  const [divisor, suffix] = COMPACT_UNITS.find(([unit]) => value >= unit) ?? [1, ''];
  return formatNumber(value / divisor) + suffix;
}
