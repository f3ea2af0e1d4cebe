import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { CheckboxField } from '../../../../components/forms/CheckboxField';
import { DateField } from '../../../../components/forms/DateField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import type { FormField } from '../../../../state/api/generated/endpoints';
import { LIMITS } from '../../../../state/api/generated/limits';
import type { AnswerInput } from '../../../../state/slices/draftsSlice';
import { CONTROL_HEIGHT } from '../../../../theme';
import { validateInput, type FillFormValues } from '../../answerInputs';
import { PhotoField } from './PhotoField';

/** An iPhone's number pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MAX_NUMBER_TEXT_LENGTH = 30;

interface AnswerFieldProps {
  control: Control<FillFormValues>;
  field: FormField;
  index: number;
  /** A preview stores no photo. */
  isPreview?: boolean;
}

export function AnswerField({ control, field, index, isPreview }: AnswerFieldProps): ReactElement {
  const props = {
    control,
    name: `inputs.${index}` as const,
    label: field.label,
    isMarkedRequired: field.required,
    rules: { validate: (input: AnswerInput) => validateInput(field, input) },
  };
  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...props}
          multiline
          maxLength={LIMITS.FormTextAnswer.maxLength}
          style={styles.text}
        />
      );
    case 'number':
      return (
        <TextField
          {...props}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
        />
      );
    case 'date':
      return <DateField {...props} placeholder="Choose" isClearable={!field.required} />;
    case 'choice':
      return (
        <SelectField
          {...props}
          placeholder="Choose"
          options={(field.options ?? []).map(option => ({ label: option, value: option }))}
        />
      );
    case 'checkbox':
      return <CheckboxField {...props} />;
    case 'photo':
      return <PhotoField {...props} isDisabled={isPreview} />;
  }
}

const styles = StyleSheet.create({
  text: { minHeight: CONTROL_HEIGHT },
});
