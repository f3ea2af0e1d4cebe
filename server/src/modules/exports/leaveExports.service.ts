import { capitalize } from 'es-toolkit';
import type { MemberContext } from '../../context.ts';
import type { Period } from '../../db/period.ts';
import type { ExportTable } from '../../documents/table.ts';
import { listLeaveRequests } from '../leave/leaveRequests.service.ts';
import { loadMemberNames, mapPages } from './exportPages.ts';

/** Lists the requests that have a day in `period`: everyone's for an admin, otherwise one's own. */
export async function buildLeaveTable(
  context: MemberContext,
  period: Period,
): Promise<ExportTable> {
  const getMemberName = await loadMemberNames(context);
  return {
    name: 'Leave',
    columns: [
      { header: 'Member', width: 24 },
      { header: 'Type' },
      { header: 'From', type: 'date' },
      { header: 'To', type: 'date' },
      { header: 'Starts at midday' },
      { header: 'Ends at midday' },
      { header: 'Working days' },
      { header: 'Status' },
      { header: 'Note', width: 40 },
      { header: 'Decided by', width: 24 },
      { header: 'Reason', width: 40 },
    ],
    rowPages: mapPages(
      query => listLeaveRequests(context, { ...period, ...query }),
      request => [
        getMemberName(request.userId),
        capitalize(request.type),
        request.start,
        request.end,
        request.startsAtMidday ? 'Yes' : 'No',
        request.endsAtMidday ? 'Yes' : 'No',
        request.days,
        capitalize(request.status),
        request.note,
        request.decidedBy && getMemberName(request.decidedBy),
        request.decisionReason,
      ],
    ),
  };
}
