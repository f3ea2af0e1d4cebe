import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../services';

/** The phone is online when it reaches our API, whether or not it reaches the internet. */
export function createNetworkStatus(baseUrl: string): NetworkStatus {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${baseUrl}/health`,
    // A Wi-Fi login page also answers 200, but only our API sets this header.
    reachabilityTest: async response => response.headers.has('X-Request-Id'),
  });

  return {
    subscribe(listener) {
      // Either value is null while it is being determined.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS does not report the changes that happen while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
