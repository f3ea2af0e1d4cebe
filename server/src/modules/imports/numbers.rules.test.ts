import { expect, it } from 'vitest';
import { listNumberReadings, scaleToInteger } from './numbers.rules.ts';

function listValues(text) {
  return [...new Set(Object.values(listNumberReadings(text, 'EUR')))].filter(
    value => value !== undefined,
  );
}

it.each([
  ['1.234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['€ 1 234,50', 1234.5],
  ['1\u202F234,50\u00A0€', 1234.5],
  ['EUR 1’234.50', 1234.5],
  ['1,23,456', 123456],
  ['1.234.567', 1234567],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['.5', 0.5],
  ['+7', 7],
  ['-250', -250],
  ['−250', -250],
  ['(250)', -250],
  ['250-', -250],
  ['-€250.00', -250],
  ['€ (250,00)', -250],
])('reads %j as %d', (text, value) => {
  expect(listValues(text)).toEqual([value]);
});

it.each(['1.234', '12,345', '€ 999.000'])('finds two readings of %j', text => {
  expect(listValues(text)).toHaveLength(2);
});

it.each(['1.2.3', '12 34', '5%', '1-2', '--5', '(-5)', '.', '0x10', 'Infinity', '5 USD', '12€50'])(
  'finds no reading of %j',
  text => {
    expect(listValues(text)).toEqual([]);
  },
);

it.each([
  [0.1 + 0.2, 3, 300],
  [100.1 - 100, 3, 100],
  [19.99, 2, 1999],
  [999999999.999, 3, 999999999999],
  [1 / 3, 3, undefined],
  [1.005, 2, undefined],
])('scales %d by %d decimals to %s', (value, decimalCount, expectedInteger) => {
  expect(scaleToInteger(value, decimalCount)).toBe(expectedInteger);
});
