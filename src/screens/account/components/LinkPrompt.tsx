import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { TextButton, type TextButtonProps } from '../../../components/ui/TextButton';
import { spacing } from '../../../theme';

/** A question followed by the link that answers it. */
export function LinkPrompt({
  question,
  ...link
}: TextButtonProps & { question: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" weight="regular" color="textSecondary" align="center">
        {question}
      </Text>
      <TextButton {...link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
