import type { IconName } from '../../components/ui/Icon';
import type {
  CurrentAccountKind,
  FinanceEntryType,
  FinanceMethod,
} from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';
import { formatMoney, type Currency } from '../../utils/money';

interface EntryLabels {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

export const ENTRY_LABELS: Record<FinanceEntryType, EntryLabels> = {
  collection: {
    title: 'Collection',
    detail: 'Money you received',
    icon: 'arrow-down',
    tone: 'primary',
  },
  payment: { title: 'Payment', detail: 'Money you paid', icon: 'arrow-up', tone: 'error' },
  sale: {
    title: 'Sale',
    detail: 'Adds to what they owe you',
    icon: 'receipt-outline',
    tone: 'secondary',
  },
  purchase: {
    title: 'Purchase',
    detail: 'Adds to what you owe them',
    icon: 'cart-outline',
    tone: 'warning',
  },
  opening: {
    title: 'Opening balance',
    detail: 'Where this account started',
    icon: 'flag-outline',
    tone: 'neutral',
  },
};

export const KIND_LABELS: Record<CurrentAccountKind, string> = {
  customer: 'Customer',
  supplier: 'Supplier',
  both: 'Customer and supplier',
};

export const METHOD_LABELS: Record<FinanceMethod, string> = {
  cash: 'Cash',
  bank: 'Bank',
  card: 'Card',
  other: 'Other',
};

export function describeOpeningSign(sign: number): string {
  return sign > 0 ? 'They owe us' : 'We owe them';
}

/** Returns the words that follow a balance's magnitude, and its tone. */
export function getBalanceDirection(balanceMinor: number): { label: string; tone: Tone } {
  if (balanceMinor === 0) {
    return { label: 'settled', tone: 'neutral' };
  }
  return balanceMinor > 0
    ? { label: 'owes you', tone: 'primary' }
    : { label: 'you owe', tone: 'error' };
}

/** "owes you €60.00", "you owe €60.00" or "settled" */
export function describeBalance(balanceMinor: number, currency: Currency): string {
  const { label } = getBalanceDirection(balanceMinor);
  return balanceMinor === 0 ? label : `${label} ${formatMoney(balanceMinor, currency)}`;
}
