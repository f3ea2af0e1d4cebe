import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import { useAction } from '../feedback/useAction';
import { TextButton, type TextButtonProps } from '../ui/TextButton';
import { CenteredStatus } from './CenteredStatus';
import type { CameraController } from './useCameraController';

interface CameraGateProps {
  controller: CameraController;
  /** Completes "Allow camera access in Settings to …". */
  purpose: string;
  /** A way to go on without the camera. */
  alternative?: TextButtonProps;
  children: ReactNode;
}

/** Asks for camera access, and shows `children` while the camera is allowed and working. */
export function CameraGate({
  controller,
  purpose,
  alternative,
  children,
}: CameraGateProps): ReactElement | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  const isInSettings = useRef(false);
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);
  const openSettings = useAction('Couldn’t open Settings', () => {
    isInSettings.current = true;
    return camera.openSystemSettings();
  });

  useEffect(() => {
    requestPermission();
    // Android's permission dialog also deactivates the app: asking on every return would loop.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && isInSettings.current) {
        isInSettings.current = false;
        requestPermission();
      }
    });
    return () => subscription.remove();
  }, [requestPermission]);

  if (isGranted === undefined) {
    return null;
  }
  if (!isGranted) {
    return (
      <CenteredStatus
        icon="camera-outline"
        tone="warning"
        title="Camera access is off"
        message={`Allow camera access in Settings to ${purpose}.`}
        action={{ label: 'Open settings', icon: 'settings-outline', onPress: openSettings.run }}
      >
        {alternative && <TextButton {...alternative} />}
      </CenteredStatus>
    );
  }
  if (controller.status === 'failed') {
    return (
      <CenteredStatus
        icon="camera-outline"
        tone="error"
        title="Can’t start the camera"
        message="Another app may be using it, or this phone has none."
        action={{ label: 'Retry', icon: 'refresh', onPress: controller.restart }}
      >
        {alternative && <TextButton {...alternative} />}
      </CenteredStatus>
    );
  }
  return <>{children}</>;
}
