import fc from 'fast-check';
import { formatDecimalInput, getDecimalSeparator, parseDecimalInput } from './decimalInput';

it.each([
  ['12.5', '12.5'],
  ['12,5', '12.5'],
  [' 007,50 ', '7.5'],
  [',5', '0.5'],
  ['5.', '5'],
  ['0,125', '0.125'],
  ['1234,567', '1234.567'],
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['1,234,567', '1234567'],
  ['−2,5', '-2.5'],
  ['-0', '0'],
  ['١٢٫٥', '12.5'],
])('reads %j as %s in every locale', (text, value) => {
  expect([parseDecimalInput(text, '.'), parseDecimalInput(text, ',')]).toEqual([
    { value },
    { value },
  ]);
});

it.each([
  ['1,234', '.'],
  ['1.234', ','],
])('reports %j as ambiguous where the decimal separator is %j', (text, separator) => {
  expect(parseDecimalInput(text, separator)).toEqual({ error: 'ambiguous' });
});

it.each(['.', '-', 'abc', '1e3', '1.2.3', '1,23,4', '12 5', '0x10', 'Infinity'])(
  'reports %j as invalid',
  text => {
    expect(parseDecimalInput(text, '.')).toEqual({ error: 'invalid' });
  },
);

it.each(['en-US', 'de-DE', 'fr-FR'])(
  'reads a value shown for editing back unchanged in %s',
  locale => {
    const separator = getDecimalSeparator(locale);
    const thousandths = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 999_999_999_999 }));
    const property = fc.property(thousandths, count => {
      const value = String(count / 1000);
      expect(parseDecimalInput(formatDecimalInput(value, separator), separator)).toEqual({ value });
    });
    fc.assert(property, { seed: 20270109, numRuns: 2000 });
  },
);
