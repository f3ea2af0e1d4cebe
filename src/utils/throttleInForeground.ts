import type { ThrottleSettings } from 'lodash';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';

interface ThrottledFunction {
  (): void;
  /** Makes the pending call now, if there is one. */
  flush(): void;
}

/** Throttles `callback`, except in the background, where timers stop. */
export function throttleInForeground(
  callback: () => void,
  intervalMs: number,
  settings?: ThrottleSettings,
): ThrottledFunction {
  const throttledCallback = throttle(callback, intervalMs, settings);
  function requestCall() {
    throttledCallback();
    if (AppState.currentState === 'background') {
      throttledCallback.flush();
    }
  }
  requestCall.flush = throttledCallback.flush;
  return requestCall;
}
