import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../feedback/ToastHost';
import { FullScreenFrame, type FullScreenFrameProps } from './FullScreenFrame';

/** The modal is open for as long as it is mounted. */
export function FullScreenModal(props: FullScreenFrameProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      // iOS never presents a sheet that is opened while this modal is fading out.
      animationType="none"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <FullScreenFrame {...props} />
      </GestureHandlerRootView>
      <ToastHost position="top" />
    </Modal>
  );
}
