import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  buildWorkbookBytes,
  postImport,
  previewImport,
  runImport,
} from '../../../test/factories/imports.ts';
import { createTestItem } from '../../../test/factories/stock.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const listItems = async admin => (await admin.get('/stock/items?includeArchived=true')).body.items;
const listMovements = async (admin, item) =>
  (await admin.get(`/stock/items/${item.id}/movements`)).body.items;

async function createCompanyWithItem(values = {}) {
  const admin = await createTestCompany(server);
  const item = await createTestItem(admin, {
    sku: 'PK-1',
    barcode: '036000291452',
    minQuantity: '2',
    quantity: '10',
    ...values,
  });
  return { admin, item };
}

function buildBarcodeWorkbook(barcode) {
  return buildWorkbookBytes({
    Stock: [
      ['Name', 'SKU', 'Barcode'],
      ['Tape', 'A', barcode],
    ],
  });
}

it('matches a stored SKU that has a no-break space', async () => {
  const sku = 'AB\u00A01';
  const { admin } = await createCompanyWithItem({ sku });

  const report = await previewImport(admin, 'stock-items', `Name,SKU\nBrown tape,${sku}`);

  expect(report).toMatchObject({ newCount: 0, changedCount: 1 });
});

describe('new items', () => {
  const content = 'Name,SKU,Barcode,Unit,Minimum,Quantity\nWood glue,G-1,4006381333931,kg,2,12.5';

  it('are stored with the values of their cells', async () => {
    const admin = await createTestCompany(server);

    await runImport(admin, 'stock-items', content);

    const [item] = await listItems(admin);
    expect(item).toMatchObject({
      name: 'Wood glue',
      sku: 'G-1',
      barcode: '4006381333931',
      unit: 'kg',
      minQuantity: '2',
      quantity: '12.5',
    });
  });

  it('get their quantity as a movement', async () => {
    const admin = await createTestCompany(server);

    await runImport(admin, 'stock-items', content);

    const [item] = await listItems(admin);
    expect(await listMovements(admin, item)).toMatchObject([
      { type: 'receive', quantity: '12.5', itemRevision: item.revision, userId: admin.userId },
    ]);
  });

  it('are not stored by a dry run', async () => {
    const admin = await createTestCompany(server);

    expect((await previewImport(admin, 'stock-items', content)).newCount).toBe(1);
    expect(await listItems(admin)).toEqual([]);
  });

  it('are not stored when another row is faulty', async () => {
    const admin = await createTestCompany(server);

    const response = await postImport(admin, 'stock-items', `${content}\nRope,R-1,,m,0,many`);

    expect(response).toMatchObject({
      status: 422,
      body: {
        code: 'import_has_errors',
        fieldErrors: { 'rows.3.quantity': 'invalid_number "many"' },
      },
    });
    expect(await listItems(admin)).toEqual([]);
  });

  it('are stored once by two simultaneous imports', async () => {
    const admin = await createTestCompany(server);
    const rows = Array.from({ length: 1200 }, (_, index) => `Tape,T-${index},1`);
    const importRows = () =>
      runImport(admin, 'stock-items', ['Name,SKU,Quantity', ...rows].join('\n'));

    const reports = await Promise.all([importRows(), importRows()]);

    expect(reports.map(report => [report.newCount, report.unchangedCount]).sort()).toEqual([
      [0, 1200],
      [1200, 0],
    ]);
  });

  it("do not match another company's SKU", async () => {
    await createCompanyWithItem({ sku: 'G-1' });

    expect(
      (await runImport(await createTestCompany(server), 'stock-items', content)).newCount,
    ).toBe(1);
  });

  it('are faulty when a code has a NUL character', async () => {
    const admin = await createTestCompany(server);

    const report = await previewImport(admin, 'stock-items', `${content}\nRope,R\u00001`);

    expect(report.faults).toMatchObject([{ field: 'sku', cause: 'invalid_characters' }]);
  });

  it('make the members refetch', async () => {
    const admin = await createTestCompany(server);
    const { getEvents } = await connectSocket(server, await addTestMember(server, admin, 'staff'));

    await runImport(admin, 'stock-items', content);

    expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Stock' } }]);
  });

  it.each([
    ['Rope,g-1', 'sku'],
    ['Rope,R-1,04006381333931', 'barcode'],
  ])('report the row %j as a duplicate %s', async (row, field) => {
    const report = await previewImport(
      await createTestCompany(server),
      'stock-items',
      `${content}\n${row}`,
    );

    expect(report.faults).toMatchObject([
      { rowNumber: 3, field, cause: 'duplicate', otherRowNumber: 2 },
    ]);
  });
});

