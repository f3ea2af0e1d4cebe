import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import {
  createRandomGenerator,
  getRelativeTimestamp,
  type SeedMember,
  type SeedTeam,
} from './seedContext.mts';

type SeedItem = [name: string, sku: string, unit: string, minimum: number, finalQuantity: number];

const ITEMS: SeedItem[] = [
  ['Bubble wrap 50 cm', 'PK-0110', 'm', 40, 126.5],
  ['Carton box, large', 'PK-0021', 'pcs', 100, 340],
  ['Hex bolt M8 × 40', 'HW-0840', 'pcs', 300, 1200],
  ['Nitrile gloves, M', 'SF-0302', 'boxes', 4, 0],
  ['Packing tape 48 mm', 'PK-0048', 'rolls', 5, 4],
  ['Pallet wrap', 'PK-0500', 'rolls', 6, 18],
  ['Plywood sheet 12 mm', 'TB-0012', 'sheets', 10, 46],
  ['Ratchet strap 5 m', 'TR-0005', 'pcs', 8, 22],
  ['Safety glasses', 'SF-0110', 'pcs', 10, 7],
  ['Sandpaper P120', 'AB-0120', 'sheets', 50, 210],
  ['Silicone sealant, clear', 'CH-0021', 'tubes', 12, 58],
  ['Wood glue D3', 'CH-0003', 'kg', 5, 12.75],
  ['Wood screw 4 × 50', 'HW-0450', 'pcs', 500, 3400],
];

/** Numbers from the range for use within a company. The other items are scanned by SKU. */
const BARCODES_BY_SKU: Record<string, string> = {
  'PK-0110': '2004810001101',
  'PK-0021': '2004810000210',
  'SF-0302': '2004810003020',
  'PK-0048': '2004810000487',
  'PK-0500': '20005009',
  'CH-0003': '2004810000036',
};

/** Gives an item twelve monthly deliveries, the orders between them, and a closing count. */
async function seedItem(
  team: SeedTeam,
  [name, sku, unit, minimum, finalQuantity]: SeedItem,
  index: number,
) {
  const getRandomInteger = createRandomGenerator(index + 1);
  const id = randomUUID();
  await requireSuccess(
    team.admin.post('/stock/items', {
      id,
      name,
      sku,
      barcode: BARCODES_BY_SKU[sku],
      unit,
      minQuantity: String(minimum),
    }),
  );

  function recordMovement(
    member: SeedMember,
    type: string,
    quantity: number,
    daysAgo: number,
    note?: string,
  ) {
    const movement = {
      id: randomUUID(),
      type,
      quantity: String(quantity),
      note,
      at: getRelativeTimestamp(-daysAgo),
    };
    return requireSuccess(member.post(`/stock/items/${id}/movements`, movement));
  }

  for (let month = 0; month < 12; month++) {
    const daysAgo = 365 - month * 30;
    await recordMovement(team.staff, 'receive', minimum * 3, daysAgo, `Delivery ${40 + month * 4}`);
    for (const week of [1, 2, 3]) {
      const quantity = getRandomInteger(Math.ceil(minimum * 0.8), minimum);
      await recordMovement(
        week === 2 ? team.driver : team.staff,
        'issue',
        quantity,
        daysAgo - week * 7,
        `Order ${900 + month * 11 + week * 3}`,
      );
    }
  }
  await recordMovement(team.admin, 'adjust', finalQuantity + 6, 5);
  await recordMovement(team.staff, 'issue', 6, 0.02 + index * 0.11, `Order ${1042 - index}`);
}

export async function seedStock(team: SeedTeam): Promise<void> {
  await Promise.all(ITEMS.map((item, index) => seedItem(team, item, index)));
  const archivedItem = { id: randomUUID(), name: 'Fax paper', sku: 'OF-0007', unit: 'rolls' };
  await requireSuccess(team.admin.post('/stock/items', archivedItem));
  await requireSuccess(team.admin.patch(`/stock/items/${archivedItem.id}`, { archived: true }));
}
