import { screen } from '@testing-library/react-native';
import { openArchive } from '../../../dev/testing/archiveSteps';
import { createTestDocument } from '../../../dev/testing/factories/archive';
import { applyChange, fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function openFilledArchive() {
  const { staff } = createTestCompany();
  createTestDocument(staff, { title: 'Lease', folder: 'Contracts' });
  createTestDocument(staff, { title: 'Inspection', folder: 'Permits', tags: ['Sécurité'] });
  return openArchive(staff);
}

it("shows only a folder's documents once it is opened", async () => {
  await openFilledArchive();

  await press('Permits, 1 document');

  expect(screen.getByText('Inspection')).toBeOnTheScreen();
  expect(screen.queryByText('Lease')).toBeNull();
});

it.each([
  ['online', true],
  ['offline', false],
])('finds a document by its tag while %s', async (_name, isOnline) => {
  const device = await openFilledArchive();
  await applyChange(() => device.setOnline(isOnline));

  await fillField('Search title, tag or text', 'securite');

  expect(screen.getByText('Inspection')).toBeOnTheScreen();
  expect(screen.queryByText('Lease')).toBeNull();
});

it('searches offline without waiting for its request to fail', async () => {
  const device = await openFilledArchive();
  await applyChange(() => device.setOnline(false));
  device.faults.delayMs = 9000;

  await fillField('Search title, tag or text', 'securite');

  expect(screen.queryByText('Lease')).toBeNull();
});

it('reaches the folders that have no tile through See all', async () => {
  const { staff } = createTestCompany();
  [...'ABCDEFG'].forEach(folder => createTestDocument(staff, { folder }));
  await openArchive(staff);

  await press('See all 7');
  await press(/^G/);

  expect(screen.getByRole('heading', { name: 'G' })).toBeOnTheScreen();
});

it("shows a colleague's new document without a refresh", async () => {
  const { staff, admin } = createTestCompany();
  await openArchive(staff);

  await applyChange(() => createTestDocument(admin));

  expect(screen.getByText('Warehouse lease')).toBeOnTheScreen();
});
