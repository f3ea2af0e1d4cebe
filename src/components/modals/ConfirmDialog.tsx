import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, createStyles, radii, spacing, type Tone } from '../../theme';
import { Column } from '../layout/Stacks';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { FontScaleLimit, Text } from '../ui/Text';
import { ModalWindow } from './ModalWindow';

interface ConfirmDialogProps {
  title: string;
  /** Says what confirming will do. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  tone?: Tone;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The dialog is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = 'trash-outline',
  tone = 'error',
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top, marginBottom: insets.bottom };
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    Keyboard.dismiss();
    opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [opacity]);

  return (
    <ModalWindow title={title} onRequestClose={onCancel}>
      <Animated.ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={fadeStyle}
        contentContainerStyle={styles.backdrop}
      >
        <Column gap="xl" style={[styles.dialog, insetStyle]}>
          <FontScaleLimit>
            <Column gap="sm" align="center">
              <IconDisc icon={icon} tone={tone} size={52} />
              <Text role="heading" variant="title" align="center">
                {title}
              </Text>
              <Text variant="rowTitle" weight="regular" color="textSecondary" align="center">
                {message}
              </Text>
            </Column>
            <Column gap="sm">
              <Button label={confirmLabel} tone={tone} isLoading={isLoading} onPress={onConfirm} />
              <Button label={cancelLabel} tone="neutral" variant="tinted" onPress={onCancel} />
            </Column>
          </FontScaleLimit>
        </Column>
      </Animated.ScrollView>
    </ModalWindow>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
