import type { CompanyScope, MemberContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { FileUsage } from '../../db/generated/schema.ts';
import type { UploadedFile } from './files.schemas.ts';

type UploaderScope = Pick<MemberContext, 'db' | 'companyId' | 'userId'>;

const FILE_COLUMNS = ['id as fileRef', 'mimeType', 'sizeBytes'] as const;

export async function insertFile(
  { db, companyId, userId }: UploaderScope,
  id: string,
  createdAt: string,
): Promise<void> {
  await db.insertInto('files').values({ id, companyId, uploadedBy: userId, createdAt }).execute();
}

/** Updates a file that the caller uploaded and that nothing has claimed. */
export function updateUnclaimedFile(
  scope: UploaderScope,
  fileRef: string,
  values: Omit<UploadedFile, 'fileRef'> | { usage: FileUsage },
): Promise<UploadedFile | undefined> {
  return scope.db
    .updateTable('files')
    .set(values)
    .where('companyId', '=', scope.companyId)
    .where('id', '=', fileRef)
    .where('uploadedBy', '=', scope.userId)
    .where('usage', 'is', null)
    .returning(FILE_COLUMNS)
    .executeTakeFirst();
}

export function findUnclaimedFiles(
  scope: UploaderScope,
  fileRefs: string[],
): Promise<UploadedFile[]> {
  return scope.db
    .selectFrom('files')
    .select(FILE_COLUMNS)
    .where('companyId', '=', scope.companyId)
    .where('id', 'in', fileRefs)
    .where('uploadedBy', '=', scope.userId)
    .where('usage', 'is', null)
    .execute();
}

export function findFile(
  scope: CompanyScope,
  fileRef: string,
): Promise<{ mimeType: string; usage: FileUsage | null } | undefined> {
  return scope.db
    .selectFrom('files')
    .select(['mimeType', 'usage'])
    .where('companyId', '=', scope.companyId)
    .where('id', '=', fileRef)
    .executeTakeFirst();
}

export async function deleteFileRow(scope: CompanyScope, fileRef: string): Promise<void> {
  await scope.db
    .deleteFrom('files')
    .where('companyId', '=', scope.companyId)
    .where('id', '=', fileRef)
    .execute();
}

export type UnclaimedFileFilter = { fileRefs: string[] } | { createdBefore: string };

export function deleteUnclaimedFileRows(
  db: Database,
  filter: UnclaimedFileFilter,
): Promise<{ id: string; companyId: string }[]> {
  return db
    .deleteFrom('files')
    .where('usage', 'is', null)
    .where(eb =>
      'fileRefs' in filter
        ? eb('id', 'in', filter.fileRefs)
        : eb('createdAt', '<', filter.createdBefore),
    )
    .returning(['id', 'companyId'])
    .execute();
}