describe.each([
  ['a CSV cell', barcode => `Name,SKU,Barcode\nTape,A,${barcode}`],
  ['a number cell', barcode => buildBarcodeWorkbook(Number(barcode))],
  ['a text cell', buildBarcodeWorkbook],
])('a barcode of 11 digits in %s', (_cellType, buildFile) => {
  const previewBarcode = async barcode =>
    previewImport(await createTestCompany(server), 'stock-items', await buildFile(barcode));

  it('is faulty when a leading zero would make it a UPC-A number', async () => {
    expect((await previewBarcode('36000291452')).faults).toMatchObject([
      { rowNumber: 2, field: 'barcode', cause: 'digits_lost' },
    ]);
  });

  it('is accepted when its last digit is not the UPC-A check digit', async () => {
    expect((await previewBarcode('36000291453')).rows).toMatchObject([
      { values: { barcode: '36000291453' } },
    ]);
  });
});

describe('an existing item', () => {
  it('keeps its quantity and the values of blank cells and missing columns', async () => {
    const { admin, item } = await createCompanyWithItem();

    await runImport(admin, 'stock-items', 'Name,SKU,Barcode,Quantity\nBrown tape,pk-1,,99');

    expect((await admin.get('/stock/items?search=brown')).body.items).toEqual([
      { ...item, name: 'Brown tape', revision: item.revision + 1, updatedAt: expect.any(String) },
    ]);
  });

  it('keeps a barcode whose leading zero a spreadsheet dropped', async () => {
    const { admin, item } = await createCompanyWithItem();

    await runImport(admin, 'stock-items', 'SKU,Barcode\nPK-1,36000291452');

    expect(await listItems(admin)).toEqual([item]);
  });

  it('is not created again when a spreadsheet dropped the leading zeros of its SKU', async () => {
    const { admin } = await createCompanyWithItem({ name: 'Tape', sku: '0042' });

    const report = await previewImport(admin, 'stock-items', 'Name,SKU\nTape,42');

    expect(report.faults).toMatchObject([{ field: 'sku', cause: 'digits_lost' }]);
  });

  it('allows an item of another name to have its SKU without the leading zeros', async () => {
    const { admin } = await createCompanyWithItem({ name: 'Tape', sku: '0042' });

    expect((await runImport(admin, 'stock-items', 'Name,SKU\nRope,42')).newCount).toBe(1);
  });

  it('is adjusted once by a repeated stock count', async () => {
    const { admin, item } = await createCompanyWithItem();

    await runImport(admin, 'stock-items', 'SKU,Quantity\nPK-1,7', { isStockCount: true });
    await runImport(admin, 'stock-items', 'SKU,Quantity\nPK-1,7', { isStockCount: true });

    expect(await listMovements(admin, item)).toMatchObject([
      { type: 'adjust', quantity: '-3', resultingQuantity: '7' },
      { type: 'receive' },
    ]);
  });

  it('is not counted by a blank quantity', async () => {
    const { admin, item } = await createCompanyWithItem();

    await runImport(admin, 'stock-items', 'SKU,Quantity\nPK-1,', { isStockCount: true });

    expect(await listItems(admin)).toEqual([item]);
  });

  it('notifies the other admins when a count takes it to its minimum', async () => {
    const { admin, item } = await createCompanyWithItem();
    const otherAdmin = await addTestMember(server, admin, 'admin');

    await runImport(admin, 'stock-items', 'SKU,Quantity\nPK-1,0', { isStockCount: true });

    expect((await otherAdmin.get('/notifications')).body.items).toMatchObject([
      { type: 'stock_low', recordId: item.id },
    ]);
  });

  it('cannot be counted while archived', async () => {
    const { admin, item } = await createCompanyWithItem();
    await admin.patch(`/stock/items/${item.id}`, { archived: true });

    const report = await previewImport(admin, 'stock-items', 'SKU,Quantity\nPK-1,7', {
      isStockCount: true,
    });

    expect(report.faults).toMatchObject([{ cause: 'item_archived' }]);
  });

  it('does not give its barcode to another', async () => {
    const { admin, item } = await createCompanyWithItem();

    const report = await previewImport(
      admin,
      'stock-items',
      'Name,SKU,Barcode\nRope,R-1,0036000291452',
    );

    expect(report.faults).toMatchObject([{ cause: 'barcode_taken', otherName: item.name }]);
  });
});

