import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Button } from '../../components/ui/Button';
import { useMemberNames } from '../../state/workingSet/members';
import type { ScreenProps } from '../../types/navigation';
import { EntitlementRow } from './components/EntitlementRow';
import { LeaveHistory } from './components/LeaveHistory';
import { useLeaveYear } from './hooks/useLeaveYear';

export function MemberLeaveScreen({ navigation, route }: ScreenProps<'MemberLeave'>): ReactElement {
  const { userId, year } = route.params;
  const leaveYear = useLeaveYear(year);
  const memberName = useMemberNames()(userId);
  return (
    <ScreenLayout
      header={<ScreenHeader title={memberName} subtitle={leaveYear.rangeLabel} />}
      footer={
        <Button
          label="Record leave"
          onPress={() => navigation.navigate('RecordLeave', { userId })}
        />
      }
    >
      <LeaveHistory
        userId={userId}
        leaveYear={leaveYear}
        renderBalanceActions={balance => <EntitlementRow balance={balance} />}
      />
    </ScreenLayout>
  );
}
