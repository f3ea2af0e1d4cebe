import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/feedback/ToastHost';
import { ServicesContext, type Services } from '../services/services';
import { CrashBoundary } from './diagnostics/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { DeviceStoreProvider } from './providers/DeviceStoreProvider';
import { WorkspaceProvider } from './providers/WorkspaceProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <DeviceStoreProvider>
              <AppearanceProvider>
                <CrashBoundary services={services}>
                  <WorkspaceProvider>
                    <RootNavigator />
                  </WorkspaceProvider>
                </CrashBoundary>
                <ToastHost />
              </AppearanceProvider>
            </DeviceStoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
