import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Column } from '../../components/layout/Stacks';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { AddButton } from '../../components/ui/AddButton';
import { IconButton } from '../../components/ui/IconButton';
import { IconDisc } from '../../components/ui/IconDisc';
import { Text } from '../../components/ui/Text';
import { useGetWorkingCalendarQuery, type Holiday } from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import { useCurrentMember } from '../../state/session/sessionContext';
import { formatLongDate } from './calendarDates';
import { HolidaySheet } from './components/HolidaySheet';
import { PeriodHeading } from './components/PeriodStepper';
import { RemoveHolidayDialog } from './components/RemoveHolidayDialog';
import { WorkingWeekCard } from './components/WorkingWeekCard';

type HolidayModal = { kind: 'form'; holiday?: Holiday } | { kind: 'removal'; holiday: Holiday };

export function WorkingCalendarScreen(): ReactElement {
  const { today } = useCurrentMember();
  const [year, setYear] = useState(dayjs(today).year());
  const [modal, setModal] = useState<HolidayModal>();
  const query = useGetWorkingCalendarQuery({ year });
  const { data, ...state } = getQueryState(query);
  // The weekdays are the same in every year, so they stay while another year loads.
  const savedWeekdays = query.data?.workingWeekdays;
  const addAction = {
    label: 'Add holiday',
    icon: 'add',
    onPress: () => setModal({ kind: 'form' }),
  } as const;
  const closeModal = () => setModal(undefined);

  return (
    <ScreenLayout header={<ScreenHeader title="Working calendar" />}>
      <CardList
        state={state}
        items={data?.holidays}
        getKey={holiday => holiday.date}
        renderRow={holiday => (
          <ListRow
            title={holiday.name}
            detail={formatLongDate(holiday.date)}
            leading={
              <IconDisc
                icon="flag"
                tone={holiday.date < today ? 'neutral' : 'secondary'}
                size={36}
              />
            }
            trailingControl={
              <IconButton
                icon="trash-outline"
                label={`Remove ${holiday.name}`}
                color="textTertiary"
                onPress={() => setModal({ kind: 'removal', holiday })}
              />
            }
            onPress={() => setModal({ kind: 'form', holiday })}
          />
        )}
        header={
          savedWeekdays && (
            <Column gap="lg">
              <ConnectionNotice subject="Changing the calendar" />
              <WorkingWeekCard savedWeekdays={savedWeekdays} />
              <PeriodHeading
                unit="year"
                label={String(year)}
                onStep={offset => setYear(year + offset)}
              >
                <Text role="heading" variant="section">
                  Holidays
                </Text>
              </PeriodHeading>
            </Column>
          )
        }
        empty={{
          icon: 'flag-outline',
          title: `No holidays in ${year}`,
          message: 'Add the days on which the company is closed.',
          action: addAction,
        }}
      />
      {!!data?.holidays.length && <AddButton {...addAction} />}
      {modal?.kind === 'form' && (
        <HolidaySheet
          holiday={modal.holiday}
          onSaved={date => setYear(dayjs(date).year())}
          onClose={closeModal}
        />
      )}
      {modal?.kind === 'removal' && (
        <RemoveHolidayDialog holiday={modal.holiday} onClose={closeModal} />
      )}
    </ScreenLayout>
  );
}
