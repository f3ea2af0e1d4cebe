import type { IconName } from '../../components/ui/Icon';
import type { StockMovementType } from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { isLowStock } from '../../utils/stock';

interface MovementLabels {
  action: string;
  pastTense: string;
  icon: IconName;
  tone: Tone;
}

export const MOVEMENT_TYPES: StockMovementType[] = ['receive', 'issue', 'adjust'];

export const MOVEMENT_LABELS: Record<StockMovementType, MovementLabels> = {
  receive: { action: 'Receive', pastTense: 'Received', icon: 'arrow-down', tone: 'primary' },
  issue: { action: 'Issue', pastTense: 'Issued', icon: 'arrow-up', tone: 'error' },
  adjust: { action: 'Adjust', pastTense: 'Counted', icon: 'options-outline', tone: 'info' },
};

/** Joins the words of `unit` with no-break spaces, so that it wraps as a whole. */
export function formatUnit(unit: string): string {
  return unit.replace(/ /g, '\u00A0');
}

export function formatQuantity(quantity: string, unit: string): string {
  return `${formatNumber(quantity)} ${formatUnit(unit)}`;
}

/** `quantity` is the entered one, so for a count it is the total and not the difference. */
export function describeMovement(
  { type, quantity }: { type: StockMovementType; quantity: string },
  unit: string,
): string {
  return `${MOVEMENT_LABELS[type].pastTense} ${formatQuantity(quantity, unit)}`;
}

/** Returns the flag of an item at or below its minimum. */
export function getLowStockFlag(item: {
  quantity: string;
  minQuantity: string;
  archived: boolean;
}): { label: string; tone: Tone } | undefined {
  if (item.archived || !isLowStock(item)) {
    return undefined;
  }
  return Number(item.quantity) > 0
    ? { label: 'Low', tone: 'warning' }
    : { label: 'Out of stock', tone: 'error' };
}
