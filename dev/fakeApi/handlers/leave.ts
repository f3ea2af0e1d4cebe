import type { FakeHandlers } from '../fakeTypes';

export function createLeaveHandlers(): FakeHandlers {
  return {};
}
