import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import type { AppContext } from '../context.ts';
import { createFileResponse } from '../http/fileResponse.ts';
import { COLORS } from './colors.ts';

export const PDF_MIME_TYPE = 'application/pdf';
export const PAGE_MARGIN = 48;
const FOOTER_HEIGHT = 16;
const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

export type Pdf = PDFKit.PDFDocument;
export type PaperSize = 'A4' | 'LETTER';

export interface TextStyle {
  size?: number;
  isBold?: boolean;
  color?: keyof typeof COLORS;
}

function getFontPath(weight: string): string {
  return fileURLToPath(new URL(`../../assets/fonts/Inter-${weight}.ttf`, import.meta.url));
}

const REGULAR_FONT_PATH = getFontPath('Regular');
const BOLD_FONT_PATH = getFontPath('SemiBold');

export function getPaperSize(locale: string): PaperSize {
  return LETTER_PAPER_REGIONS.includes(new Intl.Locale(locale).region ?? '') ? 'LETTER' : 'A4';
}

export function applyTextStyle(pdf: Pdf, { size = 9.5, isBold, color = 'text' }: TextStyle): Pdf {
  return pdf
    .font(isBold ? BOLD_FONT_PATH : REGULAR_FONT_PATH)
    .fontSize(size)
    .fillColor(COLORS[color]);
}

/** Sends what `draw` puts on the pages. `title` also names the file. */
export async function createPdfResponse(
  { workQueues }: AppContext,
  { title, locale }: { title: string; locale: string },
  draw: (pdf: Pdf) => Promise<void> | void,
): Promise<Response> {
  const content = await workQueues.pdfs.run(async () => {
    const pdf = new PDFDocument({
      size: getPaperSize(locale),
      margins: {
        top: PAGE_MARGIN,
        left: PAGE_MARGIN,
        right: PAGE_MARGIN,
        bottom: PAGE_MARGIN + FOOTER_HEIGHT,
      },
      font: REGULAR_FONT_PATH,
      // The cache keeps the glyphs of every distinct word, which can take hundreds of MiB.
      fontLayoutCache: false,
      bufferPages: true,
      info: { Title: title, Creator: 'Firmhand' },
    });
    await draw(pdf);
    pdf.end();
    return buffer(pdf);
  });
  return createFileResponse({ fileName: `${title}.pdf`, mimeType: PDF_MIME_TYPE, content });
}
