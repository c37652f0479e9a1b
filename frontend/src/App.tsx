import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { DriverDuty } from './components/driver/DriverDuty';
import { ConnectionBar } from './components/kit/ConnectionBar';
import { GestureRoot } from './components/kit/DraggedSurface';
import { ToastHost } from './components/kit/Toast';
import { useLanguage } from './i18n/language';
import { AppNavigator } from './navigation/AppNavigator';
import { AppServices } from './services/AppServices';
import { useIsOffline } from './store/connection';
import { useSession } from './store/session';
import { watchMotionSetting } from './theme/motion';

export function App(): ReactElement {
  const isOffline = useIsOffline();
  const isDriver = useSession((state) => state.user?.isDriver);
  const language = useLanguage();

  useEffect(() => watchMotionSetting(), []);
  // A browser's screen reader picks its voice by this.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <AppServices>
          <ConnectionBar offline={isOffline}>
            <CrashBoundary>
              <AppNavigator />
            </CrashBoundary>
            <ToastHost />
          </ConnectionBar>
          {isDriver && <DriverDuty />}
        </AppServices>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
