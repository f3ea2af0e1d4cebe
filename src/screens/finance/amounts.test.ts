import fc from 'fast-check';
import { formatEditableAmount, parseAmountInput, validateAmountInput } from './amounts';

it.each([
  ['19.99', 2, 1999],
  ['19,9', 2, 1990],
  ['1.005', 3, 1005],
  ['1.234', 3, 1234],
  ['500', 0, 500],
  ['1,000,000,000.00', 2, 100_000_000_000],
])('parses %s with exponent %i as %i minor units', (text, exponent, expectedMinor) => {
  expect(parseAmountInput(text, exponent)).toBe(expectedMinor);
});

it('parses every formatted amount back to the same minor units', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 1e13 }),
    fc.integer({ min: 0, max: 4 }),
    (amountMinor, exponent) => {
      expect(parseAmountInput(formatEditableAmount(amountMinor, exponent), exponent)).toBe(
        amountMinor,
      );
    },
  );
  fc.assert(property, { seed: 1999, numRuns: 2000 });
});

it.each([
  ['', 2, 'Enter an amount'],
  ['0', 2, 'Enter more than 0'],
  ['0.001', 2, 'Use at most 2 decimals'],
  ['5.5', 0, 'Enter a whole number'],
  ['1000000000.01', 2, 'Enter at most 1,000,000,000'],
])('rejects "%s" with exponent %i', (text, exponent, expectedMessage) => {
  expect(validateAmountInput(text, exponent)).toBe(expectedMessage);
});
