import { createSelector } from '@reduxjs/toolkit';
import type { FormSubmission, FormSubmissionDetail } from '../../state/api/generated/endpoints';
import type { SubmissionPayload } from '../../state/offlineQueue/handlers/forms';
import type { NewWrite, QueuedWrite } from '../../state/offlineQueue/queuedWrite';
import { selectQueuedWrites } from '../../state/offlineQueue/queueSlice';
import type { FormDraft } from '../../state/slices/draftsSlice';
import type { RootState } from '../../state/store';
import { getSyncStatus, type WithSyncStatus } from '../../state/workingSet/mergeQueuedWrites';
import { joinDetails } from '../../utils/text';
import { convertToAnswers } from './answerInputs';
import { findSummaryAnswer } from './answers';

export type LocalSubmission = WithSyncStatus<FormSubmission>;

/** While a submission is queued, its photos are in `files` instead of `values`. */
export type LocalSubmissionDetail = WithSyncStatus<FormSubmissionDetail> &
  Partial<Pick<SubmissionPayload, 'files'>>;

export function buildSubmissionWrite(
  submissionId: string,
  templateId: string,
  draft: FormDraft,
): NewWrite {
  const { version } = draft;
  const payload = { templateId, version, ...convertToAnswers(draft) };
  const detail = joinDetails('Form submission', findSummaryAnswer(version.fields, payload.values));
  return {
    kind: 'createFormSubmission',
    recordId: submissionId,
    payload,
    summary: { title: version.name, detail },
  };
}

function convertQueuedSubmission(
  write: QueuedWrite<'createFormSubmission'>,
  userId: string,
): LocalSubmissionDetail {
  const { version, ...payload } = write.payload;
  return {
    ...payload,
    id: write.recordId,
    templateName: version.name,
    templateVersion: version.version,
    fields: version.fields,
    submittedBy: userId,
    at: write.createdAt,
    syncStatus: getSyncStatus([write]),
  };
}

/** The queued submissions of every template, newest first. */
export const selectQueuedSubmissions = createSelector(
  [selectQueuedWrites, (_state: RootState, userId: string) => userId],
  (writes, userId) =>
    writes
      .filter(write => write.kind === 'createFormSubmission')
      .map(write => convertQueuedSubmission(write, userId))
      .reverse(),
);
