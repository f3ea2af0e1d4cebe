import type { Company } from '../modules/company/company.schemas.ts';
import type { FinanceEntryDetail } from '../modules/finance/finance.schemas.ts';
import { COLORS } from './colors.ts';
import { describeAccount, METHOD_LABELS } from './financeLabels.ts';
import type { Formats } from './formats.ts';
import { applyTextStyle, PAGE_MARGIN, type Pdf } from './pdf.ts';
import {
  flattenText,
  drawFittedLine,
  drawFooters,
  drawLetterhead,
  drawRule,
  getContentWidth,
} from './pdfLayout.ts';

const LABEL_WIDTH = 130;
const AMOUNT_PANEL_HEIGHT = 84;

interface Receipt {
  company: Company;
  entry: FinanceEntryDetail;
  recorderName: string;
  today: string;
}

function drawAmountPanel(pdf: Pdf, entry: FinanceEntryDetail, { formatMoney }: Formats): void {
  const top = pdf.y;
  const position = { x: PAGE_MARGIN + 20, width: getContentWidth(pdf) - 40 };
  const color = entry.voided ? 'error' : 'primaryDark';
  const label = entry.type === 'collection' ? 'Amount received' : 'Amount paid';
  pdf
    .roundedRect(PAGE_MARGIN, top, getContentWidth(pdf), AMOUNT_PANEL_HEIGHT, 8)
    .fill(entry.voided ? COLORS.errorTint : COLORS.primaryTint);
  drawFittedLine(
    pdf,
    entry.voided ? 'Voided. This receipt is not valid.' : label,
    { size: 10, color, isBold: entry.voided },
    { ...position, y: top + 17 },
  );
  drawFittedLine(
    pdf,
    formatMoney(entry.amountMinor),
    { size: 28, isBold: true, color },
    { ...position, y: top + 34 },
  );
  pdf.y = top + AMOUNT_PANEL_HEIGHT + 12;
}

function drawDetail(pdf: Pdf, label: string, value: string, note = ''): void {
  const top = pdf.y + 11;
  const x = PAGE_MARGIN + LABEL_WIDTH;
  const options = { width: getContentWidth(pdf) - LABEL_WIDTH, lineGap: 2 };
  applyTextStyle(pdf, { size: 10.5, color: 'textSecondary' }).text(label, PAGE_MARGIN, top);
  applyTextStyle(pdf, { size: 10.5 }).text(flattenText(value), x, top, options);
  applyTextStyle(pdf, { size: 9, color: 'textSecondary' }).text(
    flattenText(note),
    x,
    pdf.y,
    options,
  );
  pdf.y += 9;
  drawRule(pdf);
}

export function drawReceipt(
  pdf: Pdf,
  { company, entry, recorderName, today }: Receipt,
  formats: Formats,
): void {
  const isCollection = entry.type === 'collection';
  drawLetterhead(
    pdf,
    company.name,
    isCollection ? 'Receipt' : 'Payment receipt',
    `Reference ${entry.id.slice(0, 8).toUpperCase()}`,
  );
  drawAmountPanel(pdf, entry, formats);
  drawDetail(
    pdf,
    isCollection ? 'Received from' : 'Paid to',
    entry.account.name,
    describeAccount(entry.account),
  );
  drawDetail(pdf, isCollection ? 'Received by' : 'Paid by', company.name);
  drawDetail(pdf, 'Date', formats.formatDate(entry.date));
  if (entry.method) {
    drawDetail(pdf, 'Method', METHOD_LABELS[entry.method]);
  }
  if (entry.description) {
    drawDetail(pdf, 'Description', entry.description);
  }
  drawDetail(pdf, 'Recorded by', recorderName);
  drawFooters(pdf, `Issued ${formats.formatDate(today)} · ${company.name}`);
}
