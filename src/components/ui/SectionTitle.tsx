import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFlexibleStyle, type ColorName } from '../../theme';
import { WrappingRow } from '../layout/Stacks';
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
    <WrappingRow style={styles.row}>
      <Text role="heading" variant="section" color={color} style={useFlexibleStyle()}>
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
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  // The touch target extends past the title's line without making the row taller.
  action: { marginVertical: -11 },
});
