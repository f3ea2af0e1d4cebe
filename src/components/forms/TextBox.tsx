import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  createStyles,
  fonts,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { useSheetInput } from '../modals/useSheetInput';
import { Text } from '../ui/Text';
import { FieldBox } from './FieldFrame';

/** Leaves most of the box to the value. */
const MAX_SUFFIX_FONT_SCALE = 1.3;

export interface TextBoxProps extends Omit<TextInputProps, 'defaultValue'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** `figure` is the large, bold style of a form's main number. */
  size?: 'body' | 'figure';
  /** A unit or currency after the text. */
  suffix?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
}

/** An outlined text input. Forms use it through `TextField`. */
export function TextBox({
  ref,
  isInvalid,
  size,
  suffix,
  accessory,
  style,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const autoFocus = useSheetInput(inputRef, { autoFocus: props.autoFocus, isFocused });
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        keyboardAppearance={mode}
        maxFontSizeMultiplier={size === 'figure' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        {...props}
        ref={inputRef}
        autoFocus={autoFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          size === 'figure' && styles.figure,
          style,
        ]}
      />
      {!!suffix && (
        <Text
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_SUFFIX_FONT_SCALE}
          style={[styles.suffix, isLargeText && styles.wideSuffix]}
        >
          {suffix}
        </Text>
      )}
      {accessory}
    </FieldBox>
  );
}

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  figure: { minHeight: 60, fontFamily: fonts.bold, fontSize: 26 },
  suffix: { maxWidth: '40%', paddingRight: 14 },
  wideSuffix: { maxWidth: '50%' },
}));
