import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createTestInvite,
  createTestUser,
  getMemberships,
} from '../../../dev/testing/factories/company';
import { fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function launchWithCode(code) {
  Linking.getInitialURL.mockResolvedValueOnce(`firmhand://links/invite/${code}`);
}

it('joins with the code of the link that opened the app', async () => {
  const { backend, admin } = createTestCompany();
  const user = createTestUser(backend);
  launchWithCode(createTestInvite(admin, { role: 'finance' }).code);
  await renderApp(user);

  await press('Join company');

  expect(await screen.findByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
  expect(getMemberships(user)).toMatchObject([{ role: 'finance' }]);
});

it('fills in a linked code for a member of another company', async () => {
  launchWithCode('7K3QD-M9XWA');

  await renderApp(createTestCompany().staff);

  expect(await screen.findByDisplayValue('7K3QD-M9XWA')).toBeOnTheScreen();
});

it('says that a code belongs to another address', async () => {
  const { backend, admin } = createTestCompany();
  await renderApp(createTestUser(backend, 'other@example.com'));
  await press(/^Join a company/);
  await fillField('Invitation code', createTestInvite(admin).code);

  await press('Join company');

  expect(screen.getByText('This code was sent to another e-mail address')).toBeOnTheScreen();
});

it('asks an invited user for the code and lets them skip', async () => {
  const { backend } = createTestCompany();
  const { getCurrentUser } = backend.handlers;
  backend.handlers.getCurrentUser = (...args) => ({
    ...getCurrentUser(...args),
    hasPendingInvite: true,
  });
  await renderApp(createTestUser(backend));

  await press('Skip for now');

  expect(screen.getByRole('button', { name: 'Create company' })).toBeOnTheScreen();
});
