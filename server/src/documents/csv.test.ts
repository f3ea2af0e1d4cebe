import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { streamCsv } from './csv.ts';

async function formatRow(cells, { locale = 'en', ...column } = {}) {
  const columns = cells.map(() => ({ header: 'Header', ...column }));
  const csv = await text(streamCsv({ name: 'Test', columns, rowPages: [[cells]] }, locale));
  return csv.split('\r\n')[1];
}

it.each(['=1+1', '+31 20', '-2+3', '@SUM(A1)', "'=1+1"])(
  'puts an apostrophe before %s',
  async cell => {
    expect(await formatRow([cell])).toBe(`'${cell}`);
  },
);

it('leaves a negative number as a number', async () => {
  expect(await formatRow([-250])).toBe('-250');
});

it('quotes text in which a formula follows another delimiter', async () => {
  expect(await formatRow(['tape;=1+1'])).toBe('"tape;=1+1"');
});

it('uses semicolons and decimal commas for a German phone', async () => {
  expect(await formatRow(['Tape', 1234.5], { locale: 'de-DE' })).toBe('Tape;1234,5');
});

it('writes 1.125 so that it cannot be read as 1125', async () => {
  expect(await formatRow([1.125])).toBe('1.1250');
});

it('writes the largest balance exactly', async () => {
  expect(await formatRow([999_999_999_999_999 / 100], { decimalCount: 2 })).toBe(
    '9999999999999.99',
  );
});
