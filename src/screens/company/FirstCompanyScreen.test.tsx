import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../../dev/fakeApi/fakeBackend';
import { createTestUser, getMemberships } from '../../../dev/testing/factories/company';
import {
  createSignedInDevice,
  fillField,
  press,
  renderApp,
  startApp,
} from '../../../dev/testing/renderApp';

const resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');

beforeEach(() => {
  resolvedOptions.mockReturnValue({ locale: 'en-US', timeZone: 'Europe/Berlin' });
});

async function fillForm() {
  await fillField('Company name', 'Berg Tools');
  await press('Currency: Choose');
  await fillField('Search', 'euro');
  await press('EUR · Euro');
}

it('creates the company and opens it', async () => {
  const user = createTestUser(createFakeBackend());
  await renderApp(user);
  await fillForm();

  await press('Create company');

  expect(await screen.findByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
  expect(getMemberships(user)).toMatchObject([
    { role: 'admin', company: { name: 'Berg Tools', currency: 'EUR', defaultLeaveDays: 14 } },
  ]);
});

it("preselects the currency of the phone's country", async () => {
  resolvedOptions.mockReturnValue({ locale: 'de-DE', timeZone: 'Europe/Berlin' });

  await renderApp(createTestUser(createFakeBackend()));

  expect(screen.getByRole('button', { name: 'Currency: EUR · Euro' })).toBeOnTheScreen();
});

it('marks a missing name and currency', async () => {
  await renderApp(createTestUser(createFakeBackend()));

  await press('Create company');

  expect(screen.getByText('Enter the company’s name')).toBeOnTheScreen();
  expect(screen.getByText('Choose a currency')).toBeOnTheScreen();
});

it('creates one company when Retry follows a lost response', async () => {
  const user = createTestUser(createFakeBackend());
  const { faults } = await renderApp(user);
  await fillForm();
  faults.dropsResponse = true;
  await press('Create company');
  faults.dropsResponse = false;

  await press('Retry');

  expect(getMemberships(user)).toHaveLength(1);
});

it('loads the currencies on Retry after a failure', async () => {
  const device = await createSignedInDevice(createTestUser(createFakeBackend()));
  device.faults.status = 500;
  await startApp(device);
  device.faults.status = undefined;

  await press('Retry');
  await press('Currency: Choose');

  expect(screen.getByText('EUR · Euro')).toBeOnTheScreen();
});

it.each([/^Join a company/, /^Profile/, /^Sign out/, /^Delete account/])(
  'offers %s',
  async name => {
    await renderApp(createTestUser(createFakeBackend()));

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
