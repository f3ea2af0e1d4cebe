import { fireEvent, screen } from '@testing-library/react-native';
import { openArchive } from '../../../dev/testing/archiveSteps';
import { createTestDocument } from '../../../dev/testing/factories/archive';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { applyChange, fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openDocument(member, uploader = member) {
  const { id } = createTestDocument(uploader, { tags: ['draft'] });
  const device = await openArchive(member);
  await press(/Warehouse lease/);
  return { id, ...device };
}

it("shares the document's link", async () => {
  const { id, services } = await openDocument(createTestCompany().staff);

  await press('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/links/document/${id}`),
  );
});

it('sends a copy under the original file name', async () => {
  const { services } = await openDocument(createTestCompany().staff);

  await press('Send a copy');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'lease.pdf' }),
  );
});

it('says so when the PDF cannot be drawn', async () => {
  await openDocument(createTestCompany().staff);

  await applyChange(() => fireEvent(screen.getByTestId('pdf'), 'error'));

  expect(screen.getByText('Can’t show this PDF')).toBeOnTheScreen();
});

it('renames, moves and retags a document', async () => {
  const { staff } = createTestCompany();
  const { id } = await openDocument(staff);

  await press('Edit document');
  await fillField('Title', 'Lease 2027');
  await fillField('Folder', 'Premises');
  await press('Remove tag draft');
  await fillField('Tags (optional)', 'signed');
  await press('Save changes');

  expect(staff.call('getDocument', { id })).toMatchObject({
    title: 'Lease 2027',
    folder: 'Premises',
    tags: ['signed'],
  });
});

it('keeps a restriction that an admin set while the form was open', async () => {
  const { finance, admin } = createTestCompany();
  const { id } = await openDocument(finance);
  await press('Edit document');
  await applyChange(() =>
    admin.call('updateDocument', { id, updateDocumentInput: { restricted: true } }),
  );

  await fillField('Title', 'Lease 2027');
  await press('Save changes');

  expect(admin.call('getDocument', { id })).toMatchObject({
    title: 'Lease 2027',
    restricted: true,
  });
});

it('deletes a document after a confirmation', async () => {
  const { staff } = createTestCompany();
  await openDocument(staff);

  await press('Delete document');
  await press('Delete');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

it("offers staff neither editing nor deleting of a colleague's document", async () => {
  const { staff, admin } = createTestCompany();
  await openDocument(staff, admin);

  expect(screen.queryByRole('button', { name: /(Edit|Delete) document/ })).toBeNull();
});

it('takes an open document from staff when it is restricted', async () => {
  const { staff, admin } = createTestCompany();
  const { id } = await openDocument(staff);

  await applyChange(() =>
    admin.call('updateDocument', { id, updateDocumentInput: { restricted: true } }),
  );

  expect(screen.getByText('Can’t find this document')).toBeOnTheScreen();
});

it('opens a record that the document is attached to', async () => {
  const { staff, backend } = createTestCompany();
  const usage = {
    recordType: 'item',
    recordId: createTestItem(staff).id,
    sequence: 1,
    title: 'Packing tape',
    date: null,
  };
  backend.handlers.listDocumentUsages = () => ({ items: [usage], nextCursor: null });
  await openDocument(staff);

  await press('Details', 'tab');
  await press(/Packing tape/);

  expect(screen.getByRole('button', { name: 'Receive' })).toBeOnTheScreen();
});
