import type { CompanyScope } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { IdSchema } from '../../http/schemas.ts';
import type { Member } from './members.schemas.ts';

function selectMembers({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['companyId', 'userId', 'displayName', 'email', 'role', 'status'])
    .where('companyId', '=', companyId);
}

export function findMember(scope: CompanyScope, userId: string): Promise<Member | undefined> {
  return selectMembers(scope).where('userId', '=', userId).executeTakeFirst();
}

export async function findMemberPage(scope: CompanyScope, query: PageQuery): Promise<Page<Member>> {
  const lastUserId = decodeCursor(query.cursor, IdSchema);
  let select = selectMembers(scope)
    .orderBy('userId')
    .limit(query.limit + 1);
  if (lastUserId) {
    select = select.where('userId', '>', lastUserId);
  }
  return buildPage(await select.execute(), query.limit, member => member.userId);
}

export async function hasActiveMemberWithEmail(
  scope: CompanyScope,
  email: string,
): Promise<boolean> {
  const member = await selectMembers(scope).where('email', '=', email).executeTakeFirst();
  return member?.status === 'active';
}
