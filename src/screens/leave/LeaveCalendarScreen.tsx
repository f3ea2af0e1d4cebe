import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useGetLeaveMonthQuery } from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import { useCurrentMember } from '../../state/session/sessionContext';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatDateParts, formatMonth } from '../../utils/dates';
import { formatLongDate, shiftMonth } from './calendarDates';
import { LeaveRequestRow } from './components/LeaveRequestRow';
import { MonthGrid } from './components/MonthGrid';
import { PeriodStepper } from './components/PeriodStepper';

export function LeaveCalendarScreen({ navigation }: ScreenProps<'LeaveCalendar'>): ReactElement {
  const { today } = useCurrentMember();
  const [month, setMonth] = useState(today.slice(0, 7));
  const [selectedDate, setSelectedDate] = useState<string>();
  const { data, ...state } = getQueryState(useGetLeaveMonthQuery({ month }));
  const absences = useMemo(
    () => data?.absences.filter(({ dates }) => !selectedDate || dates.includes(selectedDate)),
    [data, selectedDate],
  );
  const holiday = data?.holidays.find(({ date }) => date === selectedDate);
  const firstDate = `${month}-01`;

  function stepMonth(offset: number) {
    setMonth(shiftMonth(month, offset));
    setSelectedDate(undefined);
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Who’s away"
          actions={[
            {
              icon: 'settings-outline',
              label: 'Working days and holidays',
              onPress: () => navigation.navigate('WorkingCalendar'),
            },
          ]}
        />
      }
    >
      <CardList
        state={state}
        items={absences}
        getKey={absence => absence.id}
        renderRow={absence => <LeaveRequestRow request={absence} showsMember />}
        header={
          <>
            <Card gap="xs" style={styles.calendar}>
              <PeriodStepper unit="month" label={formatMonth(month)} onStep={stepMonth} />
              <MonthGrid
                month={month}
                data={data}
                selectedDate={selectedDate}
                onSelectDate={setSelectedDate}
              />
            </Card>
            {selectedDate ? (
              <SectionTitle
                title={formatLongDate(selectedDate)}
                action={{ label: 'Whole month', onPress: () => setSelectedDate(undefined) }}
              />
            ) : (
              <SectionTitle title={`Away in ${formatDateParts(firstDate, { month: 'long' })}`} />
            )}
            {holiday && <Notice tone="secondary" icon="flag" message={holiday.name} />}
          </>
        }
        empty={
          <Notice
            tone="neutral"
            icon="people"
            message={`Nobody has leave ${selectedDate ? 'on this day' : 'in this month'}.`}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Leaves each of the seven columns 44 points on a 360-point screen.
  calendar: { padding: spacing.sm },
});
