import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestAccount, createTestEntry } from '../../../dev/testing/factories/finance';
import { applyChange, fillField, pickDate, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openStatement(values = {}) {
  const { finance } = createTestCompany();
  const account = createTestAccount(finance, { openingDate: '2026-12-01', ...values });
  const device = await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  return { finance, account, device };
}

it('limits the statement to a preset period', async () => {
  const { finance, account } = await openStatement();
  await applyChange(() => createTestEntry(finance, account));
  await press('All dates');

  await press('Last month', 'radio');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.queryByText('January 2027')).toBeNull();
});

it('offers the period again when it holds no entries', async () => {
  await openStatement();
  await press('All dates');

  await press('Show these dates');

  expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Jan 1 – Jan 11' })).toBeOnTheScreen();
});

it('marks a period that ends before it starts', async () => {
  await openStatement();
  await press('All dates');
  await pickDate('To', '2026-06-01');

  await press('Show these dates');

  expect(screen.getByText('The end can’t be before the start')).toBeOnTheScreen();
});

it('shares a reminder that tells the overdue amount from the balance', async () => {
  const { finance, account, device } = await openStatement();
  await applyChange(() =>
    createTestEntry(finance, account, { type: 'sale', dueDate: '2027-02-10' }),
  );

  await press('Remind');

  expect(device.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /Cedar Workshop.*€100\.00 .* past its due date.*balance is €140\.00.*Test Ltd/s,
    ),
  );
});

it('calls an overdue account', async () => {
  await openStatement({ phone: '+44 20 7946 0102' });

  await press('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460102');
});

it('offers no reminder for a debt that is due today', async () => {
  await openStatement({ openingDate: '2027-01-11' });

  expect(screen.getByLabelText('€100.00 owes you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
});

async function archiveAccount() {
  await press('Account options');
  await press(/Archive account/);
  await press('Archive');
}

it('hides the entry buttons of an archived account', async () => {
  await openStatement();

  await archiveAccount();

  expect(screen.queryByRole('button', { name: 'Collection' })).toBeNull();
});

it('shows the entry buttons of a restored account', async () => {
  await openStatement();
  await archiveAccount();

  await press('Restore');

  expect(screen.getByRole('button', { name: 'Collection' })).toBeOnTheScreen();
});

it('deletes an account without entries', async () => {
  await openStatement({ openingBalanceMinor: 0 });
  await press('Account options');
  await press(/Delete account/);

  await press('Delete');

  expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
});

describe('a voided entry', () => {
  async function voidOpeningBalance() {
    await openStatement();
    await press(/Opening balance/);
    await press('Void entry');
    await fillField('Reason (optional)', 'Wrong account');
    await press('Void');
  }

  it('shows who voided it, and why', async () => {
    await voidOpeningBalance();

    expect(screen.getByText('Voided by')).toBeOnTheScreen();
    expect(screen.getByText('Wrong account')).toBeOnTheScreen();
  });

  it('cannot be voided again', async () => {
    await voidOpeningBalance();

    expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
  });
});
