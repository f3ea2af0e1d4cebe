import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { Text } from '../../../components/ui/Text';
import type { LeaveMonth } from '../../../state/api/generated/endpoints';
import { createStyles, radii, spacing } from '../../../theme';
import { formatWeekday, listMonthWeeks, WEEKDAYS } from '../calendarDates';
import { AbsenceMarker, CalendarDay, MAX_CELL_FONT_SCALE } from './CalendarDay';

interface MonthGridProps {
  month: string;
  /** Undefined until the month has loaded. */
  data?: LeaveMonth;
  selectedDate?: string;
  onSelectDate(date: string | undefined): void;
}

function Legend(): ReactElement {
  const styles = useStyles();
  const entries = [
    { label: 'Approved', marker: <AbsenceMarker isApproved /> },
    { label: 'Pending', marker: <AbsenceMarker isApproved={false} /> },
    { label: 'Holiday', marker: <View style={styles.holidayMarker} /> },
  ];
  return (
    <Row aria-hidden gap="lg" justify="center" style={styles.legend}>
      {entries.map(({ label, marker }) => (
        <Row key={label} gap="xs">
          {marker}
          <Text variant="detail" color="textTertiary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function MonthGrid({
  month,
  data,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const styles = useStyles();

  function renderDay(date: string | undefined, weekday: number) {
    return date ? (
      <CalendarDay
        key={weekday}
        date={date}
        absences={data?.absences.filter(({ dates }) => dates.includes(date)) ?? []}
        holiday={data?.holidays.find(holiday => holiday.date === date)}
        isWorkingWeekday={!!data?.workingWeekdays.includes(weekday)}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date === selectedDate ? undefined : date)}
      />
    ) : (
      <View key={weekday} style={styles.cell} />
    );
  }

  return (
    <Column gap="xs">
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="badge"
            color="textTertiary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAYS.map(weekday => renderDay(dates[weekday - 1], weekday))}
        </View>
      ))}
      <Legend />
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  legend: { flexWrap: 'wrap', paddingBottom: spacing.xs },
  holidayMarker: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.secondaryTint,
  },
}));
