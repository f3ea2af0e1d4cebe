import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootRoutes, TabRoutes } from '../../types/navigation';

export const Stack = createNativeStackNavigator<RootRoutes>();
export const Tab = createBottomTabNavigator<TabRoutes>();

export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};

/** A module's screens, by who may reach them. The navigator holds only the reachable ones. */
export interface ModuleScreens {
  /** A `Tab.Screen`. Every other entry holds `Stack.Screen` elements. */
  tab?: ReactElement;
  signedOut?: ReactElement;
  /** For a signed-in user who has no company. */
  withoutCompany?: ReactElement;
  /** For a signed-in user, with or without a company. */
  user?: ReactElement;
  member?: ReactElement;
  finance?: ReactElement;
  admin?: ReactElement;
}
