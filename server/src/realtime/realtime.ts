import type { Role } from '../modules/members/roles.ts';
import type { RealtimeEvent } from './realtime.schemas.ts';

export interface Realtime {
  emit(rooms: string[], event: RealtimeEvent): void;
  disconnect(rooms: string[]): void;
}

export function getCompanyRooms(companyId: string): string[] {
  return [`company:${companyId}`];
}

export function getRoleRooms(companyId: string, roles: readonly Role[]): string[] {
  return roles.map(role => `company:${companyId}:role:${role}`);
}

export function getMemberRooms(companyId: string, userIds: readonly string[]): string[] {
  return userIds.map(userId => `company:${companyId}:user:${userId}`);
}

export function getSessionRooms(sessionIds: readonly string[]): string[] {
  return sessionIds.map(sessionId => `session:${sessionId}`);
}

/** Holds every call back until `flush`. */
export function createDeferredRealtime(realtime: Realtime): Realtime & { flush(): void } {
  const calls: (() => void)[] = [];
  return {
    emit: (rooms, event) => calls.push(() => realtime.emit(rooms, event)),
    disconnect: rooms => calls.push(() => realtime.disconnect(rooms)),
    flush: () => calls.forEach(call => call()),
  };
}
