import type { ReactElement } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TextBox } from '../../../components/forms/TextBox';
import { Column, Row } from '../../../components/layout/Stacks';
import { IconButton } from '../../../components/ui/IconButton';
import { useIsLargeText } from '../../../theme';
import { formatDecimalInput, parseDecimalInput } from '../../../utils/decimalInput';
import { addQuantities } from '../../../utils/stock';
import type { MovementFormValues } from '../hooks/useMovementForm';

interface QuantityStepperProps extends UseControllerProps<MovementFormValues, 'quantity'> {
  label: string;
  unit: string;
}

export function QuantityStepper({
  label,
  unit,
  ...controllerProps
}: QuantityStepperProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController(controllerProps);

  function addStep(step: number) {
    const quantity = addQuantities(Number(parseDecimalInput(field.value).value ?? 0), step);
    field.onChange(formatDecimalInput(String(Math.max(0, quantity))));
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row>
        <IconButton
          icon="remove"
          label="One less"
          background="inset"
          size={52}
          onPress={() => addStep(-1)}
        />
        <Column isFlexible>
          <TextBox
            ref={field.ref}
            aria-label={label}
            size="figure"
            inputMode="decimal"
            placeholder="0"
            autoFocus
            selectTextOnFocus
            // With large text the value needs the whole box.
            suffix={isLargeText ? undefined : unit}
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="add"
          label="One more"
          background="inset"
          size={52}
          onPress={() => addStep(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
