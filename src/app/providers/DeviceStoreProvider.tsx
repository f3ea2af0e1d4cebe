import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '../../services/services';
import { createDeviceStore } from '../../state/deviceStore';
import { DeviceStoreContext } from '../../state/hooks';
import { linkOpened } from '../../state/slices/linksSlice';
import { LaunchView } from '../LaunchView';

export function DeviceStoreProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createDeviceStore(keyValueStorage));
  const [persistor] = useState(() => persistStore(store));

  useEffect(() => {
    void Linking.getInitialURL().then(url => url && store.dispatch(linkOpened(url)));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      store.dispatch(linkOpened(url)),
    );
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store} context={DeviceStoreContext}>
      <PersistGate persistor={persistor} loading={<LaunchView />}>
        {children}
      </PersistGate>
    </Provider>
  );
}
