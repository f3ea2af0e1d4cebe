import { findItemByCode } from './stock';

it.each([
  ['its barcode', { sku: 'PK-1', barcode: '20005009' }, '20005009'],
  [
    'the EAN-13 form of its UPC-A barcode',
    { sku: 'PK-1', barcode: '036000291452' },
    '0036000291452',
  ],
  [
    'the UPC-A form of its EAN-13 barcode',
    { sku: 'PK-1', barcode: '0036000291452' },
    '036000291452',
  ],
  ['its SKU in another letter case', { sku: 'PK-1', barcode: null }, 'pk-1'],
  ['the EAN-13 form of its UPC-A SKU', { sku: '036000291452', barcode: null }, '0036000291452'],
])('finds an item by %s', (_description, item, code) => {
  expect(findItemByCode([{ sku: 'HW-1', barcode: null }, item], code)).toBe(item);
});

it("prefers a barcode to another item's SKU", () => {
  const items = [
    { sku: 'A-1', barcode: null },
    { sku: 'B-1', barcode: 'A-1' },
  ];

  expect(findItemByCode(items, 'A-1')).toBe(items[1]);
});

it('keeps the leading zeros of a short code significant', () => {
  expect(findItemByCode([{ sku: '0042', barcode: '042' }], '42')).toBeUndefined();
});
