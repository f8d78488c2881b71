import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { Preferences } from '../lib/types';
import { createPaperTheme } from './paperTheme';
import { ColorSchemeContext } from './useTheme';

interface ThemeProviderProps {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'auto' ? systemScheme : preference;
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(scheme, isMotionReduced),
    [scheme, isMotionReduced],
  );

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorSchemeContext>
  );
}
