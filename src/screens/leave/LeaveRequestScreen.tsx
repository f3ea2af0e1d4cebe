import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Card } from '../../components/ui/Card';
import { createCachedItemsSelector } from '../../state/api/createCachedItemsSelector';
import { isRejection } from '../../state/api/failure';
import { useGetLeaveRequestQuery } from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import { useMemberNames } from '../../state/workingSet/members';
import type { ScreenProps } from '../../types/navigation';
import { CancelLeaveButton } from './components/CancelLeaveButton';
import { DecisionButtons } from './components/DecisionButtons';
import { LeaveImpact } from './components/LeaveImpact';
import { RequestSummary } from './components/RequestSummary';
import { useLeaveDecisions } from './hooks/useLeaveDecisions';

const selectListedRequests = createCachedItemsSelector('listLeaveRequestsPages');
const selectListedApprovals = createCachedItemsSelector('listLeaveApprovalsPages');

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>): ReactElement {
  const { requestId } = route.params;
  const { isAdmin } = useCurrentMember();
  const getMemberName = useMemberNames();
  const decisions = useLeaveDecisions();
  const { data: detail, ...state } = getQueryState(useGetLeaveRequestQuery({ id: requestId }));
  const listedRequest = useAppSelector(rootState =>
    [...selectListedRequests(rootState), ...selectListedApprovals(rootState)].find(
      ({ id }) => id === requestId,
    ),
  );
  const request = detail ?? listedRequest;
  if (!request || (state.failure && isRejection(state.failure))) {
    return <MissingRecordScreen title="Leave request" state={state} />;
  }

  const isPending = request.status === 'pending';
  return (
    <ScreenLayout
      header={<ScreenHeader title="Leave request" subtitle={getMemberName(request.userId)} />}
      footer={isAdmin && isPending && <DecisionButtons request={request} decisions={decisions} />}
    >
      <ScreenScrollView onRefresh={state.refresh}>
        {(isPending || detail?.isCancellable) && <ConnectionNotice subject="Changing a request" />}
        <RequestSummary request={request} />
        {isAdmin && detail?.isCancellable && (
          <Card>
            <LeaveImpact request={detail} />
          </Card>
        )}
        {detail && <CancelLeaveButton request={detail} />}
      </ScreenScrollView>
      {decisions.rejectionSheet}
    </ScreenLayout>
  );
}
