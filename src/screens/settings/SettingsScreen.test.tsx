import { screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import { getMemberships } from '../../../dev/testing/factories/company';
import { createTestItem } from '../../../dev/testing/factories/stock';
import {
  applyChange,
  fillField,
  press,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openSettings(member) {
  const device = await renderApp(member, 'More');
  await press(/^Settings/);
  return device;
}

async function issueStockOffline(member) {
  const item = createTestItem(member, { quantity: '10' });
  const device = await renderApp(member, 'Stock');
  await applyChange(() => device.setOnline(false));
  await press(/Packing tape/);
  await press('Issue');
  await fillField('Quantity', '6');
  await press('Issue 6 rolls');
  await press('Back');
  await press('More', 'tab');
  return { device, item };
}

it('offers company management only to admins', async () => {
  await openSettings(createTestCompany().finance);

  expect(screen.queryByText(/Company details|Invitations|Delete company/)).toBeNull();
});

it('keeps the chosen theme after a restart', async () => {
  const device = await openSettings(createTestCompany().staff);
  await press(/^Theme/);
  await press('Dark');

  await restartApp(device);
  await press('More', 'tab');
  await press(/^Settings/);

  expect(screen.getByRole('button', { name: /^Theme/ })).toHaveTextContent(/Dark/);
});

it('switches to another company, with the role held there', async () => {
  const { staff } = createTestCompany();
  staff.call('createCompany', {
    createCompanyInput: { ...staff.call('getCompany'), id: generateUuid(), name: 'Berg Tools' },
  });
  await openSettings(staff);

  await press(/Berg Tools/);

  expect(await screen.findByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
});

describe('unsent writes', () => {
  it('are counted as waiting on the More tab', async () => {
    await issueStockOffline(createTestCompany().staff);

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  it('are counted as needing attention once rejected', async () => {
    const { staff, admin } = createTestCompany();
    const { device, item } = await issueStockOffline(staff);
    admin.call('updateStockItem', { id: item.id, updateStockItemInput: { archived: true } });

    await applyChange(() => device.setOnline(true));

    expect(screen.getByText('1 needs attention')).toBeOnTheScreen();
  });

  it('make signing out ask first', async () => {
    await issueStockOffline(createTestCompany().staff);
    await press(/^Settings/);

    await press('Sign out');

    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  });
});

it('signs out at once when everything is sent', async () => {
  await openSettings(createTestCompany().staff);

  await press('Sign out');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('lets staff leave the company', async () => {
  const { staff } = createTestCompany();
  await openSettings(staff);

  await press('Leave company');
  await press('Leave');

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
  expect(getMemberships(staff)).toEqual([]);
});

it('leads the only admin to transfer admin before leaving', async () => {
  await openSettings(createTestCompany().admin);

  await press('Leave company');
  await press(/^Transfer admin/);

  expect(await screen.findByText('3 people')).toBeOnTheScreen();
});
