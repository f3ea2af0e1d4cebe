import { compact, escape, uniq } from 'es-toolkit';
import { COLORS } from './colors.ts';
import type { ExportTable, ExportColumn } from './table.ts';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FIRST_CUSTOM_FORMAT_ID = 164;
export const SHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
/** Style 0 is plain, and one style for each number format follows the header's. */
export const HEADER_STYLE_INDEX = 1;

/** Writes what XML cannot hold, and an underscore that would start such an escape, as `_xHHHH_`. */
export function escapeCellText(text: string): string {
  return escape(text).replace(
    /[^\P{Control}\t\n]|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu,
    character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function getNumberFormat({ type, decimalCount }: ExportColumn): string | undefined {
  if (type) {
    return type === 'date' ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm';
  }
  return decimalCount === undefined ? undefined : `#,##${(0).toFixed(decimalCount)}`;
}

function listNumberFormats(columns: ExportColumn[]): string[] {
  return uniq(compact(columns.map(getNumberFormat)));
}

export function listColumnStyleIndexes(columns: ExportColumn[]): number[] {
  const formats = listNumberFormats(columns);
  return columns
    .map(getNumberFormat)
    .map(format => (format ? HEADER_STYLE_INDEX + 1 + formats.indexOf(format) : 0));
}

function buildStyles(formats: string[]): string {
  const formatElements = formats.map(
    (format, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${format}"/>`,
  );
  const styleElements = formats.map(
    (_, index) =>
      `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
  );
  return `<styleSheet xmlns="${SHEET_NAMESPACE}">
    ${formats.length > 0 ? `<numFmts count="${formats.length}">${formatElements.join('')}</numFmts>` : ''}
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
    </fonts>
    <fills count="3">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
      <fill><patternFill patternType="solid"><fgColor rgb="FF${COLORS.primary.slice(1)}"/></patternFill></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${formats.length + 2}">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
      ${styleElements.join('')}
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

function buildRelationships(targetsByType: Record<string, string>): string {
  const elements = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns, by path, the parts of a one-sheet workbook that do not depend on its rows. */
export function buildFixedParts({ name, columns }: ExportTable): Record<string, string> {
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/xl/sharedStrings.xml" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
    </Types>`,
    '_rels/.rels': buildRelationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': buildRelationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/workbook.xml': `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="${escape(name)}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/styles.xml': buildStyles(listNumberFormats(columns)),
  };
}
