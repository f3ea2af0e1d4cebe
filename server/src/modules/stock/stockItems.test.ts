import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { buildItemInput, createTestItem } from '../../../test/factories/stock.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

describe('POST /stock/items', () => {
  it('stores the initial quantity as a movement', async () => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin, { quantity: '12.500' });

    const { body } = await admin.get(`/stock/items/${item.id}/movements`);

    expect(body.items).toMatchObject([
      { type: 'receive', quantity: '12.5', resultingQuantity: '12.5' },
    ]);
  });

  it.each([
    ['pk-1', ' PK-1 '],
    ['ölfass', 'ÖLFASS'],
  ])('returns 409 for SKU %j again as %j', async (storedSku, sku) => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, { sku: storedSku });

    const response = await admin.post('/stock/items', buildItemInput({ sku }));

    expect(response).toMatchObject({ status: 409, body: { code: 'sku_taken' } });
  });

  it('keeps SKU 0042 apart from SKU 42', async () => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, { sku: '42' });

    expect(await createTestItem(admin, { sku: '0042' })).toMatchObject({ sku: '0042' });
  });

  it("accepts another company's SKU", async () => {
    await createTestItem(await createTestCompany(server), { sku: 'PK-1' });
    const admin = await createTestCompany(server);

    expect((await admin.post('/stock/items', buildItemInput({ sku: 'PK-1' }))).status).toBe(201);
  });

  it('returns 409 for the EAN-13 form of a stored UPC-A barcode', async () => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, { barcode: '036000291452' });

    const response = await admin.post('/stock/items', buildItemInput({ barcode: '0036000291452' }));

    expect(response).toMatchObject({ status: 409, body: { code: 'barcode_taken' } });
  });
});

describe('PATCH /stock/items/{id}', () => {
  it('changes only the named fields', async () => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin, { minQuantity: '5', barcode: '96385074' });

    const { body } = await admin.patch(`/stock/items/${item.id}`, { name: 'Duct tape' });

    expect(body).toMatchObject({ name: 'Duct tape', minQuantity: '5', barcode: '96385074' });
  });

  it('never writes the quantity', async () => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin, { quantity: '10' });

    const { body } = await admin.patch(`/stock/items/${item.id}`, { quantity: '99' });

    expect(body.quantity).toBe('10');
  });

  it('returns 403 when staff archive an item', async () => {
    const staff = await addTestMember(server, await createTestCompany(server), 'staff');
    const item = await createTestItem(staff);

    expect((await staff.patch(`/stock/items/${item.id}`, { archived: true })).status).toBe(403);
  });
});

describe('GET /stock/items', () => {
  it('pages by name regardless of letter case and accents', async () => {
    const admin = await createTestCompany(server);
    for (const name of ['zinc', 'Éponge', 'Bolt', 'anchor', 'Bolt']) {
      await createTestItem(admin, { name });
    }

    const items = await fetchAllPages(admin, '/stock/items?limit=2');

    expect(items.map(item => item.name)).toEqual(['anchor', 'Bolt', 'Bolt', 'Éponge', 'zinc']);
  });

  it.each([
    ['', 0],
    ['includeArchived=true', 1],
  ])('with the query %j lists %i archived items', async (query, expectedCount) => {
    const admin = await createTestCompany(server);
    const item = await createTestItem(admin);
    await admin.patch(`/stock/items/${item.id}`, { archived: true });

    expect((await admin.get(`/stock/items?${query}`)).body.items).toHaveLength(expectedCount);
  });

  it('finds a UPC-A barcode by its EAN-13 form', async () => {
    const admin = await createTestCompany(server);
    const { id } = await createTestItem(admin, { barcode: '036000291452' });

    expect((await admin.get('/stock/items?search=0036000291452')).body.items).toMatchObject([
      { id },
    ]);
  });

  it.each([
    ['CAFE', 'Café filter'],
    ['isik', 'Işık bandı'],
    ['strasse', 'Straßenbesen'],
    ['елка', 'ЁЛКА'],
    ['ΚΑΦΕΣ', 'Καφές'],
    ['48 tape', 'Packing tape 48 mm'],
    ['100%', '100% cotton rag'],
    ['a_b', 'Clip a_b'],
    ['\\', 'Pipe 1\\2'],
  ])('finds only the expected item for the search %j', async (search, name) => {
    const admin = await createTestCompany(server);
    await createTestItem(admin, { name, sku: 'S1' });
    await createTestItem(admin, { name: '1000 axb clips', sku: 'S2' });

    const { body } = await admin.get(`/stock/items?search=${encodeURIComponent(search)}`);

    expect(body.items).toMatchObject([{ name }]);
  });
});
