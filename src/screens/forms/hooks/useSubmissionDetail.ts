import { skipToken } from '@reduxjs/toolkit/query';
import { createCachedItemsSelector } from '../../../state/api/createCachedItemsSelector';
import { isRejection } from '../../../state/api/failure';
import { useGetFormSubmissionQuery } from '../../../state/api/formSubmissionApi';
import { getQueryState, LOCAL_STATE, type LoadState } from '../../../state/api/loadState';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { selectFormTemplate } from '../../../state/workingSet/formTemplates';
import { selectQueuedSubmissions, type LocalSubmissionDetail } from '../queuedSubmissions';

const selectListedSubmissions = createCachedItemsSelector('listFormSubmissionsPages');

/** A listed submission of the published version can be shown without a request. */
function useListedSubmission(id: string): LocalSubmissionDetail | undefined {
  const submission = useAppSelector(state =>
    selectListedSubmissions(state).find(item => item.id === id),
  );
  const published = useAppSelector(
    state => submission && selectFormTemplate(state, submission.templateId)?.published,
  );
  return submission && submission.templateVersion === published?.version
    ? { ...submission, templateName: published.name, fields: published.fields }
    : undefined;
}

export function useSubmissionDetail(id: string): {
  state: LoadState;
  submission?: LocalSubmissionDetail;
} {
  const userId = useCurrentUser().id;
  const queuedSubmission = useAppSelector(state =>
    selectQueuedSubmissions(state, userId).find(item => item.id === id),
  );
  const listedSubmission = useListedSubmission(id);
  const { data, ...state } = getQueryState(
    useGetFormSubmissionQuery(queuedSubmission ? skipToken : { id }),
  );
  if (queuedSubmission) {
    return { state: LOCAL_STATE, submission: queuedSubmission };
  }
  const isRejected = state.failure && isRejection(state.failure);
  return { state, submission: isRejected ? undefined : (data ?? listedSubmission) };
}
