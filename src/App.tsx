import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/DialogHost';
import { PreferencesProvider } from '@/components/PreferencesProvider';
import { ToastHost } from '@/components/Toast';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { SnapshotOfferScreen } from '@/screens/recovery/SnapshotOfferScreen';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createAppStore';
import { AppStoreContext, useSelector } from '@/store/hooks';
import { FONT_ASSETS } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

function AppContent() {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const isDataLoaded = useSelector((state) => state.isLoaded);
  const snapshotOffer = useSelector((state) => state.snapshotOffer);
  // After a font error the app still works, in the system font.
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PreferencesProvider>
      <ErrorBoundary>
        {snapshotOffer ? (
          <DialogHost>
            <SnapshotOfferScreen snapshot={snapshotOffer} />
          </DialogHost>
        ) : (
          <AppNavigator />
        )}
      </ErrorBoundary>
      <ToastHost />
    </PreferencesProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppStoreContext value={store}>
              <AppContent />
            </AppStoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
