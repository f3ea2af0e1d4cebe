import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { buildWorkbookBytes, postImport, previewImport } from '../../../test/factories/imports.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let admin;

// A preview stores nothing, so the tests can share a company.
beforeAll(async () => {
  admin = await createTestCompany(server);
});

const HEADER = ['Name', 'SKU', 'Barcode', 'Quantity'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const QUANTITY_CELL = /<c r="D2".*?<\/c>/;

async function previewSheets(rowsBySheet, query?) {
  return previewImport(admin, 'stock-items', await buildWorkbookBytes(rowsBySheet), query);
}

/** Returns a workbook of one item, with `pattern` replaced in its sheet's XML. */
async function buildEditedWorkbook(pattern, replacement) {
  const parts = unzipSync(await buildWorkbookBytes({ Stock: [HEADER, ['Tape', 'A', null, 1]] }));
  const xml = strFromU8(parts[SHEET_PATH]);
  expect(xml).toMatch(pattern);
  return Buffer.from(
    zipSync({ ...parts, [SHEET_PATH]: strToU8(xml.replace(pattern, replacement)) }, { level: 1 }),
  );
}

it('reads number cells as a SKU, a barcode and a quantity', async () => {
  const report = await previewSheets({
    Stock: [['Stock list'], [], HEADER, ['Tape', 42, 4006381333931, 1.234]],
  });

  expect(report.rows).toMatchObject([
    { rowNumber: 4, values: { sku: '42', barcode: '4006381333931', quantity: '1.234' } },
  ]);
});

it.each([
  [1234567890123450000, 'digits_lost'],
  [{ type: Date, value: new Date('2026-01-02'), format: 'dd/mm/yyyy' }, 'date_cell'],
])('reports the barcode cell %j as %s', async (barcode, cause) => {
  const report = await previewSheets({ Stock: [HEADER, ['Tape', 'A', barcode, 1]] });

  expect(report.faults).toMatchObject([{ rowNumber: 2, field: 'barcode', cause }]);
});

it("reads a formula's result without its rounding error", async () => {
  const bytes = await buildEditedWorkbook(
    QUANTITY_CELL,
    '<c r="D2"><f>0.1+0.2</f><v>0.30000000000000004</v></c>',
  );

  expect((await previewImport(admin, 'stock-items', bytes)).rows[0].values.quantity).toBe('0.3');
});

it.each([
  '<c r="D2" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
  '<c r="D2"><f>1+2</f></c>',
  '<c r="D2" t="n"><f>1+2</f><v></v></c>',
])('reports the formula without a result %s', async cell => {
  const report = await previewImport(
    admin,
    'stock-items',
    await buildEditedWorkbook(QUANTITY_CELL, cell),
  );

  expect(report.faults).toMatchObject([{ field: 'quantity', cause: 'formula_error' }]);
});

it('reads the sheet whose headers match', async () => {
  const report = await previewSheets({
    Notes: [['Counted in March']],
    Stock: [HEADER, ['Tape', 'A']],
  });

  expect(report).toMatchObject({ sheetNames: ['Notes', 'Stock'], sheetIndex: 1, newCount: 1 });
});

it('reads the chosen sheet', async () => {
  const report = await previewSheets(
    { North: [HEADER, ['Tape', 'A']], South: [HEADER, ['Glue', 'B']] },
    { sheetIndex: 1 },
  );

  expect(report.rows).toMatchObject([{ values: { name: 'Glue' } }]);
});

it('ignores a huge declared range', async () => {
  const bytes = await buildEditedWorkbook(
    '<sheetData>',
    '<dimension ref="A1:XFD1048576"/><sheetData>',
  );

  expect((await previewImport(admin, 'stock-items', bytes)).newCount).toBe(1);
});

it('rejects a sheet whose cells span a huge range', async () => {
  const bytes = await buildEditedWorkbook(
    '</sheetData>',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
  );

  expect((await postImport(admin, 'stock-items', bytes)).body.code).toBe('import_too_large');
});

it('rejects a workbook that inflates past the limit although it declares a small size', async () => {
  const bytes = Buffer.from(
    zipSync({ [SHEET_PATH]: new Uint8Array(65 * 1024 * 1024) }, { level: 1 }),
  );
  // The uncompressed size is at offset 22 of the local header and 24 of the central one.
  bytes.writeUInt32LE(100, 22);
  bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);

  expect((await postImport(admin, 'stock-items', bytes)).body.code).toBe('import_too_large');
});

it('rejects a truncated workbook', async () => {
  const bytes = await buildWorkbookBytes({ Stock: [HEADER, ['Tape', 'A']] });

  const response = await postImport(admin, 'stock-items', bytes.subarray(0, bytes.length / 2));

  expect(response.body.code).toBe('import_unreadable');
});
