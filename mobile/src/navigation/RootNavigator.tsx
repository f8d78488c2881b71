import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppData, useSettings } from '../context/AppDataContext';
import { CoverageMapScreen } from '../screens/history/CoverageMapScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NavigationScreen } from '../screens/navigation/NavigationScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RoutePreviewScreen } from '../screens/routePreview/RoutePreviewScreen';
import { HomePickerScreen } from '../screens/settings/HomePickerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { useTheme } from '../theme/useTheme';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RESTORED_WALK_STATE: InitialState = { routes: [{ name: 'Home' }, { name: 'Navigation' }] };

export function RootNavigator(): ReactElement {
  const { isWalkRestored } = useAppData();
  const { settings } = useSettings();
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={isWalkRestored ? RESTORED_WALK_STATE : undefined}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // A full-screen back swipe would compete with map panning and swipe-to-delete.
          fullScreenGestureEnabled: false,
        }}>
        {settings.onboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
            <Stack.Screen
              name="Navigation"
              component={NavigationScreen}
              options={{ gestureEnabled: false, animation: 'fade' }}
            />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="CoverageMap" component={CoverageMapScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="HomePicker" component={HomePickerScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
