import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout/Stacks';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuRow } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Avatar } from '../../../components/ui/Avatar';
import { Text } from '../../../components/ui/Text';
import type { LeaveBalance } from '../../../state/api/generated/endpoints';
import { useListLeaveBalancesPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { usePagedList } from '../../../state/api/loadState';
import { useMemberNames } from '../../../state/workingSet/members';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import type { LeaveYear } from '../hooks/useLeaveYear';
import { BalanceMeter } from './BalanceMeter';
import { PeriodHeading } from './PeriodStepper';

/** The largest page, so that the names can be sorted here. */
const PAGE_SIZE = 1000;

function BalanceRow({ balance }: { balance: LeaveBalance }): ReactElement {
  const navigation = useNavigation();
  const { userId, year, entitledDays, usedDays, pendingDays, remainingDays } = balance;
  const memberName = useMemberNames()(userId);
  return (
    <ListRow
      title={memberName}
      detail={joinDetails(
        `${formatNumber(usedDays)} of ${formatNumber(entitledDays)} used`,
        pendingDays > 0 && `${formatNumber(pendingDays)} pending`,
      )}
      leading={<Avatar name={memberName} />}
      trailing={
        <>
          <Text
            variant="section"
            color={remainingDays < 0 ? 'error' : 'text'}
            align="right"
            isTabular
            style={styles.figure}
          >
            {formatNumber(Math.abs(remainingDays))}
          </Text>
          <Text variant="detail" color="textTertiary">
            {remainingDays < 0 ? 'over' : 'left'}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('MemberLeave', { userId, year })}
    >
      <View style={styles.meter}>
        <BalanceMeter balance={balance} />
      </View>
    </ListRow>
  );
}

export function TeamBalanceList({ leaveYear }: { leaveYear: LeaveYear }): ReactElement {
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const list = usePagedList(
    useListLeaveBalancesPagesInfiniteQuery({ year: leaveYear.year, limit: PAGE_SIZE }),
  );
  const balances = useMemo(
    () =>
      [...list.items].sort((left, right) =>
        getMemberName(left.userId).localeCompare(getMemberName(right.userId)),
      ),
    [list.items, getMemberName],
  );
  return (
    <CardList
      state={list}
      items={balances}
      getKey={balance => balance.userId}
      renderRow={balance => <BalanceRow balance={balance} />}
      header={
        <Column gap="lg">
          <RowGroup>
            <MenuRow
              icon="briefcase"
              title="Working days and holidays"
              detail="Which days count as leave"
              onPress={() => navigation.navigate('WorkingCalendar')}
            />
          </RowGroup>
          <PeriodHeading {...leaveYear.stepperProps}>
            <Text role="heading" variant="section">
              Annual leave days
            </Text>
          </PeriodHeading>
        </Column>
      }
      empty={{
        icon: 'people-outline',
        title: 'No members',
        message: 'Each member’s balance shows up here.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 40 },
  meter: { marginTop: spacing.xs },
});
