import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope, MemberContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { ADMIN_ROLES, FINANCE_ROLES, type Role } from '../members/roles.ts';
import type { Notification } from './notifications.schemas.ts';

export interface NewNotification extends Pick<Notification, 'type' | 'actorId'> {
  /** Each recipient gets one notification per record. */
  records: { id: string; title: string }[];
  /** The active members who have one of these ids or roles, except `actorId`. */
  recipients: { userIds?: (string | null)[]; roles?: readonly Role[] };
  /** Limits the notification to one per member, record, type and key. */
  occurrenceKey?: string;
}

interface NotificationInsert extends Pick<Notification, 'type' | 'actorId' | 'at'> {
  companyId: string;
  recordIds: string[];
  titles: string[];
  userIds: (string | null)[];
  roles: readonly Role[];
  occurrenceKey: string | null;
}

const runNotificationInsert = prepareStatement((db, input: Placeholders<NotificationInsert>) => {
  const { companyId, type, recordIds, titles, actorId, userIds, roles, occurrenceKey, at } = input;
  return sql<{ userId: string }>`
    insert into notifications
      (company_id, user_id, type, record_id, title, actor_id, occurrence_key, at)
    select company_id, user_id, ${type}, record_id, title, ${actorId}, ${occurrenceKey}, ${at}
    from memberships, unnest(${recordIds}::uuid[], ${titles}::text[]) as records (record_id, title)
    where company_id = ${companyId}
      and status = 'active'
      and user_id is distinct from ${actorId}
      and (user_id = any(${userIds}) or role = any(${roles}))
    for key share of memberships
    on conflict do nothing
    returning user_id`.compile(db);
});

/** Returns the ids of the users who were notified. */
export async function insertNotifications(
  { db, companyId }: CompanyScope,
  { recipients, type, records, actorId, occurrenceKey }: NewNotification,
  at: string,
): Promise<string[]> {
  const rows = await runNotificationInsert(db, {
    companyId,
    type,
    recordIds: records.map(record => record.id),
    titles: records.map(record => record.title),
    actorId,
    userIds: recipients.userIds ?? [],
    roles: recipients.roles ?? [],
    occurrenceKey: occurrenceKey ?? null,
    at,
  });
  return rows.map(row => row.userId);
}

/** Leaves out the notifications whose record the caller can no longer see. */
function selectOwnNotifications({ db, companyId, userId, role }: MemberContext) {
  const isLeaveVisible = sql<boolean>`(type <> 'leave_requested' or ${ADMIN_ROLES.includes(role)})`;
  const isDocumentVisible = sql<boolean>`(type <> 'document_expiring' or exists (
    select from archive_documents
    where archive_documents.id = record_id and (not restricted or ${FINANCE_ROLES.includes(role)})
  ))`;
  return db
    .selectFrom('notifications')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .where(isLeaveVisible)
    .where(isDocumentVisible);
}

export async function findNotificationPage(
  context: MemberContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  const lastSequence = decodeCursor(query.cursor, z.int());
  let select = selectOwnNotifications(context)
    .select(['id', 'sequence', 'type', 'recordId', 'title', 'actorId', 'isRead', 'at'])
    .orderBy('sequence', 'desc')
    .limit(query.limit + 1);
  if (lastSequence) {
    select = select.where('sequence', '<', lastSequence);
  }
  return buildPage(await select.execute(), query.limit, notification => notification.sequence);
}

export function countUnreadNotifications(context: MemberContext): Promise<{ unreadCount: number }> {
  return selectOwnNotifications(context)
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where(sql<boolean>`not is_read`)
    .executeTakeFirstOrThrow();
}

export async function updateNotificationsAsRead(
  { db, companyId, userId }: MemberContext,
  throughSequence: number,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .where(sql<boolean>`not is_read`)
    .where('sequence', '<=', throughSequence)
    .execute();
}

export async function deleteNotificationsBefore(db: Database, timestamp: string): Promise<void> {
  await db.deleteFrom('notifications').where('at', '<', timestamp).execute();
}
