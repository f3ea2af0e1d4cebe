import type { FakeHandlers } from '../fakeTypes';

export function createFileHandlers(): FakeHandlers {
  return {};
}
