import { requireSuccess } from '../../server/scripts/apiClient.ts';
import { runQuery } from '../../server/scripts/databases.ts';
import type { SeedTeam } from './seedContext.mts';

const UNREAD_COUNT = 3;

/** The time of the latest event of a notification's `type` on its record. */
const EVENT_TIME_SQL = `case
  when type = 'task_assigned' then (select created_at from tasks where id = record_id)
  when type = 'task_commented' then (
    select max(at) from task_comments where task_id = record_id and user_id = actor_id)
  when type = 'stock_low' then (
    select max(at) from stock_movements join stock_items on stock_items.id = item_id
    where item_id = record_id and resulting_quantity <= min_quantity)
  when type = 'leave_requested' then (select created_at from leave_requests where id = record_id)
  when type in ('leave_approved', 'leave_rejected') then (
    select created_at + interval '2 hours' from leave_requests where id = record_id)
  else at
end`;

/**
 * Keeps each member's latest notification per record and type, and gives it the time of its event.
 * The rows are inserted again, because the API lists them in the order of insertion.
 */
export async function backdateNotifications(databaseUrl: string, companyId: string): Promise<void> {
  const columns = 'company_id, user_id, type, record_id, title, actor_id, occurrence_key';
  await runQuery(
    databaseUrl,
    `with deleted as (delete from notifications where company_id = $1 returning *),
     latest as (
       select distinct on (user_id, record_id, type) * from deleted
       order by user_id, record_id, type, sequence desc)
     insert into notifications (${columns}, at)
     select ${columns}, ${EVENT_TIME_SQL} as event_time from latest order by event_time`,
    [companyId],
  );
}

export async function markOldNotificationsRead(team: SeedTeam): Promise<void> {
  for (const member of Object.values(team)) {
    const { items } = await requireSuccess(member.get('/notifications'));
    const throughSequence = items[UNREAD_COUNT]?.sequence ?? 0;
    await requireSuccess(member.post('/notifications/read', { throughSequence }));
  }
}
