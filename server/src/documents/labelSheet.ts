import { setImmediate } from 'node:timers/promises';
import { drawBarcode, encodeBarcode, type Box } from './barcodes.ts';
import { applyTextStyle, type PaperSize, type Pdf } from './pdf.ts';
import { flattenText } from './pdfLayout.ts';

export interface Label {
  title: string;
  caption: string;
  code: string;
}

/** In points: 63.5 × 38.1 mm labels on A4 (Avery L7160), 2⅝ × 1 in on Letter (Avery 5160). */
const SHEET_LAYOUTS = {
  A4: { columnCount: 3, rowCount: 7, left: 20.5, top: 43, width: 180, height: 108, gap: 7.1 },
  LETTER: { columnCount: 3, rowCount: 10, left: 13.5, top: 36, width: 189, height: 72, gap: 9 },
};
const HORIZONTAL_PADDING = 12;
const LINE_HEIGHT = 11;
const TITLE_STYLE = { size: 8.5, isBold: true };
const CAPTION_STYLE = { size: 7.5 };

export function countLabelsPerSheet(paperSize: PaperSize): number {
  return SHEET_LAYOUTS[paperSize].columnCount * SHEET_LAYOUTS[paperSize].rowCount;
}

function drawLabel(pdf: Pdf, label: Label, { x, y, width, height }: Box): void {
  const symbol = encodeBarcode(label.code);
  const title = flattenText(label.title);
  const caption = flattenText(label.caption);
  if (symbol.kind === 'linear') {
    const options = { width, align: 'center', ellipsis: true } as const;
    const maxTitleHeight = LINE_HEIGHT * (height > 70 ? 2 : 1);
    const titleHeight = Math.min(
      maxTitleHeight,
      applyTextStyle(pdf, TITLE_STYLE).heightOfString(title, { width }),
    );
    pdf.text(title, x, y, { ...options, height: maxTitleHeight });
    drawBarcode(pdf, symbol, {
      x,
      y: y + titleHeight + 3,
      width,
      height: height - titleHeight - LINE_HEIGHT - 4,
    });
    applyTextStyle(pdf, CAPTION_STYLE).text(caption, x, y + height - LINE_HEIGHT + 2, {
      ...options,
      height: LINE_HEIGHT,
    });
    return;
  }
  const size = Math.min(height, 66);
  const top = y + (height - size) / 2;
  const textX = x + size + HORIZONTAL_PADDING;
  const options = { width: x + width - textX, ellipsis: true };
  drawBarcode(pdf, symbol, { x, y: top, width: size, height: size });
  applyTextStyle(pdf, TITLE_STYLE).text(title, textX, top, { ...options, height: 3 * LINE_HEIGHT });
  applyTextStyle(pdf, CAPTION_STYLE).text(caption, textX, pdf.y + 3, {
    ...options,
    height: 2 * LINE_HEIGHT,
  });
}

export async function drawLabelSheets(
  pdf: Pdf,
  paperSize: PaperSize,
  labels: Label[],
): Promise<void> {
  const { columnCount, left, top, width, height, gap } = SHEET_LAYOUTS[paperSize];
  const verticalPadding = height / 10;
  for (const [index, label] of labels.entries()) {
    const indexOnSheet = index % countLabelsPerSheet(paperSize);
    if (index > 0 && indexOnSheet === 0) {
      pdf.flushPages();
      pdf.addPage();
    }
    drawLabel(pdf, label, {
      x: left + (indexOnSheet % columnCount) * (width + gap) + HORIZONTAL_PADDING,
      y: top + Math.floor(indexOnSheet / columnCount) * height + verticalPadding,
      width: width - 2 * HORIZONTAL_PADDING,
      height: height - 2 * verticalPadding,
    });
    // Lets other requests run between labels.
    await setImmediate();
  }
}
