import { range } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { buildWorkbook } from './xlsx.ts';
import { escapeCellText } from './xlsxParts.ts';

function buildTable(rows) {
  return { name: 'Test', columns: rows[0].map(() => ({ header: 'Header' })), rowPages: [rows] };
}

it('keeps markup, formulas and line breaks as text', async () => {
  const row = ['</t><b> & "quotes"', '=1+1', 'First\nSecond', 'Βίδα 🚚'];

  expect((await readSheet(await buildWorkbook(buildTable([row]))))[1]).toEqual(row);
});

it('addresses columns beyond Z', async () => {
  expect((await readSheet(await buildWorkbook(buildTable([range(800)]))))[1]).toEqual(range(800));
});

it.each([
  ['a\u0007b', 'a_x0007_b'],
  ['_x0041_', '_x005F_x0041_'],
])('escapes %j as %s', (text, expectedText) => {
  expect(escapeCellText(text)).toBe(expectedText);
});

it.each([
  ['500,000 cells', Array(5001).fill(Array(100).fill(null))],
  ['5,000,000 characters', Array(2502).fill(['a'.repeat(2000)])],
])('rejects more than %s', async (_limit, rows) => {
  await expect(buildWorkbook(buildTable(rows))).rejects.toMatchObject({ code: 'export_too_large' });
});
