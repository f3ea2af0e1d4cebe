import { fireEvent, screen } from '@testing-library/react-native';
import { pickFile, saveInFolder } from '../../../../dev/testing/archiveSteps';
import { createTestItem } from '../../../../dev/testing/factories/stock';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { createTestCompany } from '../../../../dev/testing/testCompany';

/** Offline, adds an item and attaches Invoice.pdf to it. `faults` then apply to the item's creation. */
async function attachToQueuedItem(member, faults) {
  const device = await renderApp(member, 'Stock');
  await applyChange(() => device.setOnline(false));
  await press('Add item');
  await fillField('Name', 'Wood glue');
  await fillField('SKU', 'CH-3');
  await press('Save item');
  await press(/Wood glue/);
  await press(/^Attach a document/);
  await pickFile(device);
  await saveInFolder();
  Object.assign(device.faults, faults, {
    appliesTo: ({ method, url }) => method === 'POST' && url === '/stock/items',
  });
  await applyChange(() => device.setOnline(true));
  await advanceTime(6000);
}

it('attaches a file to an item whose creation is slower than the upload', async () => {
  const { staff } = createTestCompany();

  await attachToQueuedItem(staff, { delayMs: 5000 });

  expect(screen.getByRole('button', { name: 'Detach Invoice' })).toBeOnTheScreen();
});

it('files an upload in the archive alone when its item was rejected', async () => {
  const { staff } = createTestCompany();
  await attachToQueuedItem(staff, { status: 422 });

  await press(/Upload failed/);
  await applyChange(() => fireEvent.press(screen.getAllByRole('button', { name: 'Edit' }).at(-1)));
  await press('Save document');

  expect(staff.call('listDocuments').items).toMatchObject([{ title: 'Invoice' }]);
});

it('keeps the item of a restricted upload that is corrected after a demotion', async () => {
  const { backend, finance } = createTestCompany();
  const target = { recordType: 'item', recordId: createTestItem(finance).id };
  const device = await renderApp(finance, 'Stock');
  await press(/Packing tape/);
  await applyChange(() => device.setOnline(false));
  await press(/^Attach a document/);
  await pickFile(device);
  await applyChange(() => fireEvent(screen.getByLabelText('Restricted'), 'valueChange', true));
  await saveInFolder();
  backend.database.memberships.find(({ userId }) => userId === finance.userId).role = 'staff';
  await applyChange(() => device.setOnline(true));

  await press('View');
  await press('Edit');
  await press('Save document');

  expect(finance.call('listAttachments', target).items).toMatchObject([{ restricted: false }]);
});
