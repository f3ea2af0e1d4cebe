import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { FormField } from '../../../state/api/generated/endpoints';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import type { Answer } from '../answers';
import { PhotoButton } from './PhotoButton';

interface AnswerRowProps {
  field: FormField;
  answer: Answer;
}

function AnswerValue({ field: { type, label }, answer }: AnswerRowProps): ReactElement {
  if (type === 'checkbox') {
    return (
      <Row gap="xs">
        <Icon
          name={answer ? 'checkmark-circle' : 'close-circle-outline'}
          color={answer ? 'primary' : 'textTertiary'}
        />
        <Text weight="medium">{answer ? 'Yes' : 'No'}</Text>
      </Row>
    );
  }
  if (answer === null) {
    return <Text color="textTertiary">No answer</Text>;
  }
  if (typeof answer === 'object') {
    return <PhotoButton label={label} source={answer} />;
  }
  if (type === 'photo') {
    return (
      <PhotoButton label={label} source={{ fileRef: String(answer), mimeType: 'image/jpeg' }} />
    );
  }
  const text = typeof answer === 'number' ? formatNumber(answer) : String(answer);
  return (
    <Text weight="medium" selectable>
      {type === 'date' ? formatFullDate(text) : text}
    </Text>
  );
}

export function AnswerRow({ field, answer }: AnswerRowProps): ReactElement {
  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="detail" color="textTertiary">
        {field.label}
      </Text>
      <AnswerValue field={field} answer={answer} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
