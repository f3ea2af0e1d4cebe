import { sumBy } from 'es-toolkit';
import { getCompanyToday } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import type { Period } from '../../db/period.ts';
import { ENTRY_LABELS, METHOD_LABELS } from '../../documents/financeLabels.ts';
import { createFormats } from '../../documents/formats.ts';
import { createPdfResponse } from '../../documents/pdf.ts';
import { drawReceipt } from '../../documents/receiptPdf.ts';
import { drawStatement } from '../../documents/statementPdf.ts';
import type { ExportTable, ExportColumn } from '../../documents/table.ts';
import { ApiError } from '../../http/apiError.ts';
import { getBalanceChange, hasMethod } from '../finance/finance.rules.ts';
import type { CurrentAccount } from '../finance/finance.schemas.ts';
import {
  findAccountPage,
  findLedgerPage,
  getBalanceBroughtForward,
  getFinanceEntry,
} from '../finance/finance.service.ts';
import { loadMemberNames, mapPages } from './exportPages.ts';

const MAX_PDF_ENTRY_COUNT = 1000;
const MAX_PDF_CHARACTER_COUNT = 100_000;
const KIND_LABELS = { customer: 'Customer', supplier: 'Supplier', both: 'Both' };

function buildAmountColumn({ company }: MemberContext, header: string): ExportColumn {
  return { header, width: 18, decimalCount: company.currencyExponent };
}

function convertToMajorUnits({ company }: MemberContext, amountMinor: number): number {
  return amountMinor / 10 ** company.currencyExponent;
}

/** An archived account is listed while it has a balance, so that the rows add up to the net total. */
async function* readBalanceRows(context: MemberContext) {
  for (const archived of [false, true]) {
    yield* mapPages(
      async query => {
        const page = await findAccountPage(context, { ...query, archived });
        return {
          ...page,
          items: page.items.filter(account => !archived || account.balanceMinor !== 0),
        };
      },
      account => [
        account.name,
        KIND_LABELS[account.kind],
        account.taxId,
        account.phone,
        convertToMajorUnits(context, account.balanceMinor),
      ],
    );
  }
}

export function buildBalanceTable(context: MemberContext): ExportTable {
  return {
    name: 'Balances',
    columns: [
      { header: 'Name', width: 40 },
      { header: 'Type' },
      { header: 'Tax ID', width: 20 },
      { header: 'Phone', width: 20 },
      buildAmountColumn(context, 'Balance'),
    ],
    rowPages: readBalanceRows(context),
  };
}

async function* readStatementRows(context: MemberContext, accountId: string, period: Period) {
  const broughtForwardMinor = await getBalanceBroughtForward(context, accountId, period.from);
  const convertIfPositive = (amountMinor: number) =>
    amountMinor > 0 ? convertToMajorUnits(context, amountMinor) : null;
  if (period.from) {
    const emptyCells = Array<null>(5).fill(null);
    yield [
      [
        period.from,
        'Balance brought forward',
        ...emptyCells,
        convertToMajorUnits(context, broughtForwardMinor),
      ],
    ];
  }
  yield* mapPages(
    query => findLedgerPage(context, accountId, broughtForwardMinor, { ...period, ...query }),
    entry => [
      entry.date,
      ENTRY_LABELS[entry.type],
      entry.description,
      entry.method && METHOD_LABELS[entry.method],
      entry.dueDate,
      convertIfPositive(getBalanceChange(entry)),
      convertIfPositive(-getBalanceChange(entry)),
      convertToMajorUnits(context, entry.runningBalanceMinor),
    ],
  );
}

export function buildStatementTable(
  context: MemberContext,
  account: CurrentAccount,
  period: Period,
): ExportTable {
  return {
    name: 'Statement',
    columns: [
      { header: 'Date', type: 'date' },
      { header: 'Type', width: 24 },
      { header: 'Description', width: 40 },
      { header: 'Method' },
      { header: 'Due date', type: 'date' },
      ...['Debit', 'Credit', 'Balance'].map(header => buildAmountColumn(context, header)),
    ],
    rowPages: readStatementRows(context, account.id, period),
  };
}

export function exportStatementPdf(
  context: MemberContext,
  account: CurrentAccount,
  period: Period,
  locale: string,
): Promise<Response> {
  const { company } = context;
  return createPdfResponse(context, { title: `Statement ${account.name}`, locale }, async pdf => {
    const broughtForwardMinor = await getBalanceBroughtForward(context, account.id, period.from);
    const { items: entries, nextCursor } = await findLedgerPage(
      context,
      account.id,
      broughtForwardMinor,
      { ...period, limit: MAX_PDF_ENTRY_COUNT },
    );
    const characterCount = sumBy(entries, entry => entry.description?.length ?? 0);
    if (nextCursor !== null || characterCount > MAX_PDF_CHARACTER_COUNT) {
      throw new ApiError(
        'export_too_large',
        `format pdf holds at most ${MAX_PDF_ENTRY_COUNT} entries and ${MAX_PDF_CHARACTER_COUNT} description characters; narrow from and to`,
      );
    }
    const today = getCompanyToday(context);
    await drawStatement(
      pdf,
      { ...period, company, account, today, broughtForwardMinor, entries },
      createFormats(company, locale),
    );
  });
}

export async function exportReceipt(
  context: MemberContext,
  entryId: string,
  locale: string,
): Promise<Response> {
  const { company } = context;
  const entry = await getFinanceEntry(context, entryId);
  if (!hasMethod(entry.type)) {
    throw new ApiError(
      'invalid_value',
      `entryId ${entryId} has type ${entry.type}; only a payment or collection has a receipt`,
    );
  }
  const getMemberName = await loadMemberNames(context);
  const receipt = {
    company,
    entry,
    recorderName: getMemberName(entry.userId),
    today: getCompanyToday(context),
  };
  return createPdfResponse(context, { title: `Receipt ${entry.account.name}`, locale }, pdf =>
    drawReceipt(pdf, receipt, createFormats(company, locale)),
  );
}
