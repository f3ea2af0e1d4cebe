type DecimalInputResult =
  | { value: string; error?: undefined }
  | { value?: undefined; error: 'blank' | 'invalid' | 'ambiguous' };

export function getDecimalSeparator(locale?: string): string {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

const DEVICE_SEPARATOR = getDecimalSeparator();

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBERS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];
/** Text such as "1,234", whose separator could group thousands or start the decimals. */
const ONE_GROUP_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Arabic and Persian number pads type their own digits and decimal separator. */
function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16)).replace('٫', '.');
}

/**
 * Reads typed text as a decimal string such as "-12.5". Either "." or "," may be the decimal
 * separator; where it could also group thousands, only the locale's own separator is accepted.
 */
export function parseDecimalInput(
  text: string,
  localeSeparator = DEVICE_SEPARATOR,
): DecimalInputResult {
  const signedText = convertToAsciiDigits(text.trim());
  if (signedText === '') {
    return { error: 'blank' };
  }
  const digits = signedText.replace(/^[-−]/, '');
  const separator = ONE_GROUP_NUMBER.exec(digits)?.[1];
  if (separator && separator !== localeSeparator) {
    return { error: 'ambiguous' };
  }
  const match = [UNGROUPED_NUMBER, ...GROUPED_NUMBERS]
    .map(pattern => pattern.exec(digits))
    .find(Boolean);
  if (!match || !/\d/.test(digits)) {
    return { error: 'invalid' };
  }
  const integerPart = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionPart = (match[2] ?? '').replace(/0+$/, '');
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
  return { value: digits !== signedText && magnitude !== '0' ? `-${magnitude}` : magnitude };
}

/** Returns the decimal string of text that has passed validation. Blank text counts as "0". */
export function getDecimalValue(text: string): string {
  const { value, error } = parseDecimalInput(text);
  if (error && error !== 'blank') {
    throw new Error(`decimal input is ${error}`);
  }
  return value ?? '0';
}

/** Formats a decimal string for editing: the locale's separator and no grouping. */
export function formatDecimalInput(value: string, localeSeparator = DEVICE_SEPARATOR): string {
  return value.replace('.', localeSeparator);
}
