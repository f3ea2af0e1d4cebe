import { screen } from '@testing-library/react-native';
import { createTestItem, createTestMovement } from '../../../dev/testing/factories/stock';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openItem(initialQuantity) {
  const { staff, admin } = createTestCompany();
  const item = createTestItem(staff, { quantity: initialQuantity });
  const device = await renderApp(staff, 'Stock');
  await press(/Packing tape/);
  return {
    device,
    getStoredQuantity: () => admin.call('getStockItem', { id: item.id }).quantity,
    listStoredMovements: () => admin.call('listStockMovements', { id: item.id }).items,
    issueAsColleague: quantity =>
      applyChange(() => createTestMovement(admin, item, { type: 'issue', quantity })),
  };
}

async function issueRolls(quantity) {
  await press('Issue');
  await fillField('Quantity', quantity);
  await press(/^Issue \d/);
}

it('takes a comma as the decimal separator', async () => {
  const { getStoredQuantity } = await openItem('10');

  await issueRolls('2,5');

  expect(getStoredQuantity()).toBe('7.5');
});

it('rejects an issue above the quantity while offline', async () => {
  const { device } = await openItem('4');
  await applyChange(() => device.setOnline(false));

  await issueRolls('5');

  expect(screen.getByText('Not enough stock')).toBeOnTheScreen();
});

it('rejects a blank count', async () => {
  await openItem('4');
  await press('Adjust');

  await press('Save count');

  expect(screen.getByText('Enter a quantity')).toBeOnTheScreen();
});

it('counts a movement once when its event arrives and its response is lost', async () => {
  const { device } = await openItem('10');
  device.faults.dropsResponse = true;

  await issueRolls('3');

  expect(screen.getByText('7 rolls')).toBeOnTheScreen();
  expect(screen.getByText('pending sync')).toBeOnTheScreen();
});

it('sends a movement on Retry after a server error', async () => {
  const { device, getStoredQuantity } = await openItem('10');
  device.faults.status = 503;
  await issueRolls('3');
  device.faults.status = undefined;

  await press('Retry');

  expect(getStoredQuantity()).toBe('7');
});

it('keeps the form open without "pending sync" when storage is full', async () => {
  const { device } = await openItem('10');
  jest.spyOn(device.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await issueRolls('3');

  expect(screen.getByText('This phone’s storage is full or unavailable.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  expect(screen.queryByText('pending sync', { includeHiddenElements: true })).toBeNull();
});

it('keeps the time of a rejected movement when it is corrected', async () => {
  const { device, issueAsColleague, listStoredMovements } = await openItem('10');
  await applyChange(() => device.setOnline(false));
  await press('Issue');
  await fillField('Quantity', '8');
  const issuedAt = new Date().toISOString();
  await press('Issue 8 rolls');
  await issueAsColleague('5');
  await applyChange(() => device.setOnline(true));

  await press('View');
  await press('Edit');
  await fillField('Quantity', '4');
  await press('Issue 4 rolls');

  expect(listStoredMovements()[0]).toMatchObject({ quantity: '4', at: issuedAt });
});

describe('when the item moves during a count', () => {
  async function saveConflictingCount() {
    const fixture = await openItem('100');
    await press('Adjust');
    await fillField('Counted quantity', '98');
    await fixture.issueAsColleague('30');
    await press('Save count of 98 rolls');
    return fixture;
  }

  it('asks before it stores the count', async () => {
    const { getStoredQuantity } = await saveConflictingCount();

    expect(screen.getByText(/now says 70 rolls/)).toBeOnTheScreen();
    expect(getStoredQuantity()).toBe('70');
  });

  it('stores the count that the user keeps', async () => {
    const { getStoredQuantity } = await saveConflictingCount();

    await press('Keep count of 98 rolls');

    expect(getStoredQuantity()).toBe('98');
  });
});
