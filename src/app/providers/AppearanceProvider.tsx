import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useServices } from '../../services/services';
import { useDeviceSelector } from '../../state/hooks';
import { darkTheme, FontScaleContext, lightTheme, ThemeContext } from '../../theme';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useDeviceSelector(state => state.settings.themePreference);
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const { setColorScheme } = useServices();
  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setColorScheme]);
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}
