import type { MiddlewareHandler } from 'hono';
import {
  ADMIN_ROLES,
  FINANCE_ROLES,
  requireRole,
  ROLES,
  type Role,
} from '../modules/members/roles.ts';
import { authenticateMember, authenticateUser } from '../modules/sessions/sessions.service.ts';
import type { AppEnv } from './router.ts';

export type Access = 'public' | 'user' | 'member' | 'finance' | 'admin';

const ALLOWED_ROLES: Record<Exclude<Access, 'public' | 'user'>, readonly Role[]> = {
  member: ROLES,
  finance: FINANCE_ROLES,
  admin: ADMIN_ROLES,
};

export function requireAccess(access: Access): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const accessToken = c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
    if (access === 'user') {
      c.set('user', await authenticateUser(c.var.app, accessToken));
    } else if (access !== 'public') {
      const member = await authenticateMember(c.var.app, accessToken, c.req.header('X-Company-Id'));
      requireRole(member, ALLOWED_ROLES[access]);
      c.set('member', member);
    }
    await next();
  };
}
