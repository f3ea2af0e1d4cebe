import type { MemberContext } from '../../context.ts';
import type { FileUsage } from '../../db/generated/schema.ts';
import type { FileDownload } from '../../http/fileResponse.ts';
import { findReadableDocumentFile } from '../archive/archive.service.ts';
import { findReadableSubmissionPhoto } from '../forms/formSubmissions.service.ts';
import { findFile } from './files.queries.ts';
import { getFileKey, requireFile } from './files.service.ts';
import { renderThumbnail } from './images.ts';

type FindReadableFile = (
  context: MemberContext,
  fileRef: string,
) => Promise<{ fileName: string } | undefined>;

/** The module that claimed a file decides who may read it, and under which name. */
const FINDERS_BY_USAGE: Record<FileUsage, FindReadableFile> = {
  document: findReadableDocumentFile,
  submission: findReadableSubmissionPhoto,
};

async function getReadableFile(context: MemberContext, fileRef: string) {
  const { usage, mimeType } = requireFile(await findFile(context, fileRef), fileRef);
  const record = usage ? await FINDERS_BY_USAGE[usage](context, fileRef) : undefined;
  const { fileName } = requireFile(record, fileRef);
  return { fileName, mimeType, key: getFileKey(context.companyId, fileRef) };
}

export async function getFileDownload(
  context: MemberContext,
  fileRef: string,
): Promise<FileDownload> {
  const { key, ...file } = await getReadableFile(context, fileRef);
  const sizeBytes = await context.fileStorage.getSizeBytes(key);
  return { ...file, sizeBytes, content: context.fileStorage.read(key) };
}

export async function getThumbnailDownload(
  context: MemberContext,
  fileRef: string,
): Promise<FileDownload> {
  const { key } = await getReadableFile(context, fileRef);
  const content = await renderThumbnail(context.fileStorage.getPath(key));
  return { fileName: 'thumbnail.jpg', mimeType: 'image/jpeg', content };
}
