import type { FakeHandlers } from '../fakeTypes';

export function createFinanceHandlers(): FakeHandlers {
  return {};
}
