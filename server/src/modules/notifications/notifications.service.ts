import { getTimestamp } from '../../clock.ts';
import type { AppContext, CompanyScope, MemberContext } from '../../context.ts';
import { getMemberRooms } from '../../realtime/realtime.ts';
import {
  insertNotifications,
  updateNotificationsAsRead,
  type NewNotification,
} from './notifications.queries.ts';

function emitNotificationsChanged(context: AppContext & CompanyScope, userIds: string[]): void {
  context.realtime.emit(getMemberRooms(context.companyId, userIds), {
    name: 'refetch',
    payload: { tag: 'Notifications' },
  });
}

/** Call it in the transaction that causes the notification. Returns the notified users' ids. */
export async function notifyMembers(
  context: AppContext & CompanyScope,
  notification: NewNotification,
): Promise<string[]> {
  const userIds = await insertNotifications(context, notification, getTimestamp(context.clock));
  emitNotificationsChanged(context, userIds);
  return userIds;
}

export async function markNotificationsRead(
  context: MemberContext,
  throughSequence: number,
): Promise<void> {
  await updateNotificationsAsRead(context, throughSequence);
  emitNotificationsChanged(context, [context.userId]);
}
