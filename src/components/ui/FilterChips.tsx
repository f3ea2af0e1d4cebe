import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import type { SingleChoiceProps } from '../../types/options';
import { Chip } from './Chip';

/** One line of chips above a list. It scrolls to the edges of the screen. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
});
