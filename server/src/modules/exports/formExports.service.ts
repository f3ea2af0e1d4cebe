import type { MemberContext } from '../../context.ts';
import type { Period } from '../../db/period.ts';
import { createFormats, createLocalTimeConverter } from '../../documents/formats.ts';
import { createPdfResponse } from '../../documents/pdf.ts';
import { drawSubmission } from '../../documents/submissionPdf.ts';
import type { ExportCell, ExportTable, ExportColumn } from '../../documents/table.ts';
import { ApiError } from '../../http/apiError.ts';
import { getFileKey } from '../files/files.service.ts';
import { renderThumbnail } from '../files/images.ts';
import type { FormSubmission } from '../forms/forms.schemas.ts';
import { getAnswer } from '../forms/formSubmissions.rules.ts';
import { getSubmission, listSubmissions } from '../forms/formSubmissions.service.ts';
import {
  findFieldHistories,
  getVisibleState,
  type FieldHistory,
} from '../forms/formTemplates.service.ts';
import { loadMemberNames, mapPages, SUBMISSION_PAGE_SIZE } from './exportPages.ts';

const MAX_FIELD_COLUMN_COUNT = 1000;
const PHOTO_SIZE_PIXELS = 1200;

function buildFieldColumn(
  { label, type, versions }: FieldHistory,
  lastVersion: number,
): ExportColumn {
  return {
    header: versions.includes(lastVersion) ? label : `${label} (until version ${versions[0]})`,
    type: type === 'date' ? 'date' : undefined,
    width: type === 'text' ? 36 : 22,
  };
}

function buildAnswerCell(
  { key, type, versions }: FieldHistory,
  submission: FormSubmission,
): ExportCell {
  if (!versions.includes(submission.templateVersion)) {
    return null;
  }
  const answer = getAnswer(submission.values, key);
  if (type === 'checkbox' || typeof answer === 'boolean') {
    return answer ? 'Yes' : 'No';
  }
  return type === 'photo' && answer ? 'Photo attached' : answer;
}

export async function buildSubmissionTable(
  context: MemberContext,
  templateId: string,
  period: Period,
): Promise<ExportTable> {
  const lastVersion = (await getVisibleState(context, templateId)).lastPublished?.version ?? 0;
  const fields = await findFieldHistories(
    context,
    templateId,
    lastVersion,
    MAX_FIELD_COLUMN_COUNT + 1,
  );
  if (fields.length > MAX_FIELD_COLUMN_COUNT) {
    throw new ApiError(
      'export_too_large',
      `the versions of templateId ${templateId} have more than ${MAX_FIELD_COLUMN_COUNT} distinct fields`,
    );
  }
  const getMemberName = await loadMemberNames(context);
  const convertToLocalTime = createLocalTimeConverter(context.company.timeZone);
  return {
    name: 'Submissions',
    columns: [
      { header: 'Submitted', type: 'dateTime', width: 18 },
      { header: 'Submitted by', width: 24 },
      { header: 'Version', width: 10 },
      ...fields.map(field => buildFieldColumn(field, lastVersion)),
    ],
    rowPages: mapPages(
      ({ cursor }) =>
        listSubmissions(context, templateId, { ...period, cursor, limit: SUBMISSION_PAGE_SIZE }),
      submission => [
        convertToLocalTime(submission.at),
        getMemberName(submission.submittedBy),
        submission.templateVersion,
        ...fields.map(field => buildAnswerCell(field, submission)),
      ],
    ),
  };
}

export async function exportSubmissionPdf(
  context: MemberContext,
  submissionId: string,
  locale: string,
): Promise<Response> {
  const { company, fileStorage } = context;
  const submission = await getSubmission(context, submissionId);
  const submitterName = (await loadMemberNames(context))(submission.submittedBy);
  const loadPhoto = (fileRef: string) =>
    renderThumbnail(fileStorage.getPath(getFileKey(company.id, fileRef)), PHOTO_SIZE_PIXELS).catch(
      () => undefined,
    );
  return createPdfResponse(context, { title: submission.templateName, locale }, pdf =>
    drawSubmission(
      pdf,
      { company, submission, submitterName, loadPhoto },
      createFormats(company, locale),
    ),
  );
}
