import { EVERY_ROLE } from './roles.ts';

export default {
  listNotifications: { allowed: EVERY_ROLE },
  getUnreadCount: { allowed: EVERY_ROLE },
  markNotificationsRead: { allowed: EVERY_ROLE, prepare: () => ({ body: { throughSequence: 1 } }) },
};
