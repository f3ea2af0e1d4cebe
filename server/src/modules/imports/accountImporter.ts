import { MAX_AMOUNT } from '../finance/finance.rules.ts';
import {
  CreateCurrentAccountInputSchema,
  type CurrentAccount,
} from '../finance/finance.schemas.ts';
import {
  findAllAccounts,
  storeCurrentAccounts,
  type BulkAccountValues,
} from '../finance/financeBulk.service.ts';
import { buildTaxKey, createAccountMatcher } from './accountMatcher.ts';
import type { FieldDefinition, Importer } from './importer.ts';
import { dropLeadingZeros, type RowReader } from './rowReader.ts';

const SCHEMAS = CreateCurrentAccountInputSchema.shape;

const FIELDS: FieldDefinition[] = [
  {
    field: 'name',
    headers: [
      'Name',
      'Account name',
      'Company name',
      'Customer name',
      'Supplier name',
      'Company',
      'Customer',
      'Supplier',
      'Account',
    ],
    isRequired: true,
  },
  { field: 'kind', headers: ['Type', 'Account type', 'Kind'] },
  {
    field: 'taxId',
    headers: ['Tax ID', 'Tax number', 'Tax no', 'VAT ID', 'VAT number', 'VAT no', 'TIN'],
  },
  { field: 'phone', headers: ['Phone', 'Phone number', 'Telephone', 'Tel', 'Mobile'] },
  { field: 'openingBalance', headers: ['Opening balance', 'Balance', 'Opening'], isNumeric: true },
];

const KIND_PATTERNS: Record<CurrentAccount['kind'], RegExp> = {
  customer: /^(customer|client)s?$/i,
  supplier: /^(supplier|vendor)s?$/i,
  both: /^(both|customer(and)?supplier)$/i,
};

function readKind(row: RowReader): CurrentAccount['kind'] | undefined {
  const text = row.getText('kind');
  const letters = text.replace(/\P{L}/gu, '');
  const kind = SCHEMAS.kind.options.find(option => KIND_PATTERNS[option].test(letters));
  return text && !kind ? row.addFault('kind', 'unknown_kind') : kind;
}

export const accountImporter: Importer<BulkAccountValues, CurrentAccount> = {
  name: 'Accounts',
  fields: FIELDS,
  store: storeCurrentAccounts,

  async createPlanner(context) {
    const matchAccount = createAccountMatcher(await findAllAccounts(context));
    const amountLimits = {
      decimalCount: context.company.currencyExponent,
      maximum: MAX_AMOUNT,
      isSigned: true,
    };

    return row => {
      const name = row.readText('name', SCHEMAS.name);
      const kind = readKind(row);
      const taxId = row.readText('taxId', SCHEMAS.taxId);
      const phone = row.readText('phone', SCHEMAS.phone);
      const openingMinor = row.readScaledNumber('openingBalance', amountLimits);
      const stored = matchAccount(row);
      if (!name && !stored) {
        row.addFault('name', 'missing');
      }
      const isStoredPhone = phone === dropLeadingZeros(stored?.phone ?? '');
      // A blank cell keeps the stored value. So does any cell for a stored tax id or balance.
      const values = {
        name: name ?? stored?.name ?? '',
        kind: kind ?? stored?.kind ?? 'both',
        taxId: (buildTaxKey(stored?.taxId) ? undefined : taxId) ?? stored?.taxId ?? null,
        phone: (isStoredPhone ? undefined : phone) ?? stored?.phone ?? null,
        balanceMinor: stored?.balanceMinor ?? openingMinor ?? 0,
        archived: stored?.archived ?? false,
      };
      return { stored, values };
    };
  },
};