describe('columns', () => {
  it.each([
    ['Artikel,Nummer,Menge', 'sku'],
    ['SKU,Quantity,Quantity', 'quantity'],
  ])('of the header %j leave %s unresolved', async (header, field) => {
    const report = await previewImport(
      await createTestCompany(server),
      'stock-items',
      `${header}\nA,1,2`,
    );

    expect(report.columns.filter(column => column.isUnresolved)).toMatchObject([{ field }]);
  });

  it('of an unknown header are not taken from a later row that has a note', async () => {
    const report = await previewImport(
      await createTestCompany(server),
      'stock-items',
      'Lager Nord\nArtikel;Nummer;\nLeim;L-1;\nSeil;S-1;bestellt\nBand;B-1;',
    );

    expect(report.headerRowNumber).toBe(2);
  });

  it('can be chosen', async () => {
    const report = await previewImport(
      await createTestCompany(server),
      'stock-items',
      'Artikel,Nummer\nLeim,L-1',
      { columns: 'name:0,sku:1' },
    );

    expect(report.rows[0].values).toMatchObject({ name: 'Leim', sku: 'L-1' });
  });

  it('can be left out', async () => {
    const report = await previewImport(
      await createTestCompany(server),
      'stock-items',
      'Name,SKU,Unit\nGlue,G-1,kg',
      { columns: 'unit:' },
    );

    expect(report.rows[0].values.unit).toBe('pcs');
  });

  it.each(['sku:9', 'price:0', 'sku'])('cannot be chosen as %j', async columns => {
    const response = await postImport(
      await createTestCompany(server),
      'stock-items',
      'Name,SKU\nTape,A',
      { columns },
    );

    expect(response.body.code).toBe('invalid_value');
  });
});

describe.each(['format=xlsx', 'format=csv', 'format=csv&locale=de'])('with %s', query => {
  it('the template matches every column', async () => {
    const admin = await createTestCompany(server);
    const { body } = await admin.get(`/imports/stock-items/template?${query}`);

    const { columns } = await previewImport(admin, 'stock-items', body);

    expect(columns.map(column => column.index)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('the stock export imports back unchanged', async () => {
    const { admin } = await createCompanyWithItem({
      name: '=1+1',
      sku: '0042',
      quantity: '1.125',
    });
    await createTestItem(admin, { name: `'+ Größe; 3", Болт`, sku: '-7', unit: '@' });
    await createTestItem(admin, { name: 'Total', sku: '1E5' });
    const { body } = await admin.get(`/exports/stock-items?${query}`);

    const report = await runImport(admin, 'stock-items', body, { isStockCount: true });

    expect(report).toMatchObject({ newCount: 0, changedCount: 0, unchangedCount: 3 });
  });
});
