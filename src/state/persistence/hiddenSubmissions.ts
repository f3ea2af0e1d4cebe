import type { FormSubmission, FormSubmissionPage } from '../api/generated/endpoints';
import type { RootState } from '../store';
import { selectFormTemplate } from '../workingSet/formTemplates';
import type { WorkspaceScope } from '../workspace';
import type { QueryEntry } from './cachedQueries';

function listCachedSubmissions(entry: QueryEntry): FormSubmission[] {
  if (entry?.data && entry.endpointName === 'getFormSubmission') {
    return [entry.data as FormSubmission];
  }
  if (entry?.data && entry.endpointName === 'listFormSubmissionsPages') {
    return (entry.data as { pages: FormSubmissionPage[] }).pages.flatMap(page => page.items);
  }
  return [];
}

/** Whether `entry` holds a colleague's submission of a form that is no longer open to everyone. */
export function hasHiddenSubmission(
  entry: QueryEntry,
  { userId, role }: WorkspaceScope,
  state: RootState,
): boolean {
  return (
    role !== 'admin' &&
    listCachedSubmissions(entry).some(
      ({ submittedBy, templateId }) =>
        submittedBy !== userId && !selectFormTemplate(state, templateId)?.everyoneSeesSubmissions,
    )
  );
}
