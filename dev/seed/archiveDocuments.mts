import type { SampleContent } from '../../server/scripts/sampleFiles.ts';
import { getRelativeDate, getRelativeTimestamp, type SeedTeam } from './seedContext.mts';

export interface SeedDocument {
  title: string;
  folder: string;
  tags: string[];
  restricted?: boolean;
  expiryDate?: string;
  uploader: keyof SeedTeam;
  dayOffset: number;
  format: 'pdf' | 'jpg';
  content: SampleContent;
  /** The records to attach it to, by a task's title, an item's name or an entry's account. */
  attachments?: [recordType: 'task' | 'entry' | 'item', name: string][];
}

function buildInvoice(
  issuer: string,
  number: number,
  dayOffset: number,
  goods: string,
  netAmount: number,
): SeedDocument {
  return {
    title: `${issuer.split(' ')[0]} invoice ${number}`,
    folder: 'Invoices',
    tags: ['supplier'],
    uploader: 'finance',
    dayOffset,
    format: 'pdf',
    content: {
      issuer,
      heading: `Invoice ${number}`,
      paragraphs: [
        `To Harbor Supply, issued on ${getRelativeDate(dayOffset)}. Payable within 30 days by bank transfer.`,
      ],
      rows: [
        [goods, netAmount.toFixed(2)],
        ['VAT 20%', (netAmount * 0.2).toFixed(2)],
        ['Total EUR', (netAmount * 1.2).toFixed(2)],
      ],
    },
  };
}

function buildFuelReceipt(monthIndex: number): SeedDocument {
  const dayOffset = -3 - monthIndex * 30.4;
  const month = new Date(getRelativeTimestamp(dayOffset)).toLocaleString('en', { month: 'long' });
  const litreCount = 48 + ((monthIndex * 7) % 15);
  return {
    title: `Fuel, ${month}`,
    folder: 'Receipts',
    tags: ['van', 'fuel'],
    uploader: 'driver',
    dayOffset,
    format: 'jpg',
    content: {
      issuer: 'PORT ROAD FUEL',
      heading: getRelativeDate(dayOffset),
      rows: [
        ['Diesel', `${litreCount}.00 L`],
        ['Price per litre', '1.62'],
        ['Paid by', 'Card'],
        ['TOTAL EUR', (litreCount * 1.62).toFixed(2)],
      ],
    },
  };
}

export const SEED_DOCUMENTS: SeedDocument[] = [
  {
    ...buildInvoice('Baltic Packaging', 2291, -1, 'Packing tape 48 mm, 240 rolls', 456),
    attachments: [
      ['item', 'Packing tape'],
      ['task', 'terms with Baltic'],
      ['entry', 'Baltic'],
    ],
  },
  buildInvoice('Delta Freight', 7740, -19, 'Pallet transport, 6 loads', 1380),
  buildInvoice('Baltic Packaging', 2104, -96, 'Carton box, large, 800 pcs', 920),
  buildInvoice('Delta Freight', 7312, -170, 'Pallet transport, 4 loads', 890),
  ...Array.from({ length: 12 }, (_, monthIndex) => buildFuelReceipt(monthIndex)),
  {
    title: 'Fire inspection',
    folder: 'Permits',
    tags: ['safety', 'warehouse'],
    expiryDate: getRelativeDate(360),
    uploader: 'staff',
    dayOffset: -5,
    format: 'pdf',
    content: {
      issuer: 'Harbor District Fire Service',
      heading: 'Certificate of inspection',
      paragraphs: ['Extinguishers, alarms and escape routes were checked and found in order.'],
    },
  },
  {
    title: 'Bank loan agreement',
    folder: 'Contracts',
    tags: ['bank'],
    restricted: true,
    uploader: 'admin',
    dayOffset: -8,
    format: 'pdf',
    content: {
      issuer: 'Mariners Bank',
      heading: 'Loan agreement',
      rows: [
        ['Term', '48 months'],
        ['Interest', '4.1%'],
        ['Principal EUR', '35,000.00'],
      ],
    },
  },
  {
    title: 'Van insurance policy',
    folder: 'Contracts',
    tags: ['van', 'insurance'],
    expiryDate: getRelativeDate(14),
    uploader: 'finance',
    dayOffset: -12,
    format: 'pdf',
    content: {
      issuer: 'Northlight Insurance',
      heading: 'Policy NL-48213',
      paragraphs: [
        'Comprehensive cover for four delivery vans, including goods in transit and roadside assistance.',
      ],
      rows: [
        ['Excess', '500.00'],
        ['Yearly premium EUR', '3,180.00'],
      ],
    },
    attachments: [['task', 'Renew the van insurance']],
  },
  {
    title: 'Warehouse lease',
    folder: 'Contracts',
    tags: ['warehouse'],
    expiryDate: getRelativeDate(740),
    uploader: 'admin',
    dayOffset: -355,
    format: 'pdf',
    content: {
      issuer: 'Quayside Estates',
      heading: 'Lease of Unit 4, Pier Road',
      paragraphs: [
        'The landlord lets the unit and its loading bay to Harbor Supply for three years. The notice period is six months.',
      ],
      rows: [
        ['Deposit', '4,800.00'],
        ['Monthly rent EUR', '2,400.00'],
      ],
    },
  },
];
