import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Sheet } from '../../components/modals/Sheet';
import { useSheet } from '../../components/modals/useSheet';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../theme';
import { DATE_PATTERN } from '../../utils/dates';
import type { DateDialogProps } from '../views';

/** The pickers work in the phone's time zone, so dates are parsed and formatted as local time. */
function buildPickerProps({ value, minDate, maxDate, onSelect }: DateDialogProps) {
  return {
    mode: 'date' as const,
    value: dayjs(value).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onSelect(dayjs(date).format(DATE_PATTERN)),
  };
}

/** A picker shows a date outside its range as the nearest allowed one, and reports no change. */
function clampDate({ value, minDate = value, maxDate }: DateDialogProps): string {
  if (maxDate && value > maxDate) {
    return maxDate;
  }
  return value < minDate ? minDate : value;
}

function AndroidDateDialog(props: DateDialogProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerProps(props), onDismiss: props.onCancel }),
  );
  // The declarative component would reset the selection whenever its parent renders.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDateDialog(props: DateDialogProps): ReactElement {
  const { mode, colors } = useTheme();
  const sheet = useSheet(props.onCancel);
  const [date, setDate] = useState(props.value);
  return (
    <Sheet
      controller={sheet}
      title="Choose a date"
      footer={<Button label="Done" onPress={() => props.onSelect(date)} />}
    >
      <DateTimePicker
        {...buildPickerProps({ ...props, value: date, onSelect: setDate })}
        display="inline"
        themeVariant={mode}
        accentColor={colors.primary}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function DateDialog(props: DateDialogProps): ReactElement {
  const PlatformDialog = Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog;
  return <PlatformDialog {...props} value={clampDate(props)} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
