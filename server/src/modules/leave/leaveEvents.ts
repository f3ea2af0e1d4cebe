import type { AppContext, CompanyScope } from '../../context.ts';
import { getCompanyRooms, getMemberRooms, getRoleRooms } from '../../realtime/realtime.ts';
import { ADMIN_ROLES } from '../members/roles.ts';

const REFETCH_EVENT = { name: 'refetch', payload: { tag: 'Leave' } } as const;

export function emitMemberLeaveChanged(
  { realtime, companyId }: AppContext & CompanyScope,
  userId: string,
): void {
  const rooms = [...getRoleRooms(companyId, ADMIN_ROLES), ...getMemberRooms(companyId, [userId])];
  realtime.emit(rooms, REFETCH_EVENT);
}

export function emitLeaveSettingsChanged({ realtime, companyId }: AppContext & CompanyScope): void {
  realtime.emit(getCompanyRooms(companyId), REFETCH_EVENT);
}
