import { setImmediate } from 'node:timers/promises';
import { COLORS } from './colors.ts';
import { applyTextStyle, PAGE_MARGIN, type Pdf, type TextStyle } from './pdf.ts';
import {
  flattenText,
  drawFittedLine,
  drawRule,
  getContentWidth,
  reserveHeight,
} from './pdfLayout.ts';

export interface StatementRow {
  kind: keyof typeof ROW_STYLES;
  date: string;
  title: string;
  detail?: string;
  figures: [debit: string, credit: string, balance: string];
}

const PADDING = 6;
const LINE_HEIGHT = 11;
const DATE_WIDTH = 76;
const FIGURE_WIDTH = 76;
const DETAIL_STYLE = { size: 8, color: 'textSecondary' } as const;
const ROW_STYLES = {
  header: { text: { size: 8.5, isBold: true, color: 'onPrimary' }, background: COLORS.primary },
  entry: { text: { size: 9 }, background: undefined },
  broughtForward: { text: { size: 9, isBold: true }, background: COLORS.inset },
  closing: {
    text: { size: 9, isBold: true, color: 'primaryDark' },
    background: COLORS.primaryTint,
  },
} satisfies Record<string, { text: TextStyle; background?: string }>;

const HEADER_ROW: StatementRow = {
  kind: 'header',
  date: 'Date',
  title: 'Details',
  figures: ['Debit', 'Credit', 'Balance'],
};

function drawRow(pdf: Pdf, row: StatementRow): void {
  const { text: style, background } = ROW_STYLES[row.kind];
  const detail = flattenText(row.detail ?? '');
  const textX = PAGE_MARGIN + PADDING + DATE_WIDTH;
  const width = getContentWidth(pdf) - 2 * PADDING - DATE_WIDTH - 3 * FIGURE_WIDTH;
  const detailHeight = detail
    ? applyTextStyle(pdf, DETAIL_STYLE).heightOfString(detail, { width }) + 1
    : 0;
  const height = LINE_HEIGHT + detailHeight + 2 * PADDING;
  if (reserveHeight(pdf, height)) {
    drawRow(pdf, HEADER_ROW);
  }

  const top = pdf.y;
  const y = top + PADDING;
  if (background) {
    pdf.rect(PAGE_MARGIN, top, getContentWidth(pdf), height).fill(background);
  }
  drawFittedLine(pdf, row.date, style, {
    x: PAGE_MARGIN + PADDING,
    y,
    width: DATE_WIDTH - PADDING,
  });
  drawFittedLine(pdf, row.title, style, { x: textX, y, width });
  applyTextStyle(pdf, DETAIL_STYLE).text(detail, textX, y + LINE_HEIGHT + 1, { width, height });
  row.figures.forEach((figure, index) => {
    const x = textX + width + index * FIGURE_WIDTH + PADDING;
    drawFittedLine(pdf, figure, style, { x, y, width: FIGURE_WIDTH - PADDING, align: 'right' });
  });
  pdf.y = top + height;
  if (!background) {
    drawRule(pdf);
  }
}

/** Draws `rows` under a header that each page repeats. No row is split across pages. */
export async function drawStatementTable(pdf: Pdf, rows: StatementRow[]): Promise<void> {
  for (const row of [HEADER_ROW, ...rows]) {
    drawRow(pdf, row);
    // Lets other requests run between rows.
    await setImmediate();
  }
}
