import { compact } from 'es-toolkit';
import type { CurrentAccount } from '../modules/finance/finance.schemas.ts';

/** Worded so that the account's holder, who reads the documents, understands them too. */
export const ENTRY_LABELS = {
  opening: 'Opening balance',
  sale: 'Sale',
  purchase: 'Purchase',
  collection: 'Payment received',
  payment: 'Payment made',
};

export const METHOD_LABELS = { cash: 'Cash', bank: 'Bank', card: 'Card', other: 'Other' };

export function describeAccount({ taxId, phone }: CurrentAccount): string {
  return compact([taxId && `Tax ID ${taxId}`, phone]).join(' · ');
}
