import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../feedback/ToastHost';

interface ModalWindowProps {
  title: string;
  isOpaque?: boolean;
  onShow?(): void;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** The native window of a sheet, dialog or full-screen view. It is open while it is mounted. */
export function ModalWindow({
  title,
  isOpaque,
  onShow,
  onRequestClose,
  children,
}: ModalWindowProps): ReactElement {
  return (
    <Modal
      transparent={!isOpaque}
      statusBarTranslucent
      navigationBarTranslucent
      // iOS never presents a modal that is opened while another is animating out.
      animationType="none"
      aria-label={title}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onRequestClose}>
        {children}
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}
