import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Touchable } from '../ui/Touchable';
import { FieldBox, PickedValue } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  /** Undefined until a value is picked. */
  text?: string;
  placeholder: string;
  isOpen: boolean;
  isInvalid: boolean;
  onOpen(): void;
}

/** The control of a field whose value is picked from a sheet. */
export function PickerButton({
  label,
  text,
  placeholder,
  isOpen,
  isInvalid,
  onOpen,
}: PickerButtonProps): ReactElement {
  function openSheet() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Touchable aria-label={`${label}: ${text ?? placeholder}`} onPress={openSheet}>
      <FieldBox isFocused={isOpen} isInvalid={isInvalid}>
        <PickedValue text={text} placeholder={placeholder} icon="chevron-down" />
      </FieldBox>
    </Touchable>
  );
}
