import { screen } from '@testing-library/react-native';
import { createTestItem } from '../../../../dev/testing/factories/stock';
import { fillField, press, renderApp } from '../../../../dev/testing/renderApp';
import { createTestCompany } from '../../../../dev/testing/testCompany';

describe.each([
  ['admin', 1],
  ['staff', 0],
])('role %s has %i import actions', (role, expectedCount) => {
  it('in the empty state', async () => {
    await renderApp(createTestCompany()[role], 'Stock');

    expect(screen.queryAllByText('Import from a spreadsheet')).toHaveLength(expectedCount);
  });

  it('in the menu', async () => {
    await renderApp(createTestCompany()[role], 'Stock');

    await press('Stock options');

    expect(screen.queryAllByText('Import items')).toHaveLength(expectedCount);
  });
});

it('limits the labels to the current search', async () => {
  await renderApp(createTestCompany().staff, 'Stock');
  await fillField('Search name or SKU', 'tape');

  await press('Stock options');
  await press(/Labels/);

  expect(screen.getByText(/each item that matches “tape”/)).toBeOnTheScreen();
});

it("opens an item's labels from its menu", async () => {
  const { staff } = createTestCompany();
  createTestItem(staff);
  await renderApp(staff, 'Stock');
  await press(/Packing tape/);

  await press('Item options');
  await press(/Labels/);

  expect(screen.getByText(/labels for Packing tape/)).toBeOnTheScreen();
});
