import type { FakeHandlers } from '../fakeTypes';

export function createHomeHandlers(): FakeHandlers {
  return {};
}
