import type { CompanyScope, MemberContext } from '../../context.ts';
import { createFieldError } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { findMember, findMemberPage } from './members.queries.ts';
import type { Member } from './members.schemas.ts';

export { insertMembership } from './members.queries.ts';

/** Lists active and removed members. A user id that is not listed belongs to a deleted account. */
export async function listMembers(context: MemberContext, query: PageQuery): Promise<Page<Member>> {
  const page = await findMemberPage(context, query);
  if (context.role === 'admin') {
    return page;
  }
  return { ...page, items: page.items.map(member => ({ ...member, email: null })) };
}

/** Rejects a `userId` from the request body's `field` that is not an active member. */
export async function requireActiveMember(
  scope: CompanyScope,
  userId: string,
  field: string,
): Promise<Member> {
  const member = await findMember(scope, userId);
  if (member?.status !== 'active') {
    throw createFieldError(
      'member_not_active',
      field,
      `${field} ${userId} is not an active member`,
    );
  }
  return member;
}
