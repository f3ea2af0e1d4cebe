import { AppState } from 'react-native';
import { createMemoryKeyValueStorage } from '../../../dev/fakeServices/memoryStorage';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { generatedApi } from '../api/generated/endpoints';
import { selectStockItems } from '../workingSet/stockItems';
import { readChunkedValue, writeChunkedValue } from './chunkedValue';
import { getStoragePath } from './storagePaths';

const { getCompany } = generatedApi.endpoints;

/** Runs the app online once, so that the phone holds a cache. */
async function setUpCache(runOnline = _ => {}) {
  const { backend, admin } = createTestCompany();
  createTestItem(admin);
  const device = createTestDevice(backend);
  const workspace = await openTestWorkspace(device, admin);
  await runOnline(workspace.store);
  await jest.advanceTimersByTimeAsync(2000);
  await workspace.close();
  return {
    admin,
    device,
    restart: async role => (await openTestWorkspace(device, admin, role)).store.getState(),
  };
}

it('restores the working set on an offline start', async () => {
  const { device, restart } = await setUpCache();
  device.setOnline(false);

  expect(selectStockItems(await restart())).toMatchObject([{ name: 'Packing tape' }]);
});

it('keeps an invalidated query for offline use', async () => {
  const { device, restart } = await setUpCache(async store => {
    await store.dispatch(getCompany.initiate(undefined, { subscribe: false }));
    store.dispatch(generatedApi.util.invalidateTags(['Company']));
  });
  device.setOnline(false);

  expect(getCompany.select()(await restart()).data).toMatchObject({ name: 'Test Ltd' });
});

it('drops the cache when the role has changed', async () => {
  const { device, restart } = await setUpCache();
  device.setOnline(false);

  expect(selectStockItems(await restart('staff'))).toEqual([]);
});

it('refetches an unreadable cache', async () => {
  const { admin, device, restart } = await setUpCache();
  await device.services.keyValueStorage.setItem(
    `${getStoragePath(admin, 'cache')}/stockItems/0`,
    '[{"id',
  );

  expect(selectStockItems(await restart())).toMatchObject([{ name: 'Packing tape' }]);
});

describe('in the background', () => {
  beforeEach(() => Object.assign(AppState, { currentState: 'background' }));
  afterEach(() => Object.assign(AppState, { currentState: 'active' }));

  it('saves a change without waiting for a timer', async () => {
    const { backend, admin } = createTestCompany();
    const device = createTestDevice(backend);
    await openTestWorkspace(device, admin);

    createTestItem(admin);
    await jest.advanceTimersByTimeAsync(50);

    const path = `${getStoragePath(admin, 'cache')}/stockItems`;
    expect(await readChunkedValue(device.services.keyValueStorage, path)).toHaveLength(1);
  });
});

describe('a large value', () => {
  const largeValue = ['€'.repeat(400_001), '📦'.repeat(400_000)];

  async function storeLargeValue() {
    const storage = createMemoryKeyValueStorage();
    await writeChunkedValue(storage, 'value', largeValue);
    return { storage, entries: Object.entries(await storage.getMany(await storage.getAllKeys())) };
  }

  it('is stored in chunks of at most 1 MB', async () => {
    const { entries } = await storeLargeValue();

    expect(Math.max(...entries.map(([, chunk]) => Buffer.byteLength(chunk)))).toBeLessThanOrEqual(
      1_000_000,
    );
  });

  it('survives the conversion of its chunks to UTF-8', async () => {
    const { storage, entries } = await storeLargeValue();
    await storage.setMany(
      Object.fromEntries(entries.map(([key, chunk]) => [key, Buffer.from(chunk).toString()])),
    );

    expect(await readChunkedValue(storage, 'value')).toEqual(largeValue);
  });
});
