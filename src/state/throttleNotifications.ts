import type { StoreEnhancer } from '@reduxjs/toolkit';
import { throttleInForeground } from '../utils/throttleInForeground';

export const NOTIFICATION_INTERVAL_MS = 100;

/**
 * Notifies a subscriber of a change at once, and of a burst of changes once per interval. Screens
 * derive their lists from the whole working set, which is too slow to repeat for each action
 * while a long queue is being sent.
 */
export const throttleNotifications: StoreEnhancer =
  createStore =>
  (...args) => {
    const store = createStore(...args);
    return {
      ...store,
      subscribe(listener) {
        const notifyListener = throttleInForeground(listener, NOTIFICATION_INTERVAL_MS);
        const unsubscribe = store.subscribe(notifyListener);
        return () => {
          unsubscribe();
          notifyListener.flush();
        };
      },
    };
  };
