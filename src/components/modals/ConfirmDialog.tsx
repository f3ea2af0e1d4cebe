import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { createStyles, radii, spacing, type Tone } from '../../theme';
import { ToastHost } from '../feedback/ToastHost';
import { Column } from '../layout/Stacks';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Column gap="xl" style={styles.dialog}>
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
        </Column>
      </ScrollView>
      <ToastHost position="top" />
    </Modal>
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
