import type { MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import type { Member } from '../members/members.schemas.ts';
import { listMembers } from '../members/members.service.ts';

/** The rows of larger pages outlive minor garbage collections, which raises peak memory. */
export const PAGE_SIZE = 250;
/** One submission can hold 100,000 characters. */
export const SUBMISSION_PAGE_SIZE = 100;

/** Reads a list one page at a time, as the consumer asks for it, and converts each record. */
export async function* mapPages<Item, Result>(
  findPage: (query: PageQuery) => Promise<Page<Item>>,
  convert: (item: Item) => Result,
): AsyncGenerator<Result[]> {
  let cursor: string | undefined;
  do {
    const page = await findPage({ limit: PAGE_SIZE, cursor });
    yield page.items.map(convert);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function readMembers(context: MemberContext): AsyncGenerator<Member[]> {
  return mapPages(
    query => listMembers(context, query),
    member => member,
  );
}

/** Returns a function that names present and former members. */
export async function loadMemberNames(context: MemberContext): Promise<(userId: string) => string> {
  const namesByUserId = new Map<string, string>();
  for await (const members of readMembers(context)) {
    members.forEach(({ userId, displayName }) => namesByUserId.set(userId, displayName));
  }
  return userId => namesByUserId.get(userId) ?? 'Former member';
}
