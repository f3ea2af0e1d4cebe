import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionTitleProps {
  title: string;
  color?: ColorName;
  /** Plain text at the end, such as a count. */
  note?: string;
  action?: TextButtonProps;
}

export function SectionTitle({ title, color, note, action }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" color={color} style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="detail" color="textTertiary">
          {note}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
  // The touch target extends past the title's line without making the row taller.
  action: { marginVertical: -11 },
});
