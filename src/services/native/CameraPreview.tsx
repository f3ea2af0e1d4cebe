import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type RefObject,
} from 'react';
import { AppState } from 'react-native';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';

interface CameraPreviewProps extends Omit<CameraViewProps, 'ref'> {
  cameraRef?: RefObject<CameraRef | null>;
  outputs?: CameraOutput[];
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The back camera, which runs only while the app is in the foreground. */
export function CameraPreview({
  cameraRef,
  outputs,
  isActive,
  isTorchOn,
  style,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const ownRef = useRef<CameraRef>(null);
  const ref = cameraRef ?? ownRef;
  const [isRunning, setIsRunning] = useState(false);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  // The `torchMode` prop would report a failure through `onError` while the session is stopped, or
  // on a phone without a torch. Neither makes the camera unusable.
  useEffect(() => {
    if (isRunning) {
      ref.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [ref, isRunning, isTorchOn]);

  function handleStarted() {
    setIsRunning(true);
    onReady({ hasTorch: ref.current?.controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={ref}
      device="back"
      outputs={outputs}
      isActive={isActive && isInForeground}
      // Android's default surface ignores rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
