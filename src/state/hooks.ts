import { createContext } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  useDispatch,
  useSelector,
  type ReactReduxContextValue,
} from 'react-redux';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { DeviceState, DeviceStore } from './deviceStore';
import type { AppStore, RootState } from './store';
import type { Workspace } from './workspace';

export const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);
export const useDeviceStore = createStoreHook(DeviceStoreContext).withTypes<DeviceStore>();
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext).withTypes<DeviceState>();

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(state => state.network.isOnline);
}
