import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { createTestItem, postMovement } from '../../../test/factories/stock.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpItem(initialQuantity) {
  const admin = await createTestCompany(server);
  const item = await createTestItem(admin, { quantity: initialQuantity });
  return {
    admin,
    item,
    sendMovement: values => postMovement(admin, item, values),
    getQuantity: async () => (await admin.get(`/stock/items/${item.id}`)).body.quantity,
    listMovements: () => fetchAllPages(admin, `/stock/items/${item.id}/movements?limit=2`),
  };
}

it.each([
  ['receive', '2.5', '12.5'],
  ['issue', '6', '4'],
  ['adjust', '0', '0'],
])('%s of %s takes a quantity of 10 to %s', async (type, quantity, expectedQuantity) => {
  const { sendMovement } = await setUpItem('10');

  const { body } = await sendMovement({ type, quantity });

  expect(body.item.quantity).toBe(expectedQuantity);
});

it('stores the difference for an adjustment', async () => {
  const { sendMovement } = await setUpItem('12');

  const { body } = await sendMovement({ type: 'adjust', quantity: '10', expectedQuantity: '12' });

  expect(body).toMatchObject({ quantity: '-2', resultingQuantity: '10' });
});

it('returns 409 when the issued quantity exceeds the item quantity', async () => {
  const { sendMovement, getQuantity } = await setUpItem('4');

  const response = await sendMovement({ type: 'issue', quantity: '5' });

  expect(response).toMatchObject({ status: 409, body: { code: 'not_enough_stock' } });
  expect(await getQuantity()).toBe('4');
});

it.each(['0', '0.000', '', '-1', '1.2345', '1e3', '1,5', '1000000000', 5])(
  'returns 422 for receiving %j',
  async quantity => {
    const { sendMovement } = await setUpItem('4');

    const response = await sendMovement({ type: 'receive', quantity });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { quantity: expect.any(String) } },
    });
  },
);

it('returns 422 when a receipt exceeds the maximum item quantity', async () => {
  const { sendMovement } = await setUpItem('999999999');

  expect((await sendMovement({ type: 'receive', quantity: '1' })).body.code).toBe(
    'quantity_limit_exceeded',
  );
});

it('applies five of twenty simultaneous issues of 1 from a quantity of 5', async () => {
  const { sendMovement, getQuantity, listMovements } = await setUpItem('5');

  await Promise.all(
    Array.from({ length: 20 }, () => sendMovement({ type: 'issue', quantity: '1' })),
  );

  expect((await listMovements()).filter(movement => movement.type === 'issue')).toHaveLength(5);
  expect(await getQuantity()).toBe('0');
});

it('returns 409 for a count of an item that has moved since the user saw it', async () => {
  const { sendMovement } = await setUpItem('100');
  await sendMovement({ type: 'issue', quantity: '30' });

  const { body } = await sendMovement({ type: 'adjust', quantity: '98', expectedQuantity: '100' });

  expect(body).toMatchObject({ code: 'stock_count_conflict', currentQuantity: '70' });
});

it('accepts a count of an item that has moved to the counted quantity', async () => {
  const { sendMovement } = await setUpItem('100');
  await sendMovement({ type: 'issue', quantity: '2' });

  const response = await sendMovement({ type: 'adjust', quantity: '98', expectedQuantity: '100' });

  expect(response.status).toBe(201);
});

it('returns 200 for the replay of an issue that emptied the item', async () => {
  const { sendMovement } = await setUpItem('5');
  const issue = { id: randomUUID(), type: 'issue', quantity: '5' };
  await sendMovement(issue);

  expect(await sendMovement(issue)).toMatchObject({
    status: 200,
    body: { item: { quantity: '0' } },
  });
});

it('returns 409 for a movement of an archived item', async () => {
  const { admin, item, sendMovement } = await setUpItem('5');
  await admin.patch(`/stock/items/${item.id}`, { archived: true });

  expect((await sendMovement({ type: 'issue', quantity: '1' })).body.code).toBe('item_archived');
});

it('keeps the time at which a queued movement was made', async () => {
  const { sendMovement } = await setUpItem('5');

  const { body } = await sendMovement({
    type: 'issue',
    quantity: '1',
    at: '2026-03-01T10:00:00+02:00',
  });

  expect(body.at).toBe('2026-03-01T08:00:00.000Z');
});

it("caps a movement's time at the server's clock", async () => {
  const { sendMovement } = await setUpItem('5');

  const { body } = await sendMovement({ type: 'issue', quantity: '1', at: '2999-01-01T00:00:00Z' });

  expect(Date.parse(body.at)).toBeLessThanOrEqual(Date.now());
});

it('lists movements in the order in which they were applied, newest first', async () => {
  const { sendMovement, listMovements } = await setUpItem('10');
  await sendMovement({ type: 'issue', quantity: '1' });
  await sendMovement({ type: 'issue', quantity: '2', at: '2020-01-01T00:00:00Z' });

  const movements = await listMovements();

  expect(movements.map(movement => movement.resultingQuantity)).toEqual(['7', '9', '10']);
});
