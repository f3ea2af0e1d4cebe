import { useMemo, type ReactElement } from 'react';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { CardList } from '../../../components/lists/CardList';
import type { LeaveRequestDetail } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { useIsOnline } from '../../../state/hooks';
import { useLeaveDecisions } from '../hooks/useLeaveDecisions';
import { ApprovalCard } from './ApprovalCard';

export function ApprovalList({
  list,
}: {
  list: LoadState & { items: LeaveRequestDetail[] };
}): ReactElement {
  const decisions = useLeaveDecisions();
  const isOnline = useIsOnline();
  const sections = useMemo(() => list.items.map(request => ({ items: [request] })), [list.items]);
  return (
    <>
      <CardList
        state={list}
        sections={sections}
        getKey={request => request.id}
        renderRow={request => <ApprovalCard request={request} decisions={decisions} />}
        header={
          !isOnline && sections.length > 0 && <ConnectionNotice subject="Deciding a request" />
        }
        empty={{
          icon: 'checkmark-done',
          title: 'Nothing to approve',
          message: 'New leave requests show up here.',
        }}
      />
      {decisions.rejectionSheet}
    </>
  );
}
