import { useEffect, useRef, useState } from 'react';
import { dismissToast, presentFailure } from './toasts';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isRunning: boolean;
}

/**
 * Runs `perform` once at a time, so that a second tap is ignored. A failure shows a toast that
 * starts with `failureTitle` and offers Retry.
 */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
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
    setIsRunning(true);
    try {
      await current.perform(...args);
    } catch (error) {
      current.hasFailed = true;
      presentFailure(failureTitle, error, () => run(...args));
    } finally {
      current.isRunning = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
