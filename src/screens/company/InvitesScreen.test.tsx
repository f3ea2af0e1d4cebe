import { screen } from '@testing-library/react-native';
import { createTestInvite } from '../../../dev/testing/factories/company';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openInvites(admin) {
  const device = await renderApp(admin, 'More');
  await press(/^Members/);
  await press(/^Invitations/);
  return device;
}

async function sendInvite(email) {
  await press('Invite member');
  await fillField('E-mail', email);
  await press('Send invitation');
}

it('lists a sent invitation as pending', async () => {
  await openInvites(createTestCompany().admin);

  await sendInvite('nora@example.com');

  expect(screen.getByRole('button', { name: /nora@example.com/ })).toHaveTextContent(/Pending/);
});

it("marks a member's address", async () => {
  await openInvites(createTestCompany().admin);

  await sendInvite('ben@harbor.example');

  expect(screen.getByText('Already a member')).toBeOnTheScreen();
});

it('keeps the address and offers Retry when offline', async () => {
  const device = await openInvites(createTestCompany().admin);
  await applyChange(() => device.setOnline(false));

  await sendInvite('nora@example.com');

  expect(screen.getByDisplayValue('nora@example.com')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('revokes an invitation', async () => {
  const { admin } = createTestCompany();
  createTestInvite(admin);
  await openInvites(admin);
  await press(/nora@/);

  await press('Revoke');
  await press('Revoke invitation');

  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('sends an expired invitation again', async () => {
  const { admin } = createTestCompany();
  jest.setSystemTime(Date.parse(createTestInvite(admin).expiresAt));
  await openInvites(admin);
  await press(/Expired/);

  await press(/^Send again/);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('shares the link of the code that it shows', async () => {
  const { admin, backend } = createTestCompany();
  createTestInvite(admin);
  backend.handlers.createInviteCode = () => ({
    code: '7K3QD-M9XWA',
    url: 'https://a.example/7K3QD-M9XWA',
  });
  const { services } = await openInvites(admin);
  await press(/nora@/);
  await press(/^Share a code/);
  await screen.findByText('7K3QD-M9XWA');

  await press('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://a.example/7K3QD-M9XWA'),
  );
});
