import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../services/storage';
import { FORMAT_VERSION } from './persistence/storagePaths';
import { linksSlice } from './slices/linksSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';

const deviceReducer = combineSlices(linksSlice, sessionSlice, settingsSlice);

export type DeviceState = ReturnType<typeof deviceReducer>;
export type DeviceStore = Store<DeviceState>;

/** Creates the store of what outlives a change of company: the sign-in, settings and links. */
export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  const persistConfig = {
    key: 'device',
    keyPrefix: '',
    version: FORMAT_VERSION,
    storage,
    blacklist: ['links'],
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer<DeviceState>(persistConfig, deviceReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
}
