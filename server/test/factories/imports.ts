import writeExcelFile from 'write-excel-file/node';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { buildUploadBody } from './files.ts';

/** `resource` is `stock-items` or `accounts`, and `content` is text or bytes. */
export function postImport(member, resource, content, query = {}) {
  return member.post(
    `/imports/${resource}?${new URLSearchParams(query)}`,
    buildUploadBody(content),
  );
}

export function runImport(member, resource, content, query = {}) {
  return requireSuccess(postImport(member, resource, content, query));
}

export function previewImport(member, resource, content, query = {}) {
  return runImport(member, resource, content, { ...query, dryRun: true });
}

export function buildWorkbookBytes(rowsBySheet) {
  return writeExcelFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}
