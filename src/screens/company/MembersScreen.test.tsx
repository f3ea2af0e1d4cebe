import { fireEvent, screen, within } from '@testing-library/react-native';
import { getMemberships } from '../../../dev/testing/factories/company';
import { createTestTask } from '../../../dev/testing/factories/tasks';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { ROLE_OPTIONS } from './roleLabels';

async function openMembers(member) {
  await renderApp(member, 'More');
  await press(/^Members/);
}

async function changeRole(name, roleLabel) {
  await press(name);
  await press('Change role');
  const index = ROLE_OPTIONS.findIndex(option => option.label === roleLabel);
  await applyChange(() => fireEvent(screen.getByLabelText('Role'), 'valueChange', index));
  await press('Save role');
}

async function removeStaffAndReassignToAdmin() {
  await press(/Ben Okafor/);
  await press('Remove from company');
  await press(/^Reassign 1 open task to/);
  await press('Ada Lindqvist');
  await press('Remove member');
}

it('shows staff the names without addresses or actions', async () => {
  await openMembers(createTestCompany().staff);

  expect(screen.getByText('Farah Haddad')).toBeOnTheScreen();
  expect(screen.queryByText(/farah@/)).toBeNull();
  expect(screen.queryByRole('button', { name: /Farah|Invit/ })).toBeNull();
});

it('finds a member by name', async () => {
  await openMembers(createTestCompany().admin);

  await fillField('Search members', 'okafor');

  expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Farah Haddad')).toBeNull();
});

it("changes a member's role", async () => {
  const { admin, staff } = createTestCompany();
  await openMembers(admin);

  await changeRole(/Ben Okafor/, 'Finance');

  expect(getMemberships(staff)).toMatchObject([{ role: 'finance' }]);
});

it('tells the only admin why they cannot step down', async () => {
  await openMembers(createTestCompany().admin);

  await changeRole(/\(you\)/, 'Staff');

  expect(screen.getByText(/The company needs an admin/)).toBeOnTheScreen();
});

it("drops the former admin's Finance tab after a transfer", async () => {
  await openMembers(createTestCompany().admin);
  await press(/Ben Okafor/);
  await press(/^Transfer admin/);

  await press('Transfer admin');

  expect(await screen.findByRole('tab', { name: 'Stock' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Finance' })).toBeNull();
});

it('removes a member from the list', async () => {
  await openMembers(createTestCompany().admin);
  await press(/Ben Okafor/);
  await press('Remove from company');

  await press('Remove member');

  expect(screen.getByText('2 people')).toBeOnTheScreen();
});

it('reassigns the open tasks of a member who is removed', async () => {
  const { admin, staff } = createTestCompany();
  const { id } = createTestTask(staff);
  await openMembers(admin);

  await removeStaffAndReassignToAdmin();

  expect(admin.call('getTask', { id }).assigneeId).toBe(admin.userId);
});

it('does not offer to reassign the tasks that a removal has reassigned', async () => {
  const { backend, admin, staff } = createTestCompany();
  createTestTask(staff);
  await openMembers(admin);
  backend.subscriptions.clear();

  await removeStaffAndReassignToAdmin();

  expect(screen.queryByRole('button', { name: 'Reassign' })).toBeNull();
});

it('offers to reassign the open tasks of a member who has left', async () => {
  const { admin, finance, staff } = createTestCompany();
  const { id } = createTestTask(admin, { assigneeId: staff.userId });
  staff.call('removeMember', { userId: staff.userId });
  await openMembers(admin);

  await press('Reassign');
  await applyChange(() =>
    fireEvent.press(
      within(screen.getByLabelText('Reassign 1 open task to')).getByText('Farah Haddad'),
    ),
  );

  expect(admin.call('getTask', { id }).assigneeId).toBe(finance.userId);
});
