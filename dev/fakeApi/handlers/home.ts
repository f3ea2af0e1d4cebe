import type { FakeHandlers } from '../fakeTypes';

export function createHomeHandlers(): FakeHandlers {
  return {
    // The fake creates no notifications. A test that needs some assigns these handlers.
    getUnreadCount: () => ({ unreadCount: 0 }),
    listNotifications: () => ({ items: [], nextCursor: null }),
  };
}
