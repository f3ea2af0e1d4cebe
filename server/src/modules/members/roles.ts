import { ApiError } from '../../http/apiError.ts';

export const ROLES = ['admin', 'finance', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export interface MemberCaller {
  userId: string;
  role: Role;
}

export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const FINANCE_ROLES: readonly Role[] = ['admin', 'finance'];

export function requireRole({ role }: { role: Role }, allowedRoles: readonly Role[]): void {
  if (!allowedRoles.includes(role)) {
    throw new ApiError('forbidden', `role ${role} is not one of ${allowedRoles.join(', ')}`);
  }
}
