import { createContext, useContext, useEffect, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { ScrollToViewContext } from '../layout/ScrollContent';

/** Whether the enclosing sheet can show the keyboard yet. It is undefined outside a sheet. */
export const SheetKeyboardContext = createContext<'pending' | 'ready' | undefined>(undefined);

/**
 * Focuses an input once its sheet can show the keyboard, and keeps it in view when the keyboard
 * shrinks the sheet. Returns the `autoFocus` value to pass to the input.
 */
export function useSheetInput(
  inputRef: RefObject<TextInput | null>,
  { autoFocus = false, isFocused }: { autoFocus?: boolean; isFocused: boolean },
): boolean {
  const keyboardStatus = useContext(SheetKeyboardContext);
  const scrollToView = useContext(ScrollToViewContext);
  const [isFocusDeferred] = useState(autoFocus && keyboardStatus === 'pending');
  const isReady = keyboardStatus === 'ready';

  useEffect(() => {
    if (isReady && isFocusDeferred) {
      inputRef.current?.focus();
    }
  }, [isReady, isFocusDeferred, inputRef]);

  useEffect(() => {
    if (!isReady || !isFocused) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(inputRef.current),
    );
    return () => subscription.remove();
  }, [isReady, isFocused, inputRef, scrollToView]);

  return autoFocus && !isFocusDeferred;
}
