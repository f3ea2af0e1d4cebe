import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import { runQuery } from '../../server/scripts/databases.ts';
import type { SeedTeam } from './seedContext.mts';

const HOLIDAYS: Record<string, string> = {
  '01-01': 'New Year’s Day',
  '01-06': 'Epiphany',
  '05-01': 'May Day',
  '06-24': 'Midsummer',
  '12-24': 'Christmas Eve',
  '12-25': 'Christmas Day',
};

/** `weekOffset` counts from the current week, and the weekdays from 1 for Monday. */
type SeedRequest = [
  member: keyof SeedTeam,
  weekOffset: number,
  firstWeekday: number,
  lastWeekday: number,
  action: 'approve' | 'reject' | 'cancel' | null,
  values?: object,
];

const REQUESTS: SeedRequest[] = [
  ['admin', -24, 1, 5, 'approve'],
  ['admin', -1, 2, 2, 'approve', { type: 'sick' }],
  ['admin', 2, 1, 5, 'approve', { note: 'Skiing' }],
  ['admin', 4, 5, 5, 'cancel'],
  ['finance', -40, 1, 5, 'approve'],
  ['finance', -18, 3, 5, 'approve'],
  ['finance', 1, 3, 3, 'approve', { startsAtMidday: true, note: 'Dentist' }],
  ['finance', 3, 1, 3, 'approve'],
  ['staff', -28, 1, 5, 'approve'],
  ['staff', -2, 1, 2, 'approve', { type: 'sick', note: 'Flu' }],
  ['staff', 1, 5, 5, 'reject', { type: 'unpaid' }],
  ['staff', 2, 4, 5, null, { note: 'My sister’s wedding' }],
  ['staff', 9, 1, 5, 'approve'],
  ['driver', -33, 1, 5, 'approve'],
  ['driver', -21, 1, 5, 'approve'],
  ['driver', 0, 4, 5, 'approve', { type: 'sick' }],
  ['driver', 5, 1, 5, null, { endsAtMidday: true }],
];

function getWeekDate(weekOffset: number, weekday: number): string {
  return dayjs().add(weekOffset, 'week').day(weekday).format('YYYY-MM-DD');
}

async function seedYear({ admin, driver }: SeedTeam, year: number) {
  for (const [monthAndDay, name] of Object.entries(HOLIDAYS)) {
    await requireSuccess(admin.put(`/leave/calendar/holidays/${year}-${monthAndDay}`, { name }));
  }
  await requireSuccess(
    admin.put(`/leave/members/${driver.userId}/entitlements/${year}`, { entitledDays: 17.5 }),
  );
}

export async function seedLeave(team: SeedTeam): Promise<void> {
  await Promise.all([-1, 0, 1].map(yearOffset => seedYear(team, dayjs().year() + yearOffset)));

  for (const [member, weekOffset, firstWeekday, lastWeekday, action, values] of REQUESTS) {
    const start = getWeekDate(weekOffset, firstWeekday);
    const end = getWeekDate(weekOffset, lastWeekday);
    // Depending on today's date, a short request can hold nothing but holidays.
    if (HOLIDAYS[start.slice(5)] && HOLIDAYS[end.slice(5)]) {
      continue;
    }
    const input = { id: randomUUID(), type: 'annual', start, end, ...values };
    await requireSuccess(team[member].post('/leave/requests', input));
    if (action) {
      const body = action === 'reject' ? { decisionReason: 'Stocktake that day' } : undefined;
      await requireSuccess(team.admin.post(`/leave/requests/${input.id}/${action}`, body));
    }
  }
}

/** The API takes no time for a request. Sick leave is reported on the day, other leave ahead. */
export async function backdateLeaveRequests(databaseUrl: string, companyId: string): Promise<void> {
  await runQuery(
    databaseUrl,
    `update leave_requests
     set created_at = least(
       start - case type when 'sick' then 0 else 21 end + time '08:40',
       created_at - interval '1 day')
     where company_id = $1`,
    [companyId],
  );
}
