import { COLORS } from './colors.ts';
import { applyTextStyle, PAGE_MARGIN, type Pdf, type TextStyle } from './pdf.ts';

interface LinePosition {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * PAGE_MARGIN;
}

/** Adds zero-width spaces, because PDFKit takes quadratic time to split a word wider than a line. */
function splitLongWords(text: string): string {
  return text.replace(/[^ \n]{40,}/gu, word => word.replace(/.{16}/gu, '$&\u200B'));
}

/** Removes the line breaks from users' text, and lets its long words wrap. */
export function flattenText(text: string): string {
  return splitLongWords(text.replace(/[ \p{Control}\u2028\u2029]+/gu, ' '));
}

/** Starts a new page unless `height` fits on the current one. Returns whether it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  const isFull = pdf.y + height > pdf.page.maxY();
  if (isFull) {
    pdf.addPage();
  }
  return isFull;
}

export function drawRule(pdf: Pdf): void {
  pdf.rect(PAGE_MARGIN, pdf.y, getContentWidth(pdf), 0.5).fill(COLORS.border);
}

/** Draws wrapped text across the page, below what was drawn last. */
export function drawParagraph(pdf: Pdf, text: string, style: TextStyle, gapAbove = 0): void {
  pdf.y += gapAbove;
  applyTextStyle(pdf, style).text(
    splitLongWords(text.replaceAll('\t', ' ').replaceAll('\r', '')),
    PAGE_MARGIN,
    pdf.y,
    { width: getContentWidth(pdf), lineGap: 1.5 },
  );
}

/** Draws short text, such as a figure, on one line, in smaller type if it would not fit. */
export function drawFittedLine(
  pdf: Pdf,
  text: string,
  style: TextStyle & { size: number },
  { x, y, width, align }: LinePosition,
): void {
  const options: PDFKit.Mixins.TextOptions = {
    lineBreak: false,
    features: align === 'right' ? ['tnum'] : [],
  };
  const naturalWidth = applyTextStyle(pdf, style).widthOfString(text, options);
  const scale = Math.min(1, width / naturalWidth);
  const left = align === 'right' ? x + width - naturalWidth * scale : x;
  pdf.fontSize(style.size * scale).text(text, left, y + style.size * (1 - scale), options);
}

export function drawLetterhead(
  pdf: Pdf,
  companyName: string,
  title: string,
  subtitle: string,
): void {
  const width = getContentWidth(pdf) / 2;
  const rightOptions = { width, align: 'right' } as const;
  const gradient = pdf
    .linearGradient(0, 0, pdf.page.width, 0)
    .stop(0, COLORS.primaryDark)
    .stop(1, COLORS.primaryLight);
  pdf.rect(0, 0, pdf.page.width, 10).fill(gradient);
  applyTextStyle(pdf, { size: 17, isBold: true }).text(
    title,
    PAGE_MARGIN + width,
    PAGE_MARGIN,
    rightOptions,
  );
  applyTextStyle(pdf, { color: 'textSecondary' }).text(
    subtitle,
    PAGE_MARGIN + width,
    pdf.y + 3,
    rightOptions,
  );
  const subtitleBottom = pdf.y;
  applyTextStyle(pdf, {
    size: companyName.length > 50 ? 12 : 17,
    isBold: true,
    color: 'primary',
  }).text(flattenText(companyName), PAGE_MARGIN, PAGE_MARGIN, { width });
  pdf.y = Math.max(pdf.y, subtitleBottom) + 18;
  drawRule(pdf);
  pdf.y += 20;
}

/** Adds `text` and the page number to every page. It is the last thing that a document draws. */
export function drawFooters(pdf: Pdf, text: string): void {
  const { count } = pdf.bufferedPageRange();
  const style = { size: 8, color: 'textSecondary' } as const;
  const width = getContentWidth(pdf);
  const y = pdf.page.height - PAGE_MARGIN;
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    applyTextStyle(pdf, style)
      .text(flattenText(text), PAGE_MARGIN, y, {
        width: width - 90,
        height: 10,
        ellipsis: true,
      })
      .text(`Page ${index + 1} of ${count}`, PAGE_MARGIN, y, { width, height: 10, align: 'right' });
  }
}
