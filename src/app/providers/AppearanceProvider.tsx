import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useDeviceSelector } from '../../state/hooks';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useDeviceSelector(state => state.settings.themePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
