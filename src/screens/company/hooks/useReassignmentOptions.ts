import { useAppSelector } from '../../../state/hooks';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { selectActiveMembers } from '../../../state/workingSet/members';
import type { Option } from '../../../types/options';
import { ROLE_LABELS } from '../roleLabels';

/** The members who can take over the tasks of `assigneeId`. */
export function useReassignmentOptions(assigneeId?: string): Option<string>[] {
  const user = useCurrentUser();
  return useAppSelector(selectActiveMembers)
    .filter(({ userId }) => userId !== assigneeId)
    .map(({ userId, displayName, role }) => ({
      value: userId,
      label: displayName,
      detail: userId === user.id ? 'You' : ROLE_LABELS[role].label,
    }));
}
