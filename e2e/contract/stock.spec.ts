import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';

const TAPE = { name: 'Packing tape', sku: 'PK-1', unit: 'rolls', quantity: '10' };

test('returns a movement with the item as it now stands', async ({ admin }) => {
  const item = await admin.create('/stock/items', TAPE);

  const result = await admin.create(`/stock/items/${item.id}/movements`, {
    type: 'issue',
    quantity: '6',
  });

  expect(result).toMatchObject({
    quantity: '6',
    note: null,
    item: { quantity: '4', revision: item.revision + 1 },
  });
});

test('rejects an issue above the quantity', async ({ admin }) => {
  const item = await admin.create('/stock/items', TAPE);

  const failure = await admin.create(`/stock/items/${item.id}/movements`, {
    type: 'issue',
    quantity: '11',
  });

  expect(failure).toMatchObject({ status: 409, code: 'not_enough_stock', currentQuantity: '10' });
});

test('applies a replayed movement once', async ({ admin }) => {
  const item = await admin.create('/stock/items', TAPE);
  const movement = { id: randomUUID(), type: 'issue', quantity: '6' };
  await admin.post(`/stock/items/${item.id}/movements`, movement);

  expect(await admin.post(`/stock/items/${item.id}/movements`, movement)).toMatchObject({
    item: { quantity: '4' },
  });
});

test('rejects a used id with other values', async ({ admin }) => {
  const { id } = await admin.create('/stock/items', TAPE);

  expect(await admin.create('/stock/items', { ...TAPE, id, sku: 'PK-2' })).toMatchObject({
    status: 409,
    code: 'id_conflict',
  });
});

test('rejects a SKU that differs only in letter case', async ({ admin }) => {
  await admin.create('/stock/items', TAPE);

  expect(await admin.create('/stock/items', { ...TAPE, sku: 'pk-1' })).toMatchObject({
    status: 409,
    code: 'sku_taken',
  });
});

test("rejects the EAN-13 form of another item's UPC-A barcode", async ({ admin }) => {
  await admin.create('/stock/items', { ...TAPE, barcode: '036000291452' });

  expect(
    await admin.create('/stock/items', { ...TAPE, sku: 'PK-2', barcode: '0036000291452' }),
  ).toMatchObject({ status: 409, code: 'barcode_taken' });
});

test('pages items by name', async ({ admin }) => {
  for (const name of ['zinc', 'Éponge', 'Bolt']) {
    await admin.create('/stock/items', { ...TAPE, name, sku: name });
  }

  const { nextCursor } = await admin.get('/stock/items', { limit: 2 });

  expect(await admin.get('/stock/items', { limit: 2, cursor: nextCursor })).toMatchObject({
    items: [{ name: 'zinc' }],
    nextCursor: null,
  });
});
