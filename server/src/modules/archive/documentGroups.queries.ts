import { sql } from 'kysely';
import type { MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { createStringSchema } from '../../http/schemas.ts';
import { buildNameKey } from './archive.rules.ts';
import type { DocumentGroup } from './archive.schemas.ts';
import { selectVisibleDocuments } from './documents.queries.ts';

const MAX_SUGGESTED_TAG_COUNT = 300;
const TAG_SAMPLE_DOCUMENT_COUNT = 3000;
const FolderCursorSchema = createStringSchema(60);
const DOCUMENT_COUNT = sql<number>`count(*)`.as('documentCount');

export async function findFolderPage(
  context: MemberContext,
  { limit, cursor }: PageQuery,
): Promise<Page<DocumentGroup>> {
  const lastName = decodeCursor(cursor, FolderCursorSchema) ?? '';
  const folders = await selectVisibleDocuments(context)
    .select(({ fn }) => [fn.min('folder').as('name'), DOCUMENT_COUNT])
    .where('folderKey', '>', buildNameKey(lastName))
    .groupBy('folderKey')
    .orderBy('folderKey')
    .limit(limit + 1)
    .execute();
  return buildPage(folders, limit, folder => folder.name);
}

/** Returns `folder` as the documents other than `documentId` spell it. */
export async function findFolderSpelling(
  context: MemberContext,
  folder: string,
  documentId: string,
): Promise<string> {
  const otherDocument = await selectVisibleDocuments(context)
    .select('folder')
    .where('folderKey', '=', buildNameKey(folder))
    .where('id', '!=', documentId)
    .limit(1)
    .executeTakeFirst();
  return otherDocument?.folder ?? folder;
}

/** Lists the tags that the newest documents use most, each in its most used spelling. */
export async function findFrequentTags(context: MemberContext): Promise<DocumentGroup[]> {
  const newestDocuments = selectVisibleDocuments(context)
    .select('tags')
    .orderBy('at', 'desc')
    .limit(TAG_SAMPLE_DOCUMENT_COUNT);
  const spellings = await context.db
    .selectFrom(newestDocuments.as('documents'))
    .select([sql<string>`unnest(tags)`.as('name'), DOCUMENT_COUNT])
    .groupBy('name')
    .orderBy('documentCount', 'desc')
    .orderBy('name')
    .limit(MAX_SUGGESTED_TAG_COUNT)
    .execute();
  const tagsByKey = new Map<string, DocumentGroup>();
  for (const { name, documentCount } of spellings) {
    const tag = tagsByKey.get(buildNameKey(name)) ?? { name, documentCount: 0 };
    tag.documentCount += documentCount;
    tagsByKey.set(buildNameKey(name), tag);
  }
  return [...tagsByKey.values()].sort((left, right) => right.documentCount - left.documentCount);
}
