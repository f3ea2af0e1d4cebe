// Draws the small PDFs and images that the tests and the seed data archive.
import { buffer } from 'node:stream/consumers';
import { escape } from 'es-toolkit';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

export interface SampleContent {
  issuer: string;
  heading: string;
  paragraphs?: string[];
  /** A table of labels and values. The last row is bold. */
  rows?: [label: string, value: string][];
}

const PAGE_MARGIN = 56;

export function drawLetterPdf({
  issuer,
  heading,
  paragraphs = [],
  rows = [],
}: SampleContent): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A4', margin: PAGE_MARGIN });
  pdf.rect(0, 0, pdf.page.width, 120).fill('#1E3A5F');
  pdf.font('Helvetica-Bold').fontSize(26).fillColor('white').text(issuer, PAGE_MARGIN, 50);
  pdf.fontSize(22).fillColor('#111827').text(heading, PAGE_MARGIN, 170).moveDown();
  pdf.font('Helvetica').fontSize(15);
  paragraphs.forEach(paragraph => pdf.text(paragraph, { lineGap: 5 }).moveDown());
  rows.forEach(([label, value], index) => {
    const top = pdf.y + 12;
    pdf
      .moveTo(PAGE_MARGIN, top)
      .lineTo(pdf.page.width - PAGE_MARGIN, top)
      .stroke('#D1D5DB');
    pdf.font(index === rows.length - 1 ? 'Helvetica-Bold' : 'Helvetica');
    pdf.text(label, PAGE_MARGIN, top + 16).text(value, PAGE_MARGIN, top + 16, { align: 'right' });
  });
  pdf.end();
  return buffer(pdf);
}

/** Draws a till receipt that lies on a desk. */
export function drawReceiptJpeg({ issuer, heading, rows = [] }: SampleContent): Promise<Buffer> {
  const rowElements = rows.map(
    ([label, value], index) => `
      <g transform="translate(0 ${380 + index * 64})" font-weight="${index === rows.length - 1 ? 700 : 400}">
        <text x="170">${escape(label)}</text>
        <text x="630" text-anchor="end">${escape(value)}</text>
      </g>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" font-family="monospace" font-size="26">
      <rect width="800" height="1000" fill="#8B6B4A"/>
      <g transform="rotate(-2 400 500)" fill="#292524">
        <rect x="130" y="70" width="540" height="860" fill="#FAFAF5"/>
        <text x="400" y="180" text-anchor="middle" font-size="38" font-weight="700">${escape(issuer)}</text>
        <text x="400" y="236" text-anchor="middle">${escape(heading)}</text>
        <path d="M170 296H630" stroke="#292524" stroke-width="2" stroke-dasharray="10 8"/>
        ${rowElements.join('')}
        <path d="M220 820H580" stroke="#292524" stroke-width="90" stroke-dasharray="4 4 10 4 3 8 7 3 3 5"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
