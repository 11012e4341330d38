import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SearchPrecomputation } from '@/browse/components/SearchPrecomputation';
import { ErrorFallback } from '@/components/ErrorFallback';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/services';
import { AppContext, useAppStore, useServices } from '@/store/AppContext';
import { createStores, hydrateStores } from '@/store/createStores';
import { startAutomaticUpdates } from '@/store/startAutomaticUpdates';
import { darkTheme, lightTheme } from '@/theme/theme';
import { ThemeContext } from '@/theme/ThemeContext';

void SplashScreen.preventAutoHideAsync();

/** `services` is read once, on mount. */
export function AppRoot({ services }: { services: Services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [isHydrated, setIsHydrated] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ Tinos_400Regular, Tinos_700Bold, ...Ionicons.font });

  useEffect(() => {
    void hydrateStores(context.stores).then(() => setIsHydrated(true));
  }, [context]);

  useEffect(() => {
    if (isHydrated) return startAutomaticUpdates(context.stores, context.services);
  }, [context, isHydrated]);

  if (!isHydrated || !(areFontsLoaded || fontError)) return null;

  return (
    <AppContext value={context}>
      <ThemedApp />
    </AppContext>
  );
}

function ThemedApp() {
  const { device } = useServices();
  const appearance = useAppStore('preferences', (state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => device.setNativeAppearance(appearance), [appearance, device]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.screen }}>
        <SafeAreaProvider>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <NavigationBar style={isDark ? 'light' : 'dark'} />
          <SearchPrecomputation />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <ErrorFallback actionLabel="Back to Home" onAction={resetErrorBoundary} />
            )}
          >
            <AppNavigator />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
