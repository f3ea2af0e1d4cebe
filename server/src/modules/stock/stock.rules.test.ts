import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calculateMovement,
  formatThousandths,
  isLowStock,
  MAX_QUANTITY,
  parseThousandths,
} from './stock.rules.ts';

const SEED = 20270109;
const thousandths = fc.integer({ min: 0, max: parseThousandths(MAX_QUANTITY) });

it('round-trips every quantity through its decimal string', () => {
  const property = fc.property(thousandths, value => {
    expect(parseThousandths(formatThousandths(value))).toBe(value);
  });
  fc.assert(property, { seed: SEED, numRuns: 10_000 });
});

it('formats every quantity as plain digits with at most 3 decimals', () => {
  const property = fc.property(thousandths, value => {
    expect(formatThousandths(value)).toMatch(/^\d+(\.\d{1,3})?$/);
  });
  fc.assert(property, { seed: SEED, numRuns: 10_000 });
});

it('adds decimal quantities exactly', () => {
  const result = calculateMovement({ quantity: '0.1' }, { type: 'receive', quantity: '0.2' });
  expect(result.resultingQuantity).toBe('0.3');
});

it.each([
  ['4.999', true],
  ['5', true],
  ['5.001', false],
  ['10', false],
])('with a minimum of 5, a quantity of %s is low: %s', (quantity, expected) => {
  expect(isLowStock({ quantity, minQuantity: '5' })).toBe(expected);
});
