import { fireEvent, screen } from '@testing-library/react-native';
import { createTestItem } from '../../../../dev/testing/factories/stock';
import { applyChange, fillField, press, renderApp } from '../../../../dev/testing/renderApp';
import { createTestCompany } from '../../../../dev/testing/testCompany';

const LABEL = 'Search name or SKU';

async function submitSearch(text) {
  const { staff } = createTestCompany();
  createTestItem(staff, { sku: 'PK-0048', barcode: '036000291452' });
  createTestItem(staff, { name: 'Pallet wrap', sku: '100', barcode: '96385074' });
  await renderApp(staff, 'Stock');
  await fillField(LABEL, text);
  await applyChange(() =>
    fireEvent(screen.getByLabelText(LABEL), 'submitEditing', { nativeEvent: { text } }),
  );
}

it('opens the movement of a typed barcode', async () => {
  await submitSearch('0036000291452');

  expect(screen.getByText('Packing tape · 10 rolls in stock')).toBeOnTheScreen();
});

it('clears the field after a typed barcode', async () => {
  await submitSearch('0036000291452');

  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('');
});

it('reports a typed code that no item has', async () => {
  await submitSearch('20005009');

  expect(screen.getByText('No item has this code')).toBeOnTheScreen();
});

it.each(['anvil', 'PK-00'])('keeps %s as a search', async text => {
  await submitSearch(text);

  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue(text);
});

it('rejects a second scan as the quantity', async () => {
  await submitSearch('PK-0048');
  await fillField('Quantity', '96385074');

  await press(/^Receive \d/);

  expect(screen.getByText('This is an item’s code. Enter a quantity')).toBeOnTheScreen();
});

it('accepts a quantity that equals a short SKU', async () => {
  await submitSearch('PK-0048');
  await fillField('Quantity', '100');

  await press('Receive 100 rolls');

  expect(screen.getByText('110 rolls')).toBeOnTheScreen();
});

it('applies the rules of the movement type that is selected in the sheet', async () => {
  await submitSearch('PK-0048');
  await fillField('Quantity', '11');

  await press('Issue', 'radio');
  await press('Issue 11 rolls');
  expect(screen.getByText('Not enough stock')).toBeOnTheScreen();

  await press('Receive', 'radio');
  await press('Receive 11 rolls');
  expect(screen.getByText('21 rolls')).toBeOnTheScreen();
});
