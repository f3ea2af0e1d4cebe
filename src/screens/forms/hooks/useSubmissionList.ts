import { useMemo } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useListFormSubmissionsPagesInfiniteQuery } from '../../../state/api/formSubmissionApi';
import { usePagedList, type LoadState } from '../../../state/api/loadState';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { selectQueuedSubmissions, type LocalSubmission } from '../queuedSubmissions';

/** Lists a template's queued submissions, then its stored ones, newest first. */
export function useSubmissionList({ id, everyoneSeesSubmissions }: FormTemplate): {
  state: LoadState;
  sections: ListSection<LocalSubmission>[];
} {
  const { user, isAdmin } = useCurrentMember();
  const canReadAll = isAdmin || everyoneSeesSubmissions;
  const queuedSubmissions = useAppSelector(state => selectQueuedSubmissions(state, user.id));
  const { items: storedSubmissions, ...state } = usePagedList(
    useListFormSubmissionsPagesInfiniteQuery({ id }),
  );

  const sections = useMemo(() => {
    const storedIds = new Set(storedSubmissions.map(submission => submission.id));
    const items = [
      ...queuedSubmissions.filter(queued => queued.templateId === id && !storedIds.has(queued.id)),
      // The cached pages may be older than a change of `everyoneSeesSubmissions`.
      ...storedSubmissions.filter(({ submittedBy }) => canReadAll || submittedBy === user.id),
    ];
    return [{ title: canReadAll ? 'Submissions' : 'Your submissions', items }];
  }, [queuedSubmissions, storedSubmissions, id, canReadAll, user.id]);

  return { state, sections };
}
