import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { presentSuccess } from '../../../components/feedback/toasts';
import { FieldError } from '../../../components/forms/FieldFrame';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useSetWorkingWeekMutation } from '../../../state/api/generated/endpoints';
import { createStyles, radii, spacing } from '../../../theme';
import { formatWeekday, WEEKDAYS } from '../calendarDates';
import { MAX_CELL_FONT_SCALE } from './CalendarDay';

export function WorkingWeekCard({ savedWeekdays }: { savedWeekdays: number[] }): ReactElement {
  const styles = useStyles();
  const [setWorkingWeek] = useSetWorkingWeekMutation();
  const form = useForm({ values: { workingWeekdays: savedWeekdays } });
  const { isDirty } = form.formState;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'workingWeekdays',
    rules: { required: 'Choose at least one working day' },
  });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the working days.',
    async save(setWorkingWeekInput) {
      await setWorkingWeek({ setWorkingWeekInput }).unwrap();
      form.reset(setWorkingWeekInput);
      presentSuccess('Working days saved');
    },
  });

  return (
    <Card gap="md">
      <Text role="heading" variant="section">
        Working days
      </Text>
      <View style={styles.weekdays}>
        {WEEKDAYS.map(weekday => {
          const isChecked = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => field.onChange(xor(field.value, [weekday]).sort())}
              style={styles.target}
            >
              <View style={[styles.weekday, isChecked && styles.checked]}>
                <Text
                  variant="badge"
                  color={isChecked ? 'onPrimary' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                >
                  {formatWeekday(weekday, 'short')}
                </Text>
                <Icon
                  name={isChecked ? 'checkmark' : 'remove'}
                  size={16}
                  color={isChecked ? 'onPrimary' : 'textSecondary'}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      {!!fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <Text variant="detail" color="textTertiary">
        Leave counts these days, except holidays. Existing requests keep the days they were counted
        with.
      </Text>
      {isDirty && (
        <Button label="Save working days" isLoading={submit.isRunning} onPress={submit.run} />
      )}
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  weekdays: { flexDirection: 'row', marginHorizontal: -6 },
  target: { flex: 1, paddingHorizontal: 3 },
  weekday: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.primary },
}));
