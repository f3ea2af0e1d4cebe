import { v4 as generateUuid } from 'uuid';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestTask } from '../../../dev/testing/factories/tasks';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildUploadWrite } from '../../screens/archive/documentWrites';
import { buildMovementWrite } from '../../screens/stock/stockWrites';
import { buildCommentWrite, buildCreateTaskWrite } from '../../screens/tasks/taskWrites';
import { getStoragePath } from '../persistence/storagePaths';
import { selectStockItem } from '../workingSet/stockItems';
import { selectQueuedWrites } from './queueSlice';

afterEach(() => jest.clearAllTimers());

async function setUpQueue() {
  const { backend, admin, staff } = createTestCompany();
  const item = createTestItem(admin, { quantity: '10' });
  const device = createTestDevice(backend);
  const workspace = await openTestWorkspace(device, admin);
  return {
    admin,
    staff,
    item,
    device,
    workspace,
    submitMovement: (type, quantity, target = item) =>
      workspace.queue.submit(buildMovementWrite(target, { id: generateUuid(), type, quantity })),
    getServerQuantity: (target = item) => admin.call('getStockItem', target).quantity,
    listWrites: ({ store } = workspace) => selectQueuedWrites(store.getState()),
  };
}

async function submitUpload({ device, workspace }, values) {
  const file = { path: values.title, name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 };
  await device.services.fileStorage.writeBytes(file.path, new Uint8Array(1));
  const input = { id: generateUuid(), folder: 'Invoices', fileName: file.name, ...values };
  await workspace.queue.submit(buildUploadWrite({ input, files: [file] }));
}

async function reconnect(device) {
  // The attempts that were started offline fail first.
  await jest.advanceTimersByTimeAsync(0);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

it('includes queued movements in the quantity', async () => {
  const { device, workspace, item, submitMovement } = await setUpQueue();
  device.setOnline(false);

  await submitMovement('issue', '3');
  await submitMovement('receive', '0.5');

  expect(selectStockItem(workspace.store.getState(), item.id).quantity).toBe('7.5');
});

it("sends a record's writes in order on reconnect", async () => {
  const { device, submitMovement, getServerQuantity } = await setUpQueue();
  device.setOnline(false);
  await submitMovement('receive', '5');
  await submitMovement('issue', '14');

  await reconnect(device);

  expect(getServerQuantity()).toBe('1');
});

it('gives a comment the time at which it was queued', async () => {
  const { admin, device, workspace } = await setUpQueue();
  const task = createTestTask(admin);
  device.setOnline(false);
  const at = new Date().toISOString();
  await workspace.queue.submit(buildCommentWrite(task, 'On its way'));
  await jest.advanceTimersByTimeAsync(60_000);

  await reconnect(device);

  expect(admin.call('listTaskComments', task).items).toMatchObject([{ at }]);
});

it('gives a document the time at which it was queued', async () => {
  const { admin, device, workspace } = await setUpQueue();
  device.setOnline(false);
  const at = new Date().toISOString();
  await submitUpload({ device, workspace }, { title: 'Lease' });
  await jest.advanceTimersByTimeAsync(60_000);

  await reconnect(device);

  expect(admin.call('listDocuments').items).toMatchObject([{ at }]);
});

it.each([429, 500, 503])('retries by itself after a %i', async status => {
  const { device, submitMovement, getServerQuantity } = await setUpQueue();
  device.faults.status = status;
  await submitMovement('issue', '3');
  device.faults.status = undefined;

  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerQuantity()).toBe('7');
});

it('sends other records past a write that keeps failing', async () => {
  const { admin, device, item, submitMovement, getServerQuantity } = await setUpQueue();
  const otherItem = createTestItem(admin, { quantity: '10' });
  device.setOnline(false);
  await submitMovement('issue', '1');
  await submitMovement('issue', '2', otherItem);
  Object.assign(device.faults, { status: 500, appliesTo: ({ url }) => url.includes(item.id) });

  await reconnect(device);

  expect(getServerQuantity(otherItem)).toBe('8');
});

it('sends other uploads past attachments whose task cannot be created', async () => {
  const { admin, device, workspace } = await setUpQueue();
  const attachTo = { recordType: 'task', recordId: generateUuid() };
  Object.assign(device.faults, { status: 500, appliesTo: ({ url }) => url === '/tasks' });
  await workspace.queue.submit(buildCreateTaskWrite({ id: attachTo.recordId, title: 'Count' }));

  for (const values of [{ title: 'A', attachTo }, { title: 'B', attachTo }, { title: 'C' }]) {
    await submitUpload({ device, workspace }, values);
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(admin.call('listDocuments').items).toMatchObject([{ title: 'C' }]);
});

it('sends a stored movement although the store has become full', async () => {
  const { device, submitMovement, getServerQuantity } = await setUpQueue();
  device.setOnline(false);
  await submitMovement('issue', '1');
  await submitMovement('issue', '2');
  jest.spyOn(device.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await reconnect(device);

  expect(getServerQuantity()).toBe('7');
});

it('takes a write out of the queue when its form receives the rejection', async () => {
  const { submitMovement, listWrites } = await setUpQueue();

  await expect(submitMovement('issue', '11')).rejects.toMatchObject({
    failure: { code: 'not_enough_stock' },
  });

  expect(listWrites()).toEqual([]);
});

it('holds later writes of a record behind its rejected write', async () => {
  const { device, submitMovement, listWrites } = await setUpQueue();
  device.setOnline(false);
  await submitMovement('issue', '11');
  await submitMovement('receive', '1');

  await reconnect(device);

  expect(listWrites().map(write => write.status)).toEqual(['rejected', 'pending']);
});

it("neither shows nor sends another user's writes", async () => {
  const { staff, device, workspace, submitMovement, getServerQuantity, listWrites } =
    await setUpQueue();
  device.setOnline(false);
  await submitMovement('issue', '3');
  await jest.advanceTimersByTimeAsync(0);
  await workspace.close();
  await reconnect(device);

  const otherWorkspace = await openTestWorkspace(device, staff, 'staff');

  expect(listWrites(otherWorkspace)).toEqual([]);
  expect(getServerQuantity()).toBe('10');
});

describe('an unreadable write', () => {
  async function restartWithUnreadableWrite() {
    const { admin, device, workspace, submitMovement, getServerQuantity } = await setUpQueue();
    const { keyValueStorage } = device.services;
    const damagedKey = `${getStoragePath(admin, 'queue')}/damaged`;
    await keyValueStorage.setItem(damagedKey, '{"formatVer');
    device.setOnline(false);
    await submitMovement('issue', '3');
    await jest.advanceTimersByTimeAsync(0);
    await workspace.close();
    await reconnect(device);
    await openTestWorkspace(device, admin);
    return { getServerQuantity, readDamagedValue: () => keyValueStorage.getItem(damagedKey) };
  }

  it('stays on disk', async () => {
    const { readDamagedValue } = await restartWithUnreadableWrite();

    expect(await readDamagedValue()).toBe('{"formatVer');
  });

  it('blocks no other write', async () => {
    const { getServerQuantity } = await restartWithUnreadableWrite();

    expect(getServerQuantity()).toBe('7');
  });
});
