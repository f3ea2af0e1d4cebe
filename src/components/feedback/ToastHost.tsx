import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ANIMATION_DURATION_MS, createStyles, GUTTER, radii, shadows, spacing } from '../../theme';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';
import { Icon } from '../ui/Icon';
import { FontScaleLimit, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { dismissToast, renderActiveToast, type ToastContent } from './toasts';

/** Clears the tab bar and a pinned main button. */
const BOTTOM_OFFSET = 84;
const ICONS = { success: 'checkmark-circle', error: 'alert-circle', pending: 'sync' } as const;

function ToastView({ kind, title, detail, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, kind === 'success' && !action && styles.compactToast]}
    >
      <Icon name={ICONS[kind]} size={22} color={kind === 'error' ? 'toastError' : 'toastAction'} />
      <View style={styles.text}>
        <Text variant="label" color="onToast">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="onToast">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) =>
    isVisible && (
      <FontScaleLimit>
        <ToastView {...props} />
      </FontScaleLimit>
    ),
};

const hostStack: ((isActive: boolean) => void)[] = [];

/**
 * A modal covers the app's host, so each modal renders its own, at the top. Only the newest host is
 * active, and it takes over the toast that is showing.
 */
export function ToastHost({
  position = 'bottom',
}: {
  position?: 'top' | 'bottom';
}): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    hostStack.at(-1)?.(false);
    hostStack.push(setIsActive);
    return () => {
      hostStack.splice(hostStack.indexOf(setIsActive), 1);
      hostStack.at(-1)?.(true);
    };
  }, []);
  useEffect(renderActiveToast, [isActive]);

  if (!isActive) {
    return null;
  }
  // The library avoids the keyboard on iOS only, and Android's edge-to-edge window does not resize.
  return (
    <KeyboardStickyView
      enabled={position === 'bottom'}
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        type="app"
        position={position}
        topOffset={insets.top + spacing.md}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  // Leaves the add button uncovered.
  compactToast: { alignSelf: 'center', marginHorizontal: GUTTER + ADD_BUTTON_SIZE + spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 },
}));
