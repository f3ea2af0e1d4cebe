import { formatDecimalInput, parseDecimalInput } from '../../utils/decimalInput';
import { formatNumber } from '../../utils/numbers';
import { formatCount } from '../../utils/text';

/** Returns true, or the message to show beside the field. */
type Validator = (text: string) => true | string;

export function requireText(message: string): Validator {
  return text => text.trim() !== '' || message;
}

interface DecimalRules {
  maxDecimals: number;
  /** The largest magnitude. */
  max: number;
  sign: 'positive' | 'nonNegative' | 'any';
  /** The message for blank text. Without it, blank text is accepted. */
  requiredMessage?: string;
}

export function requireDecimal({
  maxDecimals,
  max,
  sign,
  requiredMessage,
}: DecimalRules): Validator {
  return text => {
    const { value, error } = parseDecimalInput(text);
    if (error === 'blank') {
      return requiredMessage ?? true;
    }
    if (error === 'ambiguous') {
      const parts = text.trim().split(/[.,]/);
      return `Type ${parts.join('')} or ${formatDecimalInput(parts.join('.'))}`;
    }
    if (value === undefined) {
      return 'Enter a number';
    }
    if ((value.split('.')[1] ?? '').length > maxDecimals) {
      return maxDecimals === 0
        ? 'Enter a whole number'
        : `Use at most ${formatCount(maxDecimals, 'decimal')}`;
    }
    if (sign === 'positive' && Number(value) <= 0) {
      return 'Enter more than 0';
    }
    if (sign === 'nonNegative' && Number(value) < 0) {
      return 'Enter 0 or more';
    }
    return Math.abs(Number(value)) <= max || `Enter at most ${formatNumber(max)}`;
  };
}
