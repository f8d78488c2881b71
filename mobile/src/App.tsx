import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { AppData } from './context/appData';
import { AppDataContext } from './context/AppDataContext';
import { ServicesContext } from './context/ServicesContext';
import { SnackbarProvider } from './context/SnackbarContext';
import type { Services } from './device/services';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { ThemeProvider } from './theme/ThemeProvider';

/** Queries read the phone's own stores, so they run offline and report a failure at once. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function LoadedApp({ appData }: { appData: AppData }): ReactElement {
  const theme = useStore(appData.preferencesStore, preferences => preferences.theme);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AppDataContext value={appData}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference={theme}>
          <SnackbarProvider>
            <RootNavigator />
          </SnackbarProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </AppDataContext>
  );
}

/** The entry point supplies `services` and the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
  const { appData, error, retry } = useLaunch(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        {appData ? (
          <LoadedApp appData={appData} />
        ) : (
          <ThemeProvider preference="auto">
            <LaunchScreen error={error} onRetry={retry} />
          </ThemeProvider>
        )}
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
