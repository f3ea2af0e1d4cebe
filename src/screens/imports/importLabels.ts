import type {
  ImportEncoding,
  ImportFault,
  ImportFaultCause,
  ImportField,
  ImportRowStatus,
} from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/numbers';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  sku: 'SKU',
  barcode: 'Barcode',
  unit: 'Unit',
  minQuantity: 'Minimum',
  quantity: 'Quantity',
  kind: 'Type',
  taxId: 'Tax ID',
  phone: 'Phone',
  openingBalance: 'Opening balance',
};

export const STATUS_BADGES: Record<ImportRowStatus, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'primary' },
  changed: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

export const ENCODING_LABELS: Record<ImportEncoding, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'utf-8': 'Unicode',
};

const FAULT_MESSAGES: Record<ImportFaultCause, string | ((fault: ImportFault) => string)> = {
  missing: 'This cell can’t be empty.',
  too_long: ({ limit }) => `Use at most ${limit} characters.`,
  invalid_characters:
    'Some characters can’t be read. Tap Fix letters if it’s offered, or type them again.',
  formula_error: 'The formula has no result. Check it and save the file again.',
  date_cell: 'The spreadsheet made this a date. Format the cell as text and type it again.',
  digits_lost: 'The spreadsheet dropped digits. Format the cell as text and type it again.',
  invalid_number: 'This isn’t a number.',
  ambiguous_number: 'This can be read two ways. Choose one above.',
  too_many_decimals: ({ limit }) =>
    limit ? `Use at most ${limit} decimals.` : 'Use a whole number.',
  negative: 'This can’t be less than 0.',
  too_large: ({ limit = 0 }) => `This can be at most ${formatNumber(limit)}.`,
  unknown_kind: 'Use Customer, Supplier or Both.',
  duplicate: ({ otherRowNumber }) => `Row ${otherRowNumber} already has this one.`,
  ambiguous_match: 'More than one account matches. Give each its own tax ID.',
  barcode_taken: ({ otherName }) => `This barcode belongs to ${otherName}.`,
  item_archived: 'This item is archived. Restore it before you count it.',
  extra_cells: 'This row has more cells than the header. Look for a stray comma.',
  invalid_quotes: 'A quotation mark in this row isn’t closed.',
};

export function describeFault(fault: ImportFault): string {
  const message = FAULT_MESSAGES[fault.cause];
  return typeof message === 'function' ? message(fault) : message;
}

/** Index 0 is "A" and index 26 is "AA". */
export function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}
