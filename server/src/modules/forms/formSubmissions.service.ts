import { capTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import type { Period } from '../../db/period.ts';
import { requireFound } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { getMemberRooms, getRoleRooms } from '../../realtime/realtime.ts';
import { claimFile } from '../files/files.service.ts';
import { ROLES } from '../members/roles.ts';
import type {
  CreateFormSubmissionInput,
  FormField,
  FormSubmission,
  FormSubmissionDetail,
  FormValues,
} from './forms.schemas.ts';
import {
  findPhoto,
  findSubmission,
  findSubmissionPage,
  insertSubmission,
  type SubmissionAccess,
  type SubmissionPhoto,
} from './formSubmissions.queries.ts';
import {
  canReadAllSubmissions,
  listPhotoAnswers,
  requirePhotoExtension,
  validateValues,
} from './formSubmissions.rules.ts';
import { getVersion } from './formTemplates.queries.ts';
import { requirePublished, type TemplateState } from './formTemplates.rules.ts';
import { getVisibleState } from './formTemplates.service.ts';

function filterReadableRow<Row extends SubmissionAccess>(
  { role, userId }: MemberContext,
  row: Row | undefined,
): Row | undefined {
  return row && (row.submittedBy === userId || canReadAllSubmissions(role, row)) ? row : undefined;
}

function emitSubmissionCreated(
  { realtime, companyId, userId }: MemberContext,
  template: TemplateState,
): void {
  const roles = ROLES.filter(role => canReadAllSubmissions(role, template));
  const rooms = [...getRoleRooms(companyId, roles), ...getMemberRooms(companyId, [userId])];
  realtime.emit(rooms, { name: 'refetch', payload: { tag: 'Forms' } });
}

async function claimPhotos(
  transaction: MemberContext,
  fields: FormField[],
  values: FormValues,
): Promise<SubmissionPhoto[]> {
  const photos = [];
  for (const { field, fileRef } of listPhotoAnswers(fields, values)) {
    const { mimeType } = await claimFile(transaction, fileRef, 'submission');
    photos.push({ fileRef, fileName: `${field.label}.${requirePhotoExtension(field, mimeType)}` });
  }
  return photos;
}

export async function listSubmissions(
  context: MemberContext,
  templateId: string,
  query: PageQuery & Period,
): Promise<Page<FormSubmission>> {
  const template = await getVisibleState(context, templateId);
  const filter = canReadAllSubmissions(context.role, template)
    ? { templateId }
    : { templateId, submittedBy: context.userId };
  return findSubmissionPage(context, filter, query);
}

export async function getSubmission(
  context: MemberContext,
  submissionId: string,
): Promise<FormSubmissionDetail> {
  const row = filterReadableRow(context, await findSubmission(context, submissionId));
  const { everyoneSeesSubmissions, ...submission } = requireFound(
    row,
    `submissionId ${submissionId}`,
  );
  return submission;
}

/** A photo is readable by those who may read its submission. */
export async function findReadableSubmissionPhoto(
  context: MemberContext,
  fileRef: string,
): Promise<{ fileName: string } | undefined> {
  const photo = filterReadableRow(context, await findPhoto(context, fileRef));
  return photo && { fileName: photo.fileName };
}

/** Accepts any version that was ever published, because an offline phone may still hold it. */
export function createSubmission(
  context: MemberContext,
  templateId: string,
  input: CreateFormSubmissionInput,
): Promise<WriteResult<FormSubmissionDetail>> {
  const { id, templateVersion } = input;
  return runIdempotentWrite(context, {
    id,
    request: ['createFormSubmission', templateId, input],
    read: transaction => getSubmission(transaction, id),
    write: async transaction => {
      const template = await getVisibleState(transaction, templateId);
      requirePublished(template, templateVersion);
      const { name, fields } = await getVersion(transaction, templateId, templateVersion);
      const values = validateValues(fields, input.values);
      const at = capTimestamp(context.clock, input.at);
      const submission = {
        id,
        templateId,
        templateVersion,
        values,
        submittedBy: context.userId,
        at,
      };
      await insertSubmission(
        transaction,
        submission,
        await claimPhotos(transaction, fields, values),
      );
      emitSubmissionCreated(transaction, template);
      return { ...submission, templateName: name, fields };
    },
  });
}
