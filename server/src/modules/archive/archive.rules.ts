import { ApiError } from '../../http/apiError.ts';
import { FINANCE_ROLES, requireRole, type MemberCaller } from '../members/roles.ts';

/** Folders and tags that differ only in letter case share a key. */
export function buildNameKey(name: string): string {
  return name.normalize('NFC').toUpperCase();
}

export function removeDuplicateTags(tags: string[]): string[] {
  const keys = tags.map(buildNameKey);
  return tags.filter((tag, index) => keys.indexOf(buildNameKey(tag)) === index);
}

export function canSeeRestricted({ role }: MemberCaller): boolean {
  return FINANCE_ROLES.includes(role);
}

export function requireRestrictionAccess(
  caller: MemberCaller,
  restricted: boolean | undefined,
): void {
  if (restricted) {
    requireRole(caller, FINANCE_ROLES);
  }
}

export function requireEditAccess(
  { userId, role }: MemberCaller,
  document: { id: string; uploadedBy: string },
): void {
  if (role !== 'admin' && document.uploadedBy !== userId) {
    throw new ApiError('forbidden', `documentId ${document.id} was uploaded by another member`);
  }
}
