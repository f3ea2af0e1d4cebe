import type { FakeHandlers } from '../fakeTypes';

export function createFormHandlers(): FakeHandlers {
  return {};
}
