/* global jest */
import { createDeviceStore } from '../../src/state/deviceStore';
import { openWorkspace } from '../../src/state/workspace';

/** Opens the store and queue of `member` on `device`, as starting the app does, without screens. */
export async function openTestWorkspace({ services }, { userId, companyId }, role = 'admin') {
  const deviceStore = createDeviceStore(services.keyValueStorage);
  const [workspace] = await Promise.all([
    openWorkspace(services, deviceStore, { userId, companyId, role }),
    jest.advanceTimersByTimeAsync(0),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  return workspace;
}
