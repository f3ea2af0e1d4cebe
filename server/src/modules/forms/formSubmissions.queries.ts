import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { matchPeriod, type Period } from '../../db/period.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import {
  FormSubmissionSchema,
  type FormSubmission,
  type FormSubmissionDetail,
  type FormTemplate,
} from './forms.schemas.ts';

const SUBMISSION_COLUMNS = FormSubmissionSchema.keyof().options.map(
  column => `submission.${column}` as const,
);
const CursorSchema = z.tuple([TimestampSchema.endsWith('Z'), IdSchema]);

/** What decides who may read a submission. */
export type SubmissionAccess = Pick<FormSubmission, 'submittedBy'> &
  Pick<FormTemplate, 'everyoneSeesSubmissions'>;

export interface SubmissionPhoto {
  fileRef: string;
  fileName: string;
}

function selectSubmissions({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('formSubmissions as submission')
    .where('submission.companyId', '=', companyId);
}

function selectWithAccess(scope: CompanyScope) {
  return selectSubmissions(scope)
    .innerJoin('formTemplates', 'formTemplates.id', 'submission.templateId')
    .select('everyoneSeesSubmissions');
}

/** Lists the submissions that match `filter`, the newest first. */
export async function findSubmissionPage(
  context: MemberContext,
  filter: { templateId: string; submittedBy?: string },
  query: PageQuery & Period,
): Promise<Page<FormSubmission>> {
  const lastKey = decodeCursor(query.cursor, CursorSchema);
  let select = selectSubmissions(context)
    .select(SUBMISSION_COLUMNS)
    .$narrowType<Pick<FormSubmission, 'values'>>()
    .where(eb => eb.and(filter))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);
  if (query.from ?? query.to) {
    select = select.where(matchPeriod('at', query, context.company.timeZone));
  }
  if (lastKey) {
    select = select.where(sql<boolean>`(at, id) < (${sql.join(lastKey)})`);
  }
  return buildPage(await select.execute(), query.limit, ({ at, id }) => [at, id]);
}

export function findSubmission(
  scope: CompanyScope,
  submissionId: string,
): Promise<(FormSubmissionDetail & SubmissionAccess) | undefined> {
  return selectWithAccess(scope)
    .innerJoin('formVersions', join =>
      join
        .onRef('formVersions.companyId', '=', 'submission.companyId')
        .onRef('formVersions.templateId', '=', 'submission.templateId')
        .onRef('formVersions.version', '=', 'submission.templateVersion'),
    )
    .select([...SUBMISSION_COLUMNS, 'name as templateName', 'fields'])
    .$narrowType<Pick<FormSubmissionDetail, 'values' | 'fields'>>()
    .where('submission.id', '=', submissionId)
    .executeTakeFirst();
}

export function findPhoto(
  scope: CompanyScope,
  fileRef: string,
): Promise<({ fileName: string } & SubmissionAccess) | undefined> {
  return selectWithAccess(scope)
    .innerJoin('formSubmissionPhotos as photo', 'photo.submissionId', 'submission.id')
    .select(['fileName', 'submittedBy'])
    .where('fileRef', '=', fileRef)
    .executeTakeFirst();
}

export async function insertSubmission(
  { db, companyId }: CompanyScope,
  submission: FormSubmission,
  photos: SubmissionPhoto[],
): Promise<void> {
  await db
    .insertInto('formSubmissions')
    .values({ ...submission, companyId, values: JSON.stringify(submission.values) })
    .execute();
  if (photos.length > 0) {
    await db
      .insertInto('formSubmissionPhotos')
      .values(photos.map(photo => ({ ...photo, companyId, submissionId: submission.id })))
      .execute();
  }
}
