import { useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import type { CameraController } from '../../../components/files/useCameraController';
import { createRepeatFilter } from '../createRepeatFilter';

const READ_INTERVAL_MS = 150;
const VIBRATION_DURATION_MS = 40;

/** Polls the camera while `isEnabled`, and calls `onRead` with each code that comes into view. */
export function useBarcodeReader(
  { status, viewProps: { ref } }: CameraController,
  isEnabled: boolean,
  onRead: (code: string) => void,
): void {
  const [filterRepeat] = useState(createRepeatFilter);
  const reportCode = useEffectEvent(onRead);

  useEffect(() => {
    if (!isEnabled || status !== 'ready') {
      return;
    }
    let isCancelled = false;
    let timer = setTimeout(readFrame, READ_INTERVAL_MS);

    async function readFrame() {
      // A frame can be unavailable, such as while the app goes to the background.
      const text = await ref.current?.readBarcode().catch(() => null);
      if (isCancelled) {
        return;
      }
      timer = setTimeout(readFrame, READ_INTERVAL_MS);
      const code = filterRepeat(text?.trim());
      if (code) {
        Vibration.vibrate(VIBRATION_DURATION_MS);
        reportCode(code);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isEnabled, status, ref, filterRepeat]);
}
