import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { AccessibilityInfo, Keyboard, Platform, View, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT, createStyles, radii, spacing } from '../../theme';
import { ScrollToViewContext } from '../layout/ScrollContent';
import { Row } from '../layout/Stacks';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  /** Adds an asterisk. Short forms say "(optional)" in the other labels instead. */
  isMarkedRequired?: boolean;
}

interface FieldFrameProps extends FieldLabelProps {
  /** Takes `field.ref` for a control that has no text input, so that the form can scroll to it. */
  ref?: Ref<{ focus(): void }>;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" color="error" size={16} />
      <Text variant="detail" weight="medium" color="error" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  ref,
  label,
  hint,
  isMarkedRequired,
  error,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const frameRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      scrollToView(frameRef.current);
    },
  }));
  return (
    <View ref={frameRef} style={styles.frame}>
      <Text variant="label" color="textSecondary">
        {label}
        {isMarkedRequired && (
          <Text variant="label" color="error">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outline that every input shares. */
export function FieldBox({
  isFocused,
  isInvalid,
  style,
  children,
}: ViewProps & { isFocused?: boolean; isInvalid?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
      {children}
    </View>
  );
}

/** The content of a `FieldBox` whose value is picked instead of typed. */
export function PickedValue({
  text,
  placeholder,
  icon,
}: {
  text?: string;
  placeholder: string;
  icon?: IconName;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row isFlexible style={styles.pickedValue}>
      <Text color={text ? 'text' : 'textTertiary'} numberOfLines={2} style={styles.pickedText}>
        {text ?? placeholder}
      </Text>
      {icon && <Icon name={icon} color="textTertiary" />}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  frame: { gap: 6 },
  errorText: { flexShrink: 1 },
  box: { flexDirection: 'row', alignItems: 'center', minHeight: CONTROL_HEIGHT },
  // The outline is a layer of its own, so that a thicker border does not move the content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error },
  pickedValue: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 14, paddingVertical: spacing.xs },
  pickedText: { flex: 1 },
}));
