import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True above a tab bar or a pinned footer, which keeps clear of the home indicator itself. */
export const HasBottomBarContext = createContext(false);

/** Returns the space that content must leave free at the bottom of the screen. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(HasBottomBarContext) ? 0 : bottom;
}
