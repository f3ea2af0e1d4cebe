import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import {
  fetchCsvRecords,
  fetchPdfPages,
  fetchSheetRows,
  insertItems,
  insertMovements,
} from '../../../test/factories/exports.ts';
import { createTestItem, postMovement } from '../../../test/factories/stock.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

describe('items', () => {
  it('writes text as string cells and quantities as numbers', async () => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, {
      name: '=1+1',
      sku: '0042',
      barcode: '036000291452',
      quantity: '12.5',
    });

    expect(await fetchSheetRows(admin, 'stock-items')).toEqual([
      ['Name', 'SKU', 'Barcode', 'Unit', 'Minimum', 'Quantity'],
      ['=1+1', '0042', '036000291452', 'rolls', 0, 12.5],
    ]);
  });

  it.each(['format=pdf', 'locale=en_US!'])('returns 422 for %s', async query => {
    const admin = await createTestCompany(server);

    expect((await admin.get(`/exports/stock-items?${query}`)).status).toBe(422);
  });
});

describe('movements', () => {
  it('writes an issue as a negative change', async () => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin, { quantity: '10' });
    await postMovement(admin, item, { type: 'issue', quantity: '2.5' });

    expect(await fetchCsvRecords(admin, 'stock-movements')).toMatchObject([
      { Type: 'Received', Change: '10', 'Quantity after': '10', By: 'Test User' },
      { Type: 'Issued', Change: '-2.5', 'Quantity after': '7.5' },
    ]);
  });

  it.each([
    ['Europe/Athens', ['09T21:59', '09T22:00', '10T21:59', '10T22:00']],
    ['Asia/Calcutta', ['09T18:29', '09T18:30', '10T18:29', '10T18:30']],
  ])("bounds the period by the company's days in %s", async (timeZone, times) => {
    server.clock.setTime('2026-04-01T00:00:00Z');
    const admin = await createTestCompany(server, { timeZone });
    const item = await createTestItem(admin);
    for (const time of times) {
      await postMovement(admin, item, {
        type: 'receive',
        quantity: '1',
        at: `2026-03-${time}:00Z`,
      });
    }

    const records = await fetchCsvRecords(admin, 'stock-movements', {
      from: '2026-03-10',
      to: '2026-03-10',
    });

    expect(records.map(record => record.Date)).toEqual([
      '2026-03-10 00:00:00',
      '2026-03-10 23:59:00',
    ]);
  });

  it('lists each movement once across pages and items', async () => {
    const admin = await createTestCompany(server);
    for (const name of ['Nuts', 'Bolts']) {
      await insertMovements(server, admin, await createTestItem(admin, { name }), 1200);
    }

    const records = await fetchCsvRecords(admin, 'stock-movements');

    expect(records.map(record => `${record.Item} ${record['Quantity after']}`)).toEqual(
      ['Bolts', 'Nuts'].flatMap(name =>
        Array.from({ length: 1200 }, (_, index) => `${name} ${index + 1}`),
      ),
    );
  });

  it('lists only the movements of the given item', async () => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin, { name: 'Nuts', quantity: '1' });
    await createTestItem(admin, { name: 'Bolts', quantity: '1' });

    expect(await fetchCsvRecords(admin, 'stock-movements', { itemId: item.id })).toMatchObject([
      { Item: 'Nuts' },
    ]);
  });

  it('returns 422 for a period that ends before it starts', async () => {
    const admin = await createTestCompany(server);

    const { body } = await admin.get('/exports/stock-movements?from=2026-03-02&to=2026-03-01');

    expect(body.fieldErrors).toEqual({ to: 'must not be before from' });
  });
});

describe('labels', () => {
  it.each([
    ['de-DE', 21],
    ['en-US', 30],
  ])('fills one sheet for one item on a %s phone', async (locale, expectedCount) => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin);

    const pages = await fetchPdfPages(admin, 'stock-labels', { itemId: item.id, locale });

    expect(pages.map(page => page.match(/Packing tape/g).length)).toEqual([expectedCount]);
  });

  it('prints one label for each item that matches the search', async () => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, { name: 'Packing tape', sku: 'TAPE' });
    await createTestItem(admin, { name: 'Gloves', sku: 'GLV' });

    expect(await fetchPdfPages(admin, 'stock-labels', { search: 'tape' })).toEqual([
      'Packing tape TAPE',
    ]);
  });

  it('rejects more than 1,000 labels', async () => {
    const admin = await createTestCompany(server);
    await insertItems(server, admin, 1001);

    expect((await admin.get('/exports/stock-labels')).body.code).toBe('export_too_large');
  });

  it("returns 404 for another company's item", async () => {
    const item = await createTestItem(await createTestCompany(server));
    const otherAdmin = await createTestCompany(server);

    expect((await otherAdmin.get(`/exports/stock-labels?itemId=${item.id}`)).status).toBe(404);
  });
});
