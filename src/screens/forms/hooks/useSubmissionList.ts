import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';
import type { StatusViewProps } from '../../../components/feedback/StatusView';
import type { ListSection } from '../../../components/lists/listEntries';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useListFormSubmissionsPagesInfiniteQuery } from '../../../state/api/formSubmissionApi';
import { usePagedList, type LoadState } from '../../../state/api/loadState';
import { useAppSelector, useIsOnline } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { selectQueuedSubmissions, type LocalSubmission } from '../queuedSubmissions';

const OFFLINE_STATUS: StatusViewProps = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'Connect to see submissions',
  message: 'Filling in a form works offline too.',
};

/** Lists a template's queued submissions, then its stored ones, newest first. */
export function useSubmissionList({ id, everyoneSeesSubmissions }: FormTemplate): {
  state: LoadState;
  sections: ListSection<LocalSubmission>[];
  empty: StatusViewProps;
} {
  const { user, isAdmin } = useCurrentMember();
  const isOnline = useIsOnline();
  const canReadAll = isAdmin || everyoneSeesSubmissions;
  const queuedSubmissions = useAppSelector(state => selectQueuedSubmissions(state, user.id));
  const { items: storedSubmissions, ...state } = usePagedList(
    useListFormSubmissionsPagesInfiniteQuery({ id }),
  );

  const sections = useMemo(() => {
    const unsentSubmissions = differenceBy(queuedSubmissions, storedSubmissions, 'id');
    const items = [
      ...unsentSubmissions.filter(({ templateId }) => templateId === id),
      // The cached pages may be older than a change of `everyoneSeesSubmissions`.
      ...storedSubmissions.filter(({ submittedBy }) => canReadAll || submittedBy === user.id),
    ];
    return [{ title: canReadAll ? 'Submissions' : 'Your submissions', items }];
  }, [queuedSubmissions, storedSubmissions, id, canReadAll, user.id]);

  // The general offline placeholder would suggest that the form itself is missing from the phone.
  if (!state.isLoaded && !isOnline) {
    return { state: { ...state, isLoaded: true }, sections, empty: OFFLINE_STATUS };
  }
  const message = `What ${canReadAll ? 'your team fills' : 'you fill'} in shows up here.`;
  return {
    state,
    sections,
    empty: { icon: 'file-tray-outline', title: 'No submissions yet', message },
  };
}
