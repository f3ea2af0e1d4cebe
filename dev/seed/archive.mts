import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import { drawLetterPdf, drawReceiptJpeg } from '../../server/scripts/sampleFiles.ts';
import { SEED_DOCUMENTS, type SeedDocument } from './archiveDocuments.mts';
import { getRelativeTimestamp, type SeedMember, type SeedTeam } from './seedContext.mts';

const LIST_PATHS = { task: '/tasks', item: '/stock/items', entry: '/finance/accounts' };

/** For an entry, `search` names the account, whose latest entry is taken. */
async function findRecordId(
  admin: SeedMember,
  recordType: keyof typeof LIST_PATHS,
  search: string,
): Promise<string> {
  const findFirstId = async (path: string) => (await requireSuccess(admin.get(path))).items[0].id;
  const id = await findFirstId(`${LIST_PATHS[recordType]}?${new URLSearchParams({ search })}`);
  return recordType === 'entry' ? findFirstId(`/finance/accounts/${id}/entries`) : id;
}

async function seedDocument(team: SeedTeam, document: SeedDocument) {
  const { uploader, dayOffset, format, content, attachments = [], ...fields } = document;
  const id = randomUUID();
  const fileName = `${fields.title}.${format}`;
  const bytes = await (format === 'pdf' ? drawLetterPdf(content) : drawReceiptJpeg(content));
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(bytes)]), fileName);
  const { fileRef } = await requireSuccess(team[uploader].post('/archive/uploads', body));
  const at = getRelativeTimestamp(dayOffset);
  await requireSuccess(
    team[uploader].post('/archive/documents', { id, fileRef, fileName, at, ...fields }),
  );
  for (const [recordType, name] of attachments) {
    const recordId = await findRecordId(team.admin, recordType, name);
    await requireSuccess(team.admin.put(`/attachments/${recordType}/${recordId}/${id}`));
  }
}

export async function seedArchive(team: SeedTeam): Promise<void> {
  for (const document of SEED_DOCUMENTS) {
    await seedDocument(team, document);
  }
}
