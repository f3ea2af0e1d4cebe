import { formatNumber } from './numbers';

/** `formatCount(2, 'item')` is "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/, 1).join('');
}

/** Orders by UTF-16 code unit, which suits ISO dates and timestamps. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
