import { useEffect, useReducer, useRef } from 'react';
import { dismissToast, presentFailure } from './toasts';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  /** Current whenever it is read, also from a callback that runs before the next render. */
  readonly isRunning: boolean;
}

/**
 * Runs `perform` once at a time, so that a second tap is ignored. A failure shows a toast that
 * starts with `failureTitle` and offers Retry.
 */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const current = useRef({ perform, isRunning: false, hasFailed: false }).current;

  // Retry runs the latest `perform`, and is withdrawn when its screen closes.
  useEffect(() => {
    current.perform = perform;
  });
  useEffect(
    () => () => {
      if (current.hasFailed) {
        dismissToast();
      }
    },
    [current],
  );

  async function run(...args: Args) {
    if (current.isRunning) {
      return;
    }
    if (current.hasFailed) {
      dismissToast();
    }
    Object.assign(current, { isRunning: true, hasFailed: false });
    requestRender();
    try {
      await current.perform(...args);
    } catch (error) {
      current.hasFailed = true;
      presentFailure(failureTitle, error, () => run(...args));
    } finally {
      current.isRunning = false;
      requestRender();
    }
  }

  return {
    run,
    get isRunning() {
      return current.isRunning;
    },
  };
}
