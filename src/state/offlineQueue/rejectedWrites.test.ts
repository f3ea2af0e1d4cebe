import { v4 as generateUuid } from 'uuid';
import { createTestItem, createTestMovement } from '../../../dev/testing/factories/stock';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildCreateItemWrite, buildMovementWrite } from '../../screens/stock/stockWrites';
import { selectStockItem } from '../workingSet/stockItems';
import { selectQueuedWrites } from './queueSlice';

afterEach(() => jest.clearAllTimers());

function buildIssue(item, quantity) {
  return buildMovementWrite(item, { id: generateUuid(), type: 'issue', quantity });
}

/** Queues the writes of `buildWrites` offline, for an item with 10 in stock, and reconnects. */
async function setUpRejection(buildWrites = item => [buildIssue(item, '11')]) {
  const { backend, admin } = createTestCompany();
  const item = createTestItem(admin, { quantity: '10' });
  const device = createTestDevice(backend);
  const { queue, store } = await openTestWorkspace(device, admin);
  device.setOnline(false);
  for (const write of buildWrites(item)) {
    await queue.submit(write);
  }
  await jest.advanceTimersByTimeAsync(0);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  const listWrites = () => selectQueuedWrites(store.getState());
  return { admin, item, device, queue, store, listWrites, rejectedWrite: listWrites()[0] };
}

it('keeps a write whose rejection arrives after its form has closed', async () => {
  const { item, queue, listWrites } = await setUpRejection(() => []);

  await queue.submit(buildIssue(item, '11'), undefined, () => false);

  expect(listWrites()).toMatchObject([{ status: 'rejected' }]);
});

it('rejects the correction of a write that has since been retried and applied', async () => {
  const { admin, item, queue, rejectedWrite } = await setUpRejection();
  createTestMovement(admin, item, { type: 'receive', quantity: '20' });
  await queue.retry(rejectedWrite);
  await jest.advanceTimersByTimeAsync(0);

  await expect(queue.submit(buildIssue(item, '9'), rejectedWrite)).rejects.toMatchObject({
    failure: { code: 'write_not_rejected' },
  });
});

it('shows a retried movement against the current quantity', async () => {
  const { admin, item, device, queue, store, rejectedWrite } = await setUpRejection();
  createTestMovement(admin, item, { type: 'receive', quantity: '20' });
  await jest.advanceTimersByTimeAsync(0);
  device.setOnline(false);

  await queue.retry(rejectedWrite);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectStockItem(store.getState(), item.id).quantity).toBe('19');
});

it("discards a record's later writes with its rejected creation", async () => {
  const { queue, rejectedWrite, listWrites } = await setUpRejection(({ sku, unit }) => {
    const duplicateItem = { id: generateUuid(), name: 'Tape', sku, unit };
    return [buildCreateItemWrite(duplicateItem), buildIssue(duplicateItem, '1')];
  });

  await queue.discard(rejectedWrite);

  expect(listWrites()).toEqual([]);
});

it("sends a record's later writes once its rejected movement is discarded", async () => {
  const { admin, item, queue, rejectedWrite } = await setUpRejection(target => [
    buildIssue(target, '11'),
    buildIssue(target, '1'),
  ]);

  await queue.discard(rejectedWrite);
  await jest.advanceTimersByTimeAsync(0);

  expect(admin.call('getStockItem', item).quantity).toBe('9');
});
