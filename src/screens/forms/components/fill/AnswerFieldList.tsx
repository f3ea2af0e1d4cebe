import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { ScrollToViewContext } from '../../../../components/layout/ScrollContent';
import { Card } from '../../../../components/ui/Card';
import type { FormField } from '../../../../state/api/generated/endpoints';
import type { FillFormValues } from '../../answerInputs';
import { AnswerField } from './AnswerField';

interface AnswerFieldListProps {
  form: UseFormReturn<FillFormValues>;
  fields: FormField[];
  /** Shown above the fields. */
  children: ReactNode;
}

/** The fields of a form. A blocked submit scrolls to the first one that is marked. */
export function AnswerFieldList({ form, fields, children }: AnswerFieldListProps): ReactElement {
  const scrollToView = useContext(ScrollToViewContext);
  const fieldViews = useRef<(View | null)[]>([]);
  const {
    control,
    getFieldState,
    formState: { submitCount },
  } = form;

  useEffect(() => {
    const errors = fields.map((_field, index) => getFieldState(`inputs.${index}`).error);
    const index = errors.findIndex(Boolean);
    if (index !== -1) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(
        `${fields[index]?.label}: ${errors[index]?.message}`,
      );
      scrollToView(fieldViews.current[index] ?? null);
    }
  }, [submitCount, fields, getFieldState, scrollToView]);

  return (
    <Card>
      {children}
      {fields.map((field, index) => (
        <View
          key={field.key}
          collapsable={false}
          ref={view => void (fieldViews.current[index] = view)}
        >
          <AnswerField control={control} field={field} index={index} />
        </View>
      ))}
    </Card>
  );
}
