import { screen } from '@testing-library/react-native';
import { createTestItem, createTestMovement } from '../../../dev/testing/factories/stock';
import {
  advanceTime,
  applyChange,
  createSignedInDevice,
  fillField,
  press,
  renderApp,
  restartApp,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { getStoragePath } from '../../state/persistence/storagePaths';

const ISSUE = { action: 'Issue', field: 'Quantity', quantity: '80' };
const COUNT = { action: 'Adjust', field: 'Counted quantity', quantity: '98' };

/** Queues a movement of an item with 100 in stock, while offline. */
async function queueMovement({ action, field, quantity }) {
  const company = createTestCompany();
  const item = createTestItem(company.staff, { quantity: '100' });
  const device = await renderApp(company.staff, 'Stock');
  await applyChange(() => device.setOnline(false));
  await press(/Packing tape/);
  await press(action);
  await fillField(field, quantity);
  await press(new RegExp(`${quantity} rolls`));
  return { ...company, item, device };
}

/** Reconnects after a colleague has issued 30, and opens the Sync screen from the banner. */
async function openRejectedMovement(movement) {
  const { admin, item, device } = await queueMovement(movement);
  createTestMovement(admin, item, { type: 'issue', quantity: '30' });
  await applyChange(() => device.setOnline(true));
  await advanceTime(1000);
  await press('View');
  return { admin, item, getServerQuantity: () => admin.call('getStockItem', item).quantity };
}

it('lists a pending change after an offline restart', async () => {
  const { device } = await queueMovement(ISSUE);

  await restartApp(device);
  await press('View');

  expect(screen.getByText(/^Issued 80 rolls/)).toBeOnTheScreen();
});

it('shows the reason of a rejected issue', async () => {
  await openRejectedMovement(ISSUE);

  expect(screen.getByText('Not enough stock · 70 on record')).toBeOnTheScreen();
});

it('sends a rejected issue again on Retry', async () => {
  const { admin, item, getServerQuantity } = await openRejectedMovement(ISSUE);
  await applyChange(() => createTestMovement(admin, item, { type: 'receive', quantity: '15' }));

  await press('Retry');

  expect(getServerQuantity()).toBe('5');
});

it('replaces a rejected issue with its edited version', async () => {
  const { getServerQuantity } = await openRejectedMovement(ISSUE);

  await press('Edit');
  await fillField('Quantity', '60');
  await press('Issue 60 rolls');
  await press('Back');

  expect(getServerQuantity()).toBe('10');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('discards a rejected issue after asking', async () => {
  await openRejectedMovement(ISSUE);

  await press('Discard');
  await press('Discard change');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('lets the user keep a count that conflicted while offline', async () => {
  const { getServerQuantity } = await openRejectedMovement(COUNT);

  await press('Edit');
  await press('Keep count of 98 rolls');

  expect(getServerQuantity()).toBe('98');
});

describe('an unreadable write', () => {
  async function openMoreWithUnreadableWrite() {
    const { staff } = createTestCompany();
    const device = await createSignedInDevice(staff);
    await device.services.keyValueStorage.setItem(`${getStoragePath(staff, 'queue')}/1`, '{');
    await startApp(device);
    await press('More', 'tab');
  }

  it('is counted as needing attention on the More tab', async () => {
    await openMoreWithUnreadableWrite();

    expect(screen.getByText('1 needs attention')).toBeOnTheScreen();
  });

  it('is not reported as synced', async () => {
    await openMoreWithUnreadableWrite();

    await press(/^Sync/);

    expect(screen.getByText(/^1 change on this phone can’t be read/)).toBeOnTheScreen();
    expect(screen.queryByText('Everything is synced')).toBeNull();
  });
});

describe('a removed member', () => {
  async function reconnectAfterRemoval() {
    const { backend, staff, device } = await queueMovement(ISSUE);
    backend.database.memberships.find(({ userId }) => userId === staff.userId).status = 'removed';
    await applyChange(() => device.setOnline(true));
    await screen.findByText('Access ended');
    const listKeys = async () =>
      (await device.services.keyValueStorage.getAllKeys()).filter(key =>
        key.includes(staff.companyId),
      );
    return { listKeys };
  }

  it('is shown their unsent writes', async () => {
    await reconnectAfterRemoval();

    expect(screen.getByText(/^Issued 80 rolls/)).toBeOnTheScreen();
  });

  it('loses the cache at once', async () => {
    const { listKeys } = await reconnectAfterRemoval();

    expect((await listKeys()).filter(key => key.includes('/cache/'))).toEqual([]);
  });

  it("has none of the company's data after continuing", async () => {
    const { listKeys } = await reconnectAfterRemoval();

    await press('Discard and continue');
    await press('Discard');

    expect(await listKeys()).toEqual([]);
  });
});
