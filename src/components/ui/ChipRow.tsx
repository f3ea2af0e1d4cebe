import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Chips between a form's fields. They wrap onto further lines. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  // The margin offsets the part of each touch target that lies outside its chip.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -5 },
});
