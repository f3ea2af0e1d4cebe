import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Holiday, LeaveAbsence } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { createStyles, MIN_TARGET_SIZE, radii } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatLongDate } from '../calendarDates';

const MAX_MARKER_COUNT = 3;
/** Seven cells share the width of the screen. */
export const MAX_CELL_FONT_SCALE = 1.2;

interface CalendarDayProps {
  date: string;
  absences: LeaveAbsence[];
  holiday?: Holiday;
  isWorkingWeekday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function AbsenceMarker({ isApproved }: { isApproved: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, isApproved && styles.approvedMarker]} />;
}

export function CalendarDay({
  date,
  absences,
  holiday,
  isWorkingWeekday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const isToday = useCurrentMember().today === date;
  const memberAbsences = uniqBy(absences, 'userId');
  const absentCount = memberAbsences.length;
  const weekdayColor = isWorkingWeekday ? 'text' : 'textTertiary';
  const unselectedColor = holiday ? 'secondary' : weekdayColor;

  return (
    <View style={styles.column}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinDetails(
          formatLongDate(date),
          isToday && 'today',
          holiday?.name,
          absentCount > 0 && `${absentCount} away`,
        )}
        onPress={onPress}
        style={[
          styles.cell,
          holiday && styles.holiday,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="label"
          weight={isWorkingWeekday ? 'semibold' : 'regular'}
          color={isSelected ? 'text' : unselectedColor}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatNumber(date.slice(8))}
        </Text>
        <View style={styles.markers}>
          {absentCount > MAX_MARKER_COUNT ? (
            <>
              <AbsenceMarker
                isApproved={memberAbsences.some(({ status }) => status === 'approved')}
              />
              <Text variant="caption" color="textSecondary" allowFontScaling={false}>
                {formatNumber(absentCount)}
              </Text>
            </>
          ) : (
            memberAbsences.map(({ id, status }) => (
              <AbsenceMarker key={id} isApproved={status === 'approved'} />
            ))
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  column: { flex: 1 },
  cell: {
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingTop: 6,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: colors.surface,
  },
  holiday: { backgroundColor: colors.secondaryTint },
  today: { borderColor: colors.textTertiary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
  marker: {
    width: 8,
    height: 8,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.warning,
  },
  approvedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
