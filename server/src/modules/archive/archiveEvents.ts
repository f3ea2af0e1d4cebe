import type { MemberContext } from '../../context.ts';
import { getCompanyRooms, getRoleRooms } from '../../realtime/realtime.ts';
import { FINANCE_ROLES } from '../members/roles.ts';

/** A change that staff cannot see is not announced to them. */
export function emitArchiveChanged(
  { realtime, companyId }: MemberContext,
  { restricted }: { restricted: boolean },
): void {
  const rooms = restricted ? getRoleRooms(companyId, FINANCE_ROLES) : getCompanyRooms(companyId);
  realtime.emit(rooms, { name: 'refetch', payload: { tag: 'Archive' } });
}
