import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import {
  createRandomGenerator,
  getRelativeDate,
  type SeedMember,
  type SeedTeam,
} from './seedContext.mts';

const TERM_DAYS = 30;
const METHODS = ['bank', 'bank', 'card', 'cash'];

interface SeedAccount {
  name: string;
  kind: 'customer' | 'supplier' | 'both';
  taxId?: string;
  /** The size of a usual invoice, in major units. Without it the account has no settled history. */
  usualAmount?: number;
  /** The invoices that are still unpaid. */
  openInvoices?: [dayOffset: number, amountMinor: number][];
  archived?: boolean;
}

// prettier-ignore
const ACCOUNTS: SeedAccount[] = [
  { name: 'Alder Builders', kind: 'customer', usualAmount: 4200, openInvoices: [[-41, 240_000], [-9, 380_000]] },
  { name: 'Baltic Packaging', kind: 'supplier', taxId: 'EE100482913', usualAmount: 2600, openInvoices: [[-12, 215_000]] },
  { name: 'Cedar Workshop', kind: 'customer', usualAmount: 2800, openInvoices: [[-21, 150_000], [-4, 281_050]] },
  { name: 'Delta Freight', kind: 'both', usualAmount: 700 },
  { name: 'Eastgate Timber', kind: 'supplier', taxId: 'DE811204577', usualAmount: 4400, openInvoices: [[-16, 318_000]] },
  { name: 'Fjord Fasteners', kind: 'supplier', usualAmount: 1700, openInvoices: [[-6, 111_000]] },
  { name: 'Granite Kitchens', kind: 'customer', usualAmount: 1100, openInvoices: [[-2, 89_000]] },
  { name: 'Juniper Studio', kind: 'customer' },
  { name: 'Mason & Co', kind: 'customer', openInvoices: [[-135, 98_000]] },
  { name: 'Oakline Interiors', kind: 'customer', taxId: 'NL004495445B01', usualAmount: 2300, openInvoices: [[-72, 120_000], [-18, 170_000]] },
  { name: 'Pier Cafe', kind: 'customer', usualAmount: 600, openInvoices: [[-101, 74_000], [-38, 90_000]] },
  { name: 'Quay Print Shop', kind: 'supplier', usualAmount: 200, archived: true },
];

async function seedAccount(
  member: SeedMember,
  { usualAmount, openInvoices = [], archived, ...values }: SeedAccount,
  index: number,
): Promise<void> {
  const generateInteger = createRandomGenerator(7001 + index);
  const id = randomUUID();
  const path = `/finance/accounts/${id}`;
  const isSupplier = values.kind === 'supplier';
  let invoiceNumber = 1000 + index * 20;

  const recordEntry = (dayOffset: number, amountMinor: number, entry: object) =>
    requireSuccess(
      member.post(`${path}/entries`, {
        id: randomUUID(),
        date: getRelativeDate(dayOffset),
        amountMinor,
        ...entry,
      }),
    );
  const recordInvoice = (dayOffset: number, amountMinor: number) =>
    recordEntry(dayOffset, amountMinor, {
      type: isSupplier ? 'purchase' : 'sale',
      dueDate: getRelativeDate(dayOffset + TERM_DAYS),
      description: `${isSupplier ? 'Invoice' : 'Order'} ${++invoiceNumber}`,
    });
  const recordSettlement = (dayOffset: number, amountMinor: number) =>
    recordEntry(dayOffset, amountMinor, {
      type: isSupplier ? 'payment' : 'collection',
      method: METHODS[generateInteger(0, METHODS.length - 1)],
    });

  // Ofcom reserves this range of numbers for fiction.
  const phone = `+44 20 7946 0${100 + index}`;
  await requireSuccess(member.post('/finance/accounts', { id, phone, ...values }));
  if (usualAmount) {
    await recordEntry(-375, usualAmount * (isSupplier ? -100 : 100), { type: 'opening' });
    await recordSettlement(-366, usualAmount * 100);
    // A late payer's settled history ends before its oldest unpaid invoice.
    const unpaidMonthCount = Math.floor(-(openInvoices[0]?.[0] ?? 0) / TERM_DAYS);
    for (let monthsAgo = 11; monthsAgo >= unpaidMonthCount; monthsAgo--) {
      const dayOffset = -Math.round(monthsAgo * 30.4) - generateInteger(1, 4);
      const amountMinor = usualAmount * generateInteger(50, 190 - monthsAgo * 6);
      await recordInvoice(dayOffset - generateInteger(22, TERM_DAYS), amountMinor);
      await recordSettlement(dayOffset, amountMinor);
    }
  }
  for (const [dayOffset, amountMinor] of openInvoices) {
    await recordInvoice(dayOffset, amountMinor);
  }
  if (values.name === 'Cedar Workshop') {
    const entry = await recordSettlement(-2, 15_000);
    await requireSuccess(
      member.post(`/finance/entries/${entry.id}/void`, { reason: 'Recorded on the wrong account' }),
    );
  }
  if (archived) {
    await requireSuccess(member.patch(path, { archived }));
  }
}

export async function seedFinance({ finance }: SeedTeam): Promise<void> {
  await Promise.all(ACCOUNTS.map((account, index) => seedAccount(finance, account, index)));
}
