import type { FakeHandlers } from '../fakeTypes';

export function createArchiveHandlers(): FakeHandlers {
  return {};
}
