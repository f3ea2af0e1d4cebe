import { useCallback, useRef, useState, type RefObject } from 'react';
import type { CameraHandle, CameraViewProps } from '../../services/camera';
import type { IconButtonProps } from '../ui/IconButton';

export interface CameraController {
  status: 'starting' | 'ready' | 'failed';
  /** Spread onto the camera service's `View`. */
  viewProps: Pick<CameraViewProps, 'isTorchOn' | 'onReady' | 'onError'> & {
    ref: RefObject<CameraHandle | null>;
  };
  /** Set while the camera is running and has a torch. */
  torchButton?: IconButtonProps;
  restart(): void;
}

export function useCameraController(): CameraController {
  const ref = useRef<CameraHandle>(null);
  const [{ status, hasTorch }, setState] = useState<{
    status: CameraController['status'];
    hasTorch?: boolean;
  }>({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const onReady = useCallback<CameraViewProps['onReady']>(
    capabilities => setState({ status: 'ready', ...capabilities }),
    [],
  );
  const onError = useCallback(() => setState({ status: 'failed' }), []);

  const torchButton: IconButtonProps = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
    label: isTorchOn ? 'Turn the torch off' : 'Turn the torch on',
    color: isTorchOn ? 'amber' : 'onHeader',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  return {
    status,
    viewProps: { ref, isTorchOn, onReady, onError },
    torchButton: hasTorch ? torchButton : undefined,
    restart: () => setState({ status: 'starting' }),
  };
}
