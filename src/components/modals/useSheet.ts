import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme';

export interface SheetController {
  /** 0 when hidden, 1 when fully open. */
  progress: SharedValue<number>;
  /**
   * Slides the sheet out and calls `onClose`. `afterClose` runs once the sheet is unmounted,
   * because iOS cannot present a picker or dialog while another is being dismissed.
   */
  close(afterClose?: () => void): void;
}

/** Controls a `Sheet`, which is open for as long as it is mounted. `onClose` must unmount it. */
export function useSheet(onClose: () => void): SheetController {
  const progress = useSharedValue(0);
  const isClosing = useRef(false);
  const pendingAction = useRef<() => void>(undefined);

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
    return () => {
      if (pendingAction.current) {
        requestAnimationFrame(pendingAction.current);
      }
    };
  }, [progress]);

  function close(afterClose?: () => void) {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    pendingAction.current = afterClose && (() => afterClose());
    Keyboard.dismiss();
    progress.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    setTimeout(onClose, ANIMATION_DURATION_MS);
  }

  return { progress, close };
}
