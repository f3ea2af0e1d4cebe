import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Api } from '../services/api';
import type { KeyValueStorage } from '../services/storage';
import { baseApi } from './api/baseApi';
import { dropRejectedData, keepOfflineQueries } from './persistence/cachedQueries';
import { queueSlice } from './offlineQueue/queueSlice';
import { FORMAT_VERSION } from './persistence/storagePaths';
import { draftsSlice } from './slices/draftsSlice';
import { networkSlice } from './slices/networkSlice';
import { throttleNotifications } from './throttleNotifications';
import { workingSetReducers } from './workingSet/workingSet';

// The store's type is inferred, as Redux Toolkit advises.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export function createStore(api: Api, storage: KeyValueStorage, draftsPath: string) {
  const draftsConfig = {
    key: `${draftsPath}/state`,
    keyPrefix: '',
    version: FORMAT_VERSION,
    storage,
    timeout: 0,
  };
  return configureStore({
    reducer: combineReducers({
      ...workingSetReducers,
      api: baseApi.reducer,
      drafts: persistReducer(draftsConfig, draftsSlice.reducer),
      network: networkSlice.reducer,
      queue: queueSlice.reducer,
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { api } },
        // Both development checks walk the whole working set on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepOfflineQueries, dropRejectedData, baseApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: false }).concat(throttleNotifications),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppThunk<Result> = ThunkAction<Result, RootState, { api: Api }, UnknownAction>;
