import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Button } from '../../components/ui/Button';
import { HeaderTabs } from '../../components/ui/HeaderTabs';
import { useListLeaveApprovalsPagesInfiniteQuery } from '../../state/api/generated/pagedEndpoints';
import { usePagedList } from '../../state/api/loadState';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { defineLeaveExport } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { ApprovalList } from './components/ApprovalList';
import { LeaveHistory } from './components/LeaveHistory';
import { TeamBalanceList } from './components/TeamBalanceList';
import { useLeaveYear } from './hooks/useLeaveYear';

/** Each approval carries everyone else's overlapping leave, so its pages are short. */
const APPROVAL_PAGE_SIZE = 20;

export function LeaveScreen({ navigation, route }: ScreenProps<'Leave'>): ReactElement {
  const { user, isAdmin } = useCurrentMember();
  const view = (isAdmin && route.params?.view) || 'mine';
  const leaveYear = useLeaveYear();
  const [isExporting, setIsExporting] = useState(false);
  const approvalsQuery = useListLeaveApprovalsPagesInfiniteQuery(
    isAdmin ? { limit: APPROVAL_PAGE_SIZE } : skipToken,
  );
  const approvals = usePagedList(approvalsQuery);
  const pendingCount = approvalsQuery.data?.pages[0]?.totalCount ?? 0;

  const footers = {
    mine: <Button label="Request leave" onPress={() => navigation.navigate('LeaveRequestForm')} />,
    approvals: undefined,
    team: <Button label="Record leave" onPress={() => navigation.navigate('RecordLeave')} />,
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Leave"
          subtitle={view === 'approvals' ? 'Earliest start first' : leaveYear.rangeLabel}
          actions={[
            { icon: 'share-outline', label: 'Export leave', onPress: () => setIsExporting(true) },
            isAdmin && {
              icon: 'calendar-outline',
              label: 'Who’s away',
              onPress: () => navigation.navigate('LeaveCalendar'),
            },
          ]}
        >
          {isAdmin && (
            <HeaderTabs
              options={[
                { value: 'mine', label: 'Mine' },
                {
                  value: 'approvals',
                  label: joinDetails('Approvals', pendingCount > 0 && formatNumber(pendingCount)),
                },
                { value: 'team', label: 'Team' },
              ]}
              value={view}
              onChange={value => navigation.setParams({ view: value })}
            />
          )}
        </ScreenHeader>
      }
      footer={footers[view]}
    >
      {view === 'mine' && <LeaveHistory userId={user.id} leaveYear={leaveYear} />}
      {view === 'approvals' && <ApprovalList list={approvals} />}
      {view === 'team' && <TeamBalanceList leaveYear={leaveYear} />}
      {isExporting && (
        <ExportSheet
          definition={defineLeaveExport(isAdmin)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </ScreenLayout>
  );
}
