import { compact, sumBy } from 'es-toolkit';
import type { Period } from '../db/period.ts';
import type { Company } from '../modules/company/company.schemas.ts';
import { getBalanceChange } from '../modules/finance/finance.rules.ts';
import type { CurrentAccount, StatementEntry } from '../modules/finance/finance.schemas.ts';
import { COLORS } from './colors.ts';
import { describeAccount, ENTRY_LABELS, METHOD_LABELS } from './financeLabels.ts';
import type { Formats } from './formats.ts';
import { PAGE_MARGIN, type Pdf } from './pdf.ts';
import {
  flattenText,
  drawFittedLine,
  drawFooters,
  drawLetterhead,
  drawParagraph,
  getContentWidth,
  reserveHeight,
} from './pdfLayout.ts';
import { drawStatementTable, type StatementRow } from './statementTable.ts';

const TILE_GAP = 8;
const TILE_HEIGHT = 50;

interface Statement extends Period {
  company: Company;
  account: CurrentAccount;
  today: string;
  broughtForwardMinor: number;
  entries: StatementEntry[];
}

function describePeriod({ from, to }: Period, { formatDate }: Formats): string {
  if (from) {
    return to ? `${formatDate(from)} – ${formatDate(to)}` : `From ${formatDate(from)}`;
  }
  return to ? `Up to ${formatDate(to)}` : 'All dates';
}

function describeClosingBalance(
  { company, account }: Statement,
  balanceMinor: number,
  { formatMoney }: Formats,
): string {
  const [debtor, creditor] = balanceMinor > 0 ? [account, company] : [company, account];
  return balanceMinor === 0
    ? 'At the close of this statement, the account is settled.'
    : `At the close of this statement, ${debtor.name} owes ${creditor.name} ${formatMoney(Math.abs(balanceMinor))}.`;
}

/** The last tile is highlighted. */
function drawTiles(pdf: Pdf, tiles: [label: string, figure: string][]): void {
  const top = pdf.y + 18;
  const width = (getContentWidth(pdf) + TILE_GAP) / tiles.length - TILE_GAP;
  tiles.forEach(([label, figure], index) => {
    const isLast = index === tiles.length - 1;
    const left = PAGE_MARGIN + index * (width + TILE_GAP);
    const position = { x: left + 10, width: width - 20 };
    pdf
      .roundedRect(left, top, width, TILE_HEIGHT, 6)
      .fill(isLast ? COLORS.primaryTint : COLORS.inset);
    drawFittedLine(pdf, label, { size: 8, color: 'textSecondary' }, { ...position, y: top + 10 });
    drawFittedLine(
      pdf,
      figure,
      { size: 13, isBold: true, color: isLast ? 'primaryDark' : 'text' },
      { ...position, y: top + 24 },
    );
  });
  pdf.y = top + TILE_HEIGHT + 20;
}

function buildEntryRow(entry: StatementEntry, { formatDate, formatAmount }: Formats): StatementRow {
  const amount = formatAmount(Math.abs(entry.amountMinor));
  const isDebit = getBalanceChange(entry) > 0;
  return {
    kind: 'entry',
    date: formatDate(entry.date),
    title: ENTRY_LABELS[entry.type],
    detail: compact([
      entry.description,
      entry.method && METHOD_LABELS[entry.method],
      entry.dueDate && `Due ${formatDate(entry.dueDate)}`,
    ]).join(' · '),
    figures: [
      isDebit ? amount : '',
      isDebit ? '' : amount,
      formatAmount(entry.runningBalanceMinor),
    ],
  };
}

export async function drawStatement(
  pdf: Pdf,
  statement: Statement,
  formats: Formats,
): Promise<void> {
  const { company, account, from, to, today, broughtForwardMinor, entries } = statement;
  const { formatDate, formatAmount, formatMoney } = formats;
  const debitMinor = sumBy(entries, entry => Math.max(0, getBalanceChange(entry)));
  const creditMinor = sumBy(entries, entry => Math.max(0, -getBalanceChange(entry)));
  const closingMinor = entries.at(-1)?.runningBalanceMinor ?? broughtForwardMinor;

  drawLetterhead(pdf, company.name, 'Statement of account', describePeriod(statement, formats));
  drawParagraph(pdf, flattenText(account.name), { size: 14, isBold: true });
  drawParagraph(
    pdf,
    compact([describeAccount(account), `Amounts in ${company.currency}`]).join(' · '),
    { color: 'textSecondary' },
    2,
  );
  drawTiles(pdf, [
    ['Brought forward', formatMoney(broughtForwardMinor)],
    ['Debits', formatMoney(debitMinor)],
    ['Credits', formatMoney(creditMinor)],
    ['Closing balance', formatMoney(closingMinor)],
  ]);
  await drawStatementTable(pdf, [
    {
      kind: 'broughtForward',
      date: from ? formatDate(from) : '',
      title: 'Balance brought forward',
      figures: ['', '', formatAmount(broughtForwardMinor)],
    },
    ...entries.map(entry => buildEntryRow(entry, formats)),
    {
      kind: 'closing',
      date: to ? formatDate(to) : '',
      title: 'Closing balance',
      figures: [formatAmount(debitMinor), formatAmount(creditMinor), formatAmount(closingMinor)],
    },
  ]);
  reserveHeight(pdf, 30);
  drawParagraph(pdf, flattenText(describeClosingBalance(statement, closingMinor, formats)), {}, 14);
  drawFooters(pdf, `Issued ${formatDate(today)} · ${company.name} · ${account.name}`);
}
